import { Platform } from 'react-native';
import { openSettings, PERMISSIONS, request, RESULTS } from 'react-native-permissions';

export type ImageSource = 'library' | 'camera';

/** Asks if it has not yet. Android's photo picker needs no permission. */
export async function mayUse(source: ImageSource): Promise<boolean> {
  const permission =
    Platform.OS === 'ios'
      ? { camera: PERMISSIONS.IOS.CAMERA, library: PERMISSIONS.IOS.PHOTO_LIBRARY }[source]
      : { camera: PERMISSIONS.ANDROID.CAMERA, library: undefined }[source];
  if (!permission) return true;
  const status = await request(permission);
  return status !== RESULTS.DENIED && status !== RESULTS.BLOCKED;
}

/** Undefined where the app cannot open the system's settings. */
export const openSystemSettings: (() => void) | undefined = () => void openSettings();
