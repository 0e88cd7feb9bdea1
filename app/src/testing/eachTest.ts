import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { secrets } from './fakeSecureStore';

// A first render loads modules, which takes seconds on a busy machine.
configure({ asyncUtilTimeout: 15_000 });

beforeEach(async () => {
  // The lists, the tabs and sync update on real timers, which no `act` can cover: tests wait for what they expect.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  secrets.clear();
  await AsyncStorage.clear();
});
