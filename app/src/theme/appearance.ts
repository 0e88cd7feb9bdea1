import AsyncStorage from '@react-native-async-storage/async-storage';
import { Appearance } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type Scheme = 'light' | 'dark';
type AppearanceChoice = Scheme | 'system';

export const useAppearance = create<{ choice: AppearanceChoice }>()(
  persist(() => ({ choice: 'system' as AppearanceChoice }), {
    name: 'device:appearance',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function chooseAppearance(choice: AppearanceChoice): void {
  useAppearance.setState({ choice });
}

// One listener for all: the web's `useColorScheme` subscribes afresh at each render, and misses changes meanwhile.
const useSystemScheme = create(() => ({ colorScheme: Appearance.getColorScheme() }));
Appearance.addChangeListener(({ colorScheme }) => useSystemScheme.setState({ colorScheme }));

export function useScheme(): Scheme {
  const system = useSystemScheme(({ colorScheme }) => (colorScheme === 'dark' ? 'dark' : 'light'));
  const choice = useAppearance((state) => state.choice);
  return choice === 'system' ? system : choice;
}
