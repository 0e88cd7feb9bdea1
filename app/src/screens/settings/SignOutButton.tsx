import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { countUnsent, signOut } from '../../store';
import { Button, confirm } from '../../ui';

function warning(unsent: number): string {
  if (unsent === 0) return 'Alerts stop, and your chats and drafts are removed from this device.';
  return unsent === 1
    ? "1 message hasn't been sent. Signing out deletes it."
    : `${unsent} messages haven't been sent. Signing out deletes them.`;
}

async function askToSignOut(): Promise<void> {
  const message = warning(countUnsent());
  if (await confirm({ title: 'Sign out?', message, confirmTitle: 'Sign out', icon: LogOut, destructive: true }))
    await signOut();
}

export function SignOutButton(): ReactElement {
  return (
    <Button title="Sign out" icon={LogOut} variant="dangerOutline" size="large" onPress={() => void askToSignOut()} />
  );
}
