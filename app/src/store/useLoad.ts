import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useSynced } from './useSynced';

export interface Load {
  loading: boolean;
  /** Why the last try failed, or null. */
  error: unknown;
  reload: () => void;
}

/** Runs `load` when it changes, so memoise it; again after a server reset; and, if it failed, on reconnecting. */
export function useLoad(load: () => Promise<unknown>): Load {
  const [resets, isLive] = useSynced((state) => [state.resets, state.connection === 'live'] as const);
  const [reloads, setReloads] = useState(0);
  const [outcome, setOutcome] = useState<{ load: unknown; round: number; error: unknown }>();
  const round = resets + reloads;
  const reload = useCallback(() => setReloads((count) => count + 1), []);
  const settled = outcome?.load === load && outcome.round === round ? outcome : undefined;

  useEffect(() => {
    let isWanted = true;
    const settle = (error: unknown): void => void (isWanted && setOutcome({ load, round, error }));
    load().then(() => settle(null), settle);
    return () => void (isWanted = false);
  }, [load, round]);

  const retryIfFailed = useEffectEvent(() => settled?.error && reload());
  useEffect(() => void (isLive && retryIfFailed()), [isLive]);

  return { loading: !settled, error: settled?.error ?? null, reload };
}
