import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { usePalette, useScheme } from '../theme';
import { linking } from './linking';
import { navigationRef } from './navigationRef';
import { RootStack } from './RootStack';

const DOCUMENT_TITLE = { formatter: () => 'Live Chat CRM' };

export function Navigation(): ReactElement {
  const { page } = usePalette();
  const dark = useScheme() === 'dark';
  const theme = useMemo<Theme>(
    () => ({ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: page } }),
    [dark, page],
  );
  return (
    <NavigationContainer ref={navigationRef} theme={theme} linking={linking} documentTitle={DOCUMENT_TITLE}>
      <RootStack />
    </NavigationContainer>
  );
}
