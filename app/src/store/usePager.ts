import { useCallback, useRef, useState } from 'react';

export interface Pager {
  /** Safe to call on every scroll event: one page loads at a time. */
  load: () => void;
  loading: boolean;
  failed: boolean;
}

export function usePager(loadPage: () => Promise<void>): Pager {
  const [status, setStatus] = useState<'idle' | 'loading' | 'failed'>('idle');
  const underWay = useRef<unknown>(null);

  const load = useCallback(() => {
    if (underWay.current === loadPage) return;
    const finish = (outcome: 'idle' | 'failed'): void => {
      if (underWay.current !== loadPage) return;
      underWay.current = null;
      setStatus(outcome);
    };
    underWay.current = loadPage;
    setStatus('loading');
    loadPage().then(
      () => finish('idle'),
      () => finish('failed'),
    );
  }, [loadPage]);

  return { load, loading: status === 'loading', failed: status === 'failed' };
}
