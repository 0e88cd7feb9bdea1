import type { ViewStyle } from 'react-native';
import { radii, space } from '../theme';

/** The shape that chips and small buttons share, so that they line up in one row. */
export const PILL_FACE: ViewStyle = {
  flexDirection: 'row',
  alignItems: 'center',
  justifyContent: 'center',
  gap: space.xs,
  minHeight: 34,
  paddingHorizontal: space.md,
  borderRadius: radii.pill,
};
