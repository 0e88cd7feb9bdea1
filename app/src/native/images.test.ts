import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { request, RESULTS } from 'react-native-permissions';
import { pickImage } from './images';

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));

test.each([RESULTS.DENIED, RESULTS.BLOCKED])(
  'a permission that is %s is reported, and opens nothing',
  async (status) => {
    jest.mocked(request).mockResolvedValue(status);
    expect(await pickImage('camera')).toEqual({ status: 'denied' });
    expect(launchCameraAsync).not.toHaveBeenCalled();

    const needsPermission = Platform.OS === 'ios';
    expect(await pickImage('library')).toEqual({ status: needsPermission ? 'denied' : 'cancelled' });
    expect(jest.mocked(launchImageLibraryAsync).mock.calls.length > 0).toBe(!needsPermission);
  },
);
