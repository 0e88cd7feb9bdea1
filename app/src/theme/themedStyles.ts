import { StyleSheet } from 'react-native';
import { useScheme, type Scheme } from './appearance';
import { darkPalette, lightPalette, type Palette } from './palettes';

const PALETTES: Record<Scheme, Palette> = { light: lightPalette, dark: darkPalette };

export function usePalette(): Palette {
  return PALETTES[useScheme()];
}

/** Makes a hook for styles that need colours. Each scheme's sheet is built once and shared by all callers. */
export function themedStyles<Sheet extends StyleSheet.NamedStyles<Sheet>>(
  build: (colors: Palette) => Sheet,
): () => Sheet {
  const sheets: Partial<Record<Scheme, Sheet>> = {};
  return function useStyles() {
    const scheme = useScheme();
    return (sheets[scheme] ??= StyleSheet.create(build(PALETTES[scheme])));
  };
}
