import type { UploadFile } from '../api';
import type { PickedImage } from './images';

export async function asUploadFile({ uri, mimeType }: PickedImage): Promise<UploadFile> {
  return { uri, name: 'image', type: mimeType };
}
