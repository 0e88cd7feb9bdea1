import { avatarShades, darkPalette, lightPalette, TONES, translucent, type ColorRole } from './palettes';

function luminance(hex: string): number {
  const [red, green, blue] = [1, 3, 5]
    .map((start) => parseInt(hex.slice(start, start + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function contrast(first: string, second: string): number {
  const [darker, lighter] = [luminance(first), luminance(second)].sort((a, b) => a - b);
  return (lighter! + 0.05) / (darker! + 0.05);
}

const INKS = ['text', 'secondText', 'faintText', 'accentText', 'dangerText', 'warningText', 'successText'] as const;
const GROUNDS = ['page', 'card', 'inset', 'thread'] as const;
const PAIRS: (readonly [ColorRole, ColorRole])[] = [
  ...INKS.flatMap((ink) => GROUNDS.map((ground) => [ink, ground] as const)),
  ...Object.values(TONES).map(({ ink, fill }) => [ink, fill] as const),
  ...(['accent', 'danger', 'bubble'] as const).map((fill) => ['onFill', fill] as const),
  ['onBubbleFaint', 'bubble'],
  ['secondText', 'wash'],
];

test.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('%s text reaches 4.5:1 on each of its grounds', (_scheme, palette) => {
  expect(PAIRS.filter(([ink, ground]) => contrast(palette[ink], palette[ground]) < 4.5)).toEqual([]);
});

test("an avatar's initials reach 4.5:1", () => {
  expect(avatarShades.filter(({ deep, pale }) => contrast(deep, pale) < 4.5)).toEqual([]);
});

test('short and long colours take an opacity alike', () => {
  expect([translucent('#f00', 0.2), translucent('#ff0000', 0.02)]).toEqual(['#ff000033', '#ff000005']);
});
