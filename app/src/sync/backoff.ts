const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 30_000;

/** Doubles with each failure. The jitter keeps a whole team from returning at once after a server restart. */
export function backoffMs(failures: number, random: number): number {
  const ceiling = Math.min(LONGEST_WAIT_MS, FIRST_WAIT_MS * 2 ** (failures - 1));
  return (ceiling * (1 + random)) / 2;
}
