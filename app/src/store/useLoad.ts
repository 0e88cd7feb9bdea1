import { useCallback, useEffect, useState } from 'react';
import { currentClient } from './session';
import { useSynced } from './useSynced';

export interface Load {
  loading: boolean;
  /** Why the last try failed, or null. */
  error: unknown;
  reload: () => void;
}

/** Runs `load` when it changes, so memoise it; again after a server reset; and, if it failed, on reconnecting. */
export function useLoad(load: () => Promise<unknown>): Load {
  const resets = useSynced((state) => state.resets);
  const [reloads, setReloads] = useState(0);
  const [outcome, setOutcome] = useState<{ load: unknown; round: number; error: unknown }>();
  const round = resets + reloads;
  const reload = useCallback(() => setReloads((count) => count + 1), []);
  const settled = outcome?.load === load && outcome.round === round ? outcome : undefined;

  useEffect(() => {
    const seen = { failure: false, reconnection: false, cleanUp: false };
    const settle = (error: unknown): void => {
      seen.failure = error !== null;
      if (seen.cleanUp) return;
      if (seen.failure && seen.reconnection) reload();
      else setOutcome({ load, round, error });
    };
    const unsubscribe = currentClient().replica.store.subscribe(({ connection }, before) => {
      if (connection !== 'live' || before.connection === 'live') return;
      seen.reconnection = true;
      if (seen.failure) reload();
    });
    load().then(() => settle(null), settle);
    return () => {
      seen.cleanUp = true;
      unsubscribe();
    };
  }, [load, round, reload]);

  return { loading: !settled, error: settled?.error ?? null, reload };
}
