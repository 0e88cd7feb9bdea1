import type { Role } from '@live-chat-crm/contract';
import { useSyncExternalStore } from 'react';
import { useSession } from '../store';

const neverChanges = (): (() => void) => () => undefined;

/** Null while nobody is signed in. */
export function useSignedInRole(): Role | null {
  const store = useSession(({ status, client }) => (status === 'signedIn' ? client?.replica.store : undefined));
  return useSyncExternalStore(store?.subscribe ?? neverChanges, () => store?.getState().me.role ?? null);
}
