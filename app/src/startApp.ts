import { preventAutoHideAsync } from 'expo-splash-screen';
import { startAlerts } from './alerts/startAlerts';
import { prepareOfflineStart } from './native/offlineStart';
import { showConversation } from './navigation/navigationRef';
import { followOtherTabs, restoreSession } from './store';
import type { Cancel } from './sync';

/** Starts what runs outside React. The splash screen stays until the first screen is ready. */
export function startApp(): Cancel {
  void preventAutoHideAsync();
  prepareOfflineStart();
  const stopAlerts = startAlerts(showConversation);
  const stopFollowing = followOtherTabs();
  void restoreSession();
  return () => {
    stopAlerts();
    stopFollowing();
  };
}
