import { LANGUAGE_NAMES, type SignedIn } from '@live-chat-crm/contract';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import { createCall, type Call } from '../../api';
import type { OneTimeLinkParams } from '../../navigation/routes';
import { adoptSession, setServerUrl, useSession } from '../../store';
import { serverAddressField } from './serverAddress';

export interface OpenedLink {
  /** Undefined for a link that was cut short, or that names a server which the app refuses. */
  serverUrl: string | undefined;
  /** Spends the link and signs in. The app moves to the link's server only once that has granted a session. */
  redeem(request: (call: Call, code: string) => Promise<SignedIn>): Promise<void>;
}

export function useOneTimeLink({ code, server }: Partial<OneTimeLinkParams> = {}): OpenedLink {
  const known = useSession((state) => state.serverUrl);
  const named = server && Platform.OS !== 'web' ? serverAddressField.safeParse(server).data : known;
  const serverUrl = code && named ? named : undefined;
  return {
    serverUrl,
    async redeem(request) {
      if (!code || !serverUrl) return;
      const granted = await request(createCall(serverUrl), code);
      await setServerUrl(serverUrl);
      await adoptSession(granted);
    },
  };
}

/** The first of the device's languages that messages can be translated into. */
export function deviceLanguage(): string | undefined {
  return getLocales()
    .map(({ languageCode }) => languageCode ?? '')
    .find((language) => language in LANGUAGE_NAMES);
}
