import { LIMITS } from '@live-chat-crm/contract';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';
import { fileSize } from './fileSize';
import { mayUse, type ImageSource } from './permissions';

/** Sharp on any screen, and quick to send on a poor signal. */
const LONGEST_SIDE = 2560;
const QUALITIES = [0.8, 0.5, 0.3];

export interface PickedImage {
  uri: string;
  width: number;
  height: number;
  mimeType: 'image/jpeg' | 'image/png';
}

export type ImageProblem = 'denied' | 'unreadable' | 'too_large';
type PickOutcome = { status: 'picked'; image: PickedImage } | { status: 'cancelled' | ImageProblem };

export interface PickOptions {
  longestSide?: number;
  /** Lets the user crop to a square, where the system can. */
  square?: boolean;
}

/** Encoding afresh also turns HEIC into what every channel takes, and drops the photo's location. */
async function compress(asset: ImagePickerAsset, longestSide: number): Promise<PickOutcome> {
  const editing = ImageManipulator.manipulate(asset.uri);
  if (Math.max(asset.width, asset.height) > longestSide) {
    editing.resize(asset.width > asset.height ? { width: longestSide } : { height: longestSide });
  }
  const rendered = await editing.renderAsync();

  // A PNG stays one if it fits, as JPEG would blacken its transparent parts.
  const lossless = asset.mimeType === 'image/png' ? [{ format: SaveFormat.PNG }] : [];
  for (const encoding of [...lossless, ...QUALITIES.map((compress) => ({ format: SaveFormat.JPEG, compress }))]) {
    const { uri, width, height } = await rendered.saveAsync(encoding);
    const mimeType = encoding.format === SaveFormat.PNG ? 'image/png' : 'image/jpeg';
    if ((await fileSize(uri)) <= LIMITS.imageBytes)
      return { status: 'picked', image: { uri, width, height, mimeType } };
  }
  return { status: 'too_large' };
}

export async function pickImage(source: ImageSource, options: PickOptions = {}): Promise<PickOutcome> {
  const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  try {
    if (!(await mayUse(source))) return { status: 'denied' };
    const { assets } = await launch({ mediaTypes: 'images', allowsEditing: options.square, aspect: [1, 1] });
    return assets?.[0] ? await compress(assets[0], options.longestSide ?? LONGEST_SIDE) : { status: 'cancelled' };
  } catch {
    return { status: 'unreadable' };
  }
}
