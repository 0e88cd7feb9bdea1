/** The entries of a list typed with commas or on separate lines, without blanks and repeats. */
export function readList(typed: string): string[] {
  const entries = typed.split(/[\n,，、،]/).map((entry) => entry.trim());
  return [...new Set(entries)].filter((entry) => entry !== '');
}

const ARABIC_DIGIT = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** A number of zero or more from any keypad, whose decimal mark may be a comma. NaN for anything else. */
export function readNumber(typed: string): number {
  const plain = typed
    .normalize('NFKC')
    .trim()
    .replace(ARABIC_DIGIT, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[,٫](?!\d{3}$)/, '.');
  return /^(\d+\.?\d*|\.\d+)$/.test(plain) ? Number(plain) : NaN;
}
