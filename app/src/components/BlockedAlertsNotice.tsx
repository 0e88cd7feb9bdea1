import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { dismissHint, useAlertPermission } from '../alerts/permission';
import { openSystemSettings } from '../native/permissions';
import { Notice } from '../ui';

export const ALLOW_NOTIFICATIONS = openSystemSettings
  ? 'Allow notifications in Settings'
  : "Allow notifications in your browser's settings";

export const OPEN_SETTINGS = openSystemSettings && { title: 'Open Settings', onPress: openSystemSettings };

/** The one hint that follows a refused notification permission. */
export function BlockedAlertsNotice(): ReactElement | null {
  const due = useAlertPermission(({ showHint, permission }) => showHint && permission === 'denied');
  if (!due) return null;
  return (
    <Notice
      strip
      tone="accent"
      icon={BellOff}
      message={ALLOW_NOTIFICATIONS}
      action={OPEN_SETTINGS}
      onDismiss={dismissHint}
    />
  );
}
