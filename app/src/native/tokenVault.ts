import * as SecureStore from 'expo-secure-store';

const KEY = 'session-token';
/** Readable while the phone is locked, when alerts arrive, and never copied to another phone by a backup. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenVault = {
  read: (): Promise<string | null> => SecureStore.getItemAsync(KEY, OPTIONS),
  write: (token: string): Promise<void> => SecureStore.setItemAsync(KEY, token, OPTIONS),
  clear: (): Promise<void> => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
