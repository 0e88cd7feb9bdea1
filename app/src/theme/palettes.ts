import brand from './brand.json';

/** Colours by role. Every text colour reaches 4.5:1 on page, card and inset, and each tone's text on its own fill. */
export const lightPalette = {
  page: brand.lightPage,
  card: '#ffffff',
  inset: '#f1f5f9',
  thread: '#f5f9ff',
  wash: '#dbeafe',
  cardBorder: '#d8e6fb',
  fieldBorder: '#e2e8f0',
  divider: '#eef2f7',
  switchOff: '#8593a8',
  backdrop: '#0f172a73',
  shadow: '#0f172a24',
  /** Behind a full-screen picture. */
  viewer: '#000000',

  text: '#0f172a',
  secondText: '#475569',
  faintText: '#5b6b82',
  /** Text and icons on `accent`, `danger`, `bubble` and channel colours. */
  onFill: '#ffffff',

  accent: brand.blue,
  accentText: '#2563eb',
  accentSoft: '#eff6ff',
  danger: '#dc2626',
  dangerText: '#b91c1c',
  dangerSoft: '#fef2f2',
  warningText: '#92400e',
  warningSoft: '#fef3c7',
  success: '#16a34a',
  successText: '#166534',
  successSoft: '#dcfce7',

  bubble: '#315efb',
  onBubbleFaint: '#eff6ff',
};

export type Palette = typeof lightPalette;
export type ColorRole = keyof Palette;

export const darkPalette: Palette = {
  ...lightPalette,
  page: brand.darkPage,
  card: '#1e293b',
  inset: '#334155',
  thread: brand.darkPage,
  wash: '#0b1f4a',
  cardBorder: '#334155',
  fieldBorder: '#475569',
  divider: '#334155',
  switchOff: '#64748b',
  backdrop: '#020617b3',
  shadow: '#02061780',

  text: '#f1f5f9',
  secondText: '#cbd5e1',
  faintText: '#a8b5c8',

  accentText: '#7db4fb',
  accentSoft: '#1b3263',
  dangerText: '#fca5a5',
  dangerSoft: '#471c25',
  warningText: '#fcd34d',
  warningSoft: '#42300f',
  success: '#22c55e',
  successText: '#86efac',
  successSoft: '#123a2a',
};

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

export const TONES: Record<Tone, { fill: ColorRole; ink: ColorRole }> = {
  neutral: { fill: 'inset', ink: 'secondText' },
  accent: { fill: 'accentSoft', ink: 'accentText' },
  success: { fill: 'successSoft', ink: 'successText' },
  warning: { fill: 'warningSoft', ink: 'warningText' },
  danger: { fill: 'dangerSoft', ink: 'dangerText' },
};

export const channelColors = {
  whatsapp: '#25d366',
  instagram: '#e4405f',
  messenger: '#0084ff',
  telegram: '#229ed9',
  webchat: '#6366f1',
  sms: '#3b82f6',
} as const;

/** Each is a deep and a pale shade of one hue. An avatar uses one as its fill and the other for its initials. */
export const avatarShades = [
  { deep: '#1e40af', pale: '#dbeafe' },
  { deep: '#5b21b6', pale: '#ede9fe' },
  { deep: '#9d174d', pale: '#fce7f3' },
  { deep: '#9a3412', pale: '#ffedd5' },
  { deep: '#166534', pale: '#dcfce7' },
  { deep: '#115e59', pale: '#ccfbf1' },
  { deep: '#155e75', pale: '#cffafe' },
] as const;

/** Gives a `#rgb` or `#rrggbb` colour an opacity from 0 to 1. */
export function translucent(color: string, opacity: number): string {
  const full = color.length === 4 ? color.replace(/[0-9a-f]/gi, '$&$&') : color;
  const alpha = Math.round(opacity * 255).toString(16);
  return full + alpha.padStart(2, '0');
}
