import { pickImage, type ImageProblem, type PickedImage, type PickOptions } from '../native/images';
import { openSystemSettings, type ImageSource } from '../native/permissions';
import { toast } from '../ui';

const PROBLEMS: Record<ImageProblem, string> = {
  denied: 'Allow photo access in Settings',
  unreadable: "Couldn't read that image",
  too_large: 'That image is over 10 MB, even compressed',
};

/** Picks and compresses an image. Resolves to nothing when the user cancels, or after telling them what went wrong. */
export async function chooseImage(source: ImageSource, options?: PickOptions): Promise<PickedImage | undefined> {
  const outcome = await pickImage(source, options);
  if (outcome.status === 'picked') return outcome.image;
  if (outcome.status !== 'cancelled') {
    const onPress = outcome.status === 'denied' ? openSystemSettings : undefined;
    toast.error(PROBLEMS[outcome.status], { action: onPress && { title: 'Open Settings', onPress } });
  }
  return undefined;
}
