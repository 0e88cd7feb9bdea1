import { create } from 'zustand';
import { device } from '../native/device';
import { notifier } from '../native/notifier';
import type { AlertPermission } from '../native/notifierTypes';

const HINTED_KEY = 'device:alert-hint-shown';

interface PermissionState {
  /** Null until the system has said. */
  permission: AlertPermission | null;
  showHint: boolean;
}

export const useAlertPermission = create<PermissionState>(() => ({ permission: null, showHint: false }));

/** The user may have changed it in the system's settings. */
export async function rereadPermission(): Promise<void> {
  useAlertPermission.setState({ permission: await notifier.permission() });
}

/** Asks, if the system still lets the app ask. Only this device's first refusal raises the hint. */
export async function askPermission(): Promise<AlertPermission> {
  const permission = await notifier.requestPermission();
  useAlertPermission.setState({ permission });
  if (permission === 'denied' && !(await device.storage.getItem(HINTED_KEY))) {
    await device.storage.setItem(HINTED_KEY, 'true');
    useAlertPermission.setState({ showHint: true });
  }
  return permission;
}

export function dismissHint(): void {
  useAlertPermission.setState({ showHint: false });
}
