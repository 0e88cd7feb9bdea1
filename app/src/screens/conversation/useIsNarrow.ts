import { useWindowDimensions } from 'react-native';

const ROOMY_WIDTH = 360;

/** On a small phone, or with large text, a control beside others shows its icon without its title. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOMY_WIDTH;
}
