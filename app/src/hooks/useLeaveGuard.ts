import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { confirm } from '../ui';

/** Asks before the screen is left with changes that are not saved. */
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
}
