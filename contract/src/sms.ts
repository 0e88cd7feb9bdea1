export type SmsCoding = 'gsm' | 'utf16';

export const GSM_ESCAPE = 0x1b;

/** GSM 03.38: each character's place is its septet. */
export const GSM_ALPHABET =
  '@£$¥èéùìòÇ\nØø\rÅåΔ_ΦΓΛΩΠΨΣΘΞ\x1bÆæßÉ !"#¤%&\'()*+,-./0123456789:;<=>?' +
  '¡ABCDEFGHIJKLMNOPQRSTUVWXYZÄÖÑÜ§¿abcdefghijklmnopqrstuvwxyzäöñüà';

/** The characters that cost two septets: the escape, then this one. */
export const GSM_EXTENSION: ReadonlyMap<string, number> = new Map([
  ['\f', 0x0a],
  ['^', 0x14],
  ['{', 0x28],
  ['}', 0x29],
  ['\\', 0x2f],
  ['[', 0x3c],
  ['~', 0x3d],
  [']', 0x3e],
  ['|', 0x40],
  ['€', 0x65],
]);

/** In septets or UTF-16 units. A part of a long text has less room, since it carries a header. */
const ROOM: Record<SmsCoding, { alone: number; part: number }> = {
  gsm: { alone: 160, part: 153 },
  utf16: { alone: 70, part: 67 },
};

/** Null for a character that GSM lacks. */
export function gsmSeptets(character: string): number[] | null {
  const extended = GSM_EXTENSION.get(character);
  if (extended !== undefined) return [GSM_ESCAPE, extended];
  const septet = GSM_ALPHABET.indexOf(character);
  return septet === -1 || septet === GSM_ESCAPE ? null : [septet];
}

/** One character outside GSM makes the whole text UTF-16. */
export function smsCodingOf(text: string): SmsCoding {
  return [...text].every(gsmSeptets) ? 'gsm' : 'utf16';
}

/** Never cuts an escape or a surrogate pair. The parts join to the whole text. */
export function splitSms(text: string, coding: SmsCoding = smsCodingOf(text)): string[] {
  const characters = [...text].map((character) => ({
    character,
    size: coding === 'gsm' && GSM_EXTENSION.has(character) ? 2 : character.length,
  }));
  if (characters.reduce((total, { size }) => total + size, 0) <= ROOM[coding].alone) return text ? [text] : [];

  const parts = [''];
  let used = 0;
  for (const { character, size } of characters) {
    if (used + size > ROOM[coding].part) {
      parts.push('');
      used = 0;
    }
    parts[parts.length - 1] += character;
    used += size;
  }
  return parts;
}

/** How many SMS a carrier bills for a text. */
export function countSmsParts(text: string): number {
  return splitSms(text).length;
}
