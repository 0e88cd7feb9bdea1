import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { isOffline, type ConnectionState, type SyncState } from '../sync';
import { currentClient, useSession } from './session';

/** Reads the signed-in user's data. The result is compared shallowly, so `select` may build an array or object. */
export function useSynced<Value>(select: (state: SyncState) => Value): Value {
  const { replica } = useSession(currentClient);
  return useStore(replica.store, useShallow(select));
}

/** The same data outside React. */
export function syncedState(): SyncState {
  return currentClient().replica.state;
}

export function useConnection(): ConnectionState {
  return useSynced((state) => state.connection);
}

export function useIsOffline(): boolean {
  return useSynced(isOffline);
}
