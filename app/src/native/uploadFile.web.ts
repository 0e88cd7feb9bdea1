import type { UploadFile } from '../api';
import type { PickedImage } from './images';

export async function asUploadFile({ uri }: PickedImage): Promise<UploadFile> {
  return (await fetch(uri)).blob();
}
