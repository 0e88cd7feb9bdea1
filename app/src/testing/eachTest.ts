import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { secrets } from './fakeSecureStore';

// A first render loads modules, which takes seconds on a busy machine.
configure({ asyncUtilTimeout: 15_000 });

beforeEach(async () => {
  secrets.clear();
  await AsyncStorage.clear();
});
