import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { confirm } from '../ui';

/** Asks before the screen is left, or the browser's tab closed, with changes that are not saved. */
export function useLeaveGuard(hasChanges: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(hasChanges, async ({ data }) => {
    const discard = await confirm({
      title: 'Discard your changes?',
      message: "What you typed here hasn't been saved.",
      confirmTitle: 'Discard',
      cancelTitle: 'Keep editing',
      destructive: true,
    });
    if (discard) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (Platform.OS !== 'web' || !hasChanges) return;
    const ask = (event: Event): void => event.preventDefault();
    addEventListener('beforeunload', ask);
    return () => removeEventListener('beforeunload', ask);
  }, [hasChanges]);
}
