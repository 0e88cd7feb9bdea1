import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Platform, View, type ViewStyle } from 'react-native';

function HiddenWhenCovered({ children }: { children: ReactNode }): ReactElement {
  const style = { flex: 1, visibility: useIsFocused() ? 'visible' : 'hidden' } as ViewStyle;
  return <View style={style}>{children}</View>;
}

/** On the web a covered screen keeps its layout and scroll position, so it must be taken out of the Tab key's reach. */
export function hideWhenCovered({ children }: { children: ReactElement }): ReactElement {
  return Platform.OS === 'web' ? <HiddenWhenCovered>{children}</HiddenWhenCovered> : children;
}
