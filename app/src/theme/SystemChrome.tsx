import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement } from 'react';
import { Appearance, Platform } from 'react-native';
import { useAppearance, useScheme } from './appearance';
import { usePalette } from './themedStyles';

/** Keeps what the system draws (status bar, keyboard, pickers, scroll bars) in the app's scheme. */
export function SystemChrome(): ReactElement {
  const choice = useAppearance((state) => state.choice);
  const scheme = useScheme();
  const { page } = usePalette();

  useEffect(() => {
    void setBackgroundColorAsync(page);
    if (Platform.OS === 'web') document.documentElement.style.colorScheme = scheme;
    else Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
  }, [choice, page, scheme]);

  return <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />;
}
