export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Passed in, so that tests set the time without waiting. */
export interface Clock {
  now(): number;
  /** Calls back at `time` or, for a distant one, sooner. Returns the way to cancel. */
  wakeAt(time: number, wake: () => void): () => void;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  wakeAt(time, wake) {
    // A timer counts no time while the machine sleeps, and overflows after 24 days.
    const timer = setTimeout(wake, Math.min(Math.max(time - Date.now(), 0), MINUTE));
    return () => clearTimeout(timer);
  },
};

export function isoTime(time: number): string;
export function isoTime(time: number | null): string | null;
export function isoTime(time: number | null): string | null {
  return time === null ? null : new Date(time).toISOString();
}
