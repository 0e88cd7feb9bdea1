const LONGEST_WAIT_MS = 15_000;

/** Jittered, so that a server that comes back is not met by every widget at once. */
export function backoffMs(failures: number): number {
  return Math.min(1000 * 2 ** failures, LONGEST_WAIT_MS) * (0.5 + Math.random() / 2);
}

export function sleep(ms: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, ms));
}
