import type { TextStyle } from 'react-native';

export const space = { xxs: 4, xs: 6, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;

export const radii = { field: 12, tile: 16, card: 18, sheet: 24, dialog: 28, pill: 999 } as const;

/** The smallest height and width of anything that can be tapped. */
export const TAP_SIZE = 44;

/** On a tablet or a desktop browser, content stays in a column this wide. */
export const COLUMN_WIDTH = 720;

export const typeScale = {
  hero: { fontSize: 28, lineHeight: 34, fontWeight: '600' },
  tabTitle: { fontSize: 24, lineHeight: 30, fontWeight: '800' },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '800' },
  header: { fontSize: 18, lineHeight: 24, fontWeight: '800' },
  cardTitle: { fontSize: 15, lineHeight: 20, fontWeight: '800' },
  rowTitle: { fontSize: 15, lineHeight: 20, fontWeight: '700' },
  message: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  body: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  preview: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  label: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
  hint: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  time: { fontSize: 11, lineHeight: 15, fontWeight: '400' },
} as const satisfies Record<string, TextStyle>;

export type TypeVariant = keyof typeof typeScale;
