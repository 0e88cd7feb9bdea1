import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { hide as hideSplash } from 'expo-splash-screen';
import { useMemo, type ReactElement } from 'react';
import { useSession } from '../store';
import { usePalette, useScheme } from '../theme';
import { linking } from './linking';
import { navigationRef, showWaitingConversation } from './navigationRef';
import { RootStack } from './RootStack';

const DOCUMENT_TITLE = { formatter: () => 'Live Chat CRM' };

function onReady(): void {
  showWaitingConversation();
  hideSplash();
}

export function Navigation(): ReactElement | null {
  const restoring = useSession((state) => state.status === 'restoring');
  const { page } = usePalette();
  const dark = useScheme() === 'dark';
  const theme = useMemo<Theme>(
    () => ({ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: page } }),
    [dark, page],
  );
  if (restoring) return null;
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      documentTitle={DOCUMENT_TITLE}
      onReady={onReady}
      onStateChange={showWaitingConversation}
    >
      <RootStack />
    </NavigationContainer>
  );
}
