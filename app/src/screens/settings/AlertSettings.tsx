import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { askPermission, useAlertPermission } from '../../alerts/permission';
import { ALLOW_NOTIFICATIONS, OPEN_SETTINGS } from '../../components/BlockedAlertsNotice';
import { notifier } from '../../native/notifier';
import type { AlertPermission } from '../../native/notifierTypes';
import { ListRow, RowGroup, SwitchRow, toast } from '../../ui';
import { useMySetting } from './useMySetting';

const PUSH_HINTS: Record<AlertPermission, string> = {
  granted: 'New messages and chats assigned to you',
  undecided: 'Send a test alert to allow them on this device',
  denied: 'Blocked on this device',
  unsupported: "This browser can't show notifications",
};

async function sendTestAlert(): Promise<void> {
  try {
    const permission = await askPermission();
    if (permission === 'unsupported') return toast.error(PUSH_HINTS.unsupported);
    if (permission !== 'granted') return toast.error(ALLOW_NOTIFICATIONS, { action: OPEN_SETTINGS });
    await notifier.show({ title: 'Test alert', body: 'New messages will reach you like this.' });
    toast.success('Test alert sent');
  } catch {
    toast.error("Couldn't show a notification");
  }
}

export function AlertSettings(): ReactElement {
  const [availability, setAvailability] = useMySetting('availability');
  const [pushEnabled, setPushEnabled] = useMySetting('pushEnabled');
  const permission = useAlertPermission((state) => state.permission) ?? 'granted';
  const online = availability === 'online';

  return (
    <RowGroup title="Alerts">
      <SwitchRow
        icon={online ? CircleDot : Moon}
        tone={online ? 'success' : 'warning'}
        title="Availability"
        hint={online ? 'Online: alerted to unassigned chats too' : 'Away: alerted only to your own chats'}
        value={online}
        onChange={(on) => setAvailability(on ? 'online' : 'away')}
      />
      <SwitchRow
        icon={Bell}
        title="Push notifications"
        hint={pushEnabled ? PUSH_HINTS[permission] : 'Off on all your devices'}
        value={pushEnabled}
        onChange={setPushEnabled}
      />
      {pushEnabled && (
        <ListRow icon={BellRing} title="Send a test alert" trailing={null} onPress={() => void sendTestAlert()} />
      )}
    </RowGroup>
  );
}
