import { useRef, useState } from 'react';
import { explain } from '../api';
import { toast } from '../ui';

export interface Attempt {
  /** Does nothing while other work is under way, so a double tap acts once. A failure shows as a toast. */
  attempt: (work: () => Promise<unknown>) => void;
  busy: boolean;
}

export function useAttempt(): Attempt {
  const [busy, setBusy] = useState(false);
  const underWay = useRef(false);

  function attempt(work: () => Promise<unknown>): void {
    if (underWay.current) return;
    underWay.current = true;
    setBusy(true);
    work()
      .catch((error: unknown) => toast.error(explain(error)))
      .finally(() => {
        underWay.current = false;
        setBusy(false);
      });
  }

  return { attempt, busy };
}
