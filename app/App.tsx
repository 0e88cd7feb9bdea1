import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Navigation } from './src/navigation/Navigation';
import { useSession } from './src/store';
import { SystemChrome } from './src/theme/SystemChrome';
import { Overlays } from './src/ui';

export function App(): ReactElement {
  const status = useSession((state) => state.status);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <SystemChrome />
          <Navigation />
          {/* A question ends with its session: the next user must neither read nor answer it. */}
          <Overlays key={status} />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
