export const WAIT_UNITS = { second: 1, minute: 60, hour: 3600, day: 86_400 } as const;
export type WaitUnit = keyof typeof WAIT_UNITS;

/** A wait in the largest unit that measures it exactly. */
export function splitWait(seconds: number): { amount: number; unit: WaitUnit } {
  const unit = (['day', 'hour', 'minute'] as const).find((one) => seconds % WAIT_UNITS[one] === 0) ?? 'second';
  return { amount: seconds / WAIT_UNITS[unit], unit };
}
