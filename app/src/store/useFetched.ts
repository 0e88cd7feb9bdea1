import { useCallback, useRef, useState } from 'react';
import { useLoad, type Load } from './useLoad';

interface Fetched<Data> extends Load {
  /** Stays while `reload` runs, and is undefined again when `read` changes. */
  data: Data | undefined;
}

/** Reads something that the cache does not hold. Memoise `read`. */
export function useFetched<Data>(read: () => Promise<Data>): Fetched<Data> {
  const [answer, setAnswer] = useState<{ read: unknown; data: Data }>();
  const asked = useRef(0);
  const load = useLoad(
    useCallback(async () => {
      const turn = ++asked.current;
      const data = await read();
      if (turn === asked.current) setAnswer({ read, data });
    }, [read]),
  );
  return { ...load, data: answer?.read === read ? answer.data : undefined };
}
