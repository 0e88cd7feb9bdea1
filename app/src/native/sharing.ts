import { Platform, Share } from 'react-native';

/** Most desktop browsers have no share sheet. */
export const canShare = Platform.OS !== 'web' || 'share' in navigator;

export function shareText(message: string): void {
  // A browser rejects when its user closes the sheet.
  Share.share({ message }).catch(() => undefined);
}
