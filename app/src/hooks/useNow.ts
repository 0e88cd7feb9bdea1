import { useEffect, useReducer } from 'react';
import { AppState } from 'react-native';

/** A longer timeout overflows, and fires at once. */
const LONGEST_TIMEOUT_MS = 2 ** 31 - 1;

/** The time now. The component draws again just after `deadline`, such as the end of a pause or a reply window. */
export function useNow(deadline: string | number | null | undefined): number {
  const [wakes, wake] = useReducer((count: number) => count + 1, 0);
  // eslint-disable-next-line react-hooks/purity -- a time kept in state would be stale in a recycled row
  const now = Date.now();
  const due = deadline ? new Date(deadline).getTime() : 0;
  const isAhead = due >= now;

  useEffect(() => {
    if (!isAhead) return;
    const timer = setTimeout(wake, Math.min(due - Date.now() + 1, LONGEST_TIMEOUT_MS));
    // Timers stand still while the phone sleeps.
    const subscription = AppState.addEventListener('change', wake);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [due, isAhead, wakes]);

  return now;
}
