import { setTimeout as sleep } from 'node:timers/promises';

/** Repeats a check until it neither throws nor returns false, null or undefined, and returns what it found. */
export async function eventually<Found>(
  check: () => Found | Promise<Found>,
  timeoutMs = 25_000,
): Promise<NonNullable<Exclude<Found, false>>> {
  const deadline = Date.now() + timeoutMs;
  for (let pause = 5; ; pause = Math.min(pause * 1.5, 100)) {
    try {
      const found = await check();
      if (found !== false && found !== null && found !== undefined) return found as NonNullable<Exclude<Found, false>>;
      throw new Error(`Never came true: ${check}`);
    } catch (error) {
      if (Date.now() > deadline) throw error;
    }
    await sleep(pause);
  }
}
