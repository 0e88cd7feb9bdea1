import { startTransition, useOptimistic } from 'react';
import { explain } from '../api';
import { toast } from '../ui';

/** A setting that shows its new value at once, and goes back with a toast if it cannot be saved. */
export function useInstantSetting<Value>(
  saved: Value,
  save: (value: Value) => Promise<unknown>,
): [Value, (value: Value) => void] {
  const [shown, show] = useOptimistic(saved);
  const change = (value: Value): void =>
    startTransition(async () => {
      show(value);
      await save(value).catch((error: unknown) => toast.error(explain(error)));
    });
  return [shown, change];
}
