import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';
import { explain } from '../api';
import { toast } from '../ui';

/** For `catch`: a toast that says what failed, and the server's reason. */
export function reportAs(title: string): (error: unknown) => void {
  return (error) => toast.error(title, { detail: explain(error) });
}

export async function copyText(text: string): Promise<void> {
  if (await setStringAsync(text).catch(() => false)) toast.success('Copied');
  else toast.error("Couldn't copy the text");
}

export function openLink(url: string): void {
  Linking.openURL(url).catch(() => toast.error('No app on this device can open that'));
}
