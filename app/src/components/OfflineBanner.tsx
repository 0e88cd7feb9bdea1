import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { currentClient, useConnection } from '../store';
import { Notice } from '../ui';

/** A strip for under a header. It takes no room while the server answers. */
export function OfflineBanner(): ReactElement | null {
  const connection = useConnection();
  if (connection === 'offline') {
    return <Notice strip icon={WifiOff} message="You're offline. Showing what was saved." />;
  }
  if (connection !== 'unreachable') return null;
  return (
    <Notice
      strip
      icon={CloudOff}
      message="Offline: the server isn't answering."
      action={{ title: 'Reconnect', onPress: () => currentClient().refresh() }}
    />
  );
}
