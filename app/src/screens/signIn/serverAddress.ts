import { withoutInvisibles } from '@live-chat-crm/contract';
import { z } from 'zod';

const LINK_SCREENS = { setup: 'Setup', invite: 'Invite', reset: 'ResetPassword' } as const;
const ADDRESS =
  /^(?:(https?):\/\/)?([\p{L}\p{N}](?:[\p{L}\p{M}\p{N}.-]*[\p{L}\p{M}\p{N}])?|\[[\da-f:]+\])\.?(?::(\d{1,5}))?(?:[/?#]\S*)?$/iu;
const ONE_TIME_LINK = /\/app\/(setup|invite|reset)\?code=([\w-]+)/;
const DEFAULT_PORTS: Record<string, string> = { https: '443', http: '80' };

/** The origin of a host name or of any link to the server. With no scheme it is https. */
function originOf(typed: string): string | undefined {
  const tidy = withoutInvisibles(typed.normalize('NFKC')).replaceAll('。', '.').trim().toLowerCase();
  const [, scheme = 'https', host, port] = ADDRESS.exec(tidy) ?? [];
  if (!host || Number(port) > 65_535) return undefined;
  return `${scheme}://${host}${port && port !== DEFAULT_PORTS[scheme] ? `:${port}` : ''}`;
}

export const serverAddressField = z.string().transform((typed, context) => {
  const origin = originOf(typed);
  if (origin && (__DEV__ || origin.startsWith('https:'))) return origin;
  const message = origin
    ? 'Use an https:// address, so that messages are encrypted'
    : 'Enter an address such as crm.example.com';
  context.addIssue({ code: 'custom', message });
  return z.NEVER;
});

interface PastedLink {
  screen: (typeof LINK_SCREENS)[keyof typeof LINK_SCREENS];
  params: { code: string; server: string };
}

/** Recognises a set-up, invite or reset link, which has a screen of its own. */
export function readOneTimeLink(typed: string): PastedLink | undefined {
  const [, page, code] = ONE_TIME_LINK.exec(typed) ?? [];
  const server = originOf(typed);
  if (!code || !server) return undefined;
  return { screen: LINK_SCREENS[page as keyof typeof LINK_SCREENS], params: { code, server } };
}

export function hostOf(serverUrl: string): string {
  return serverUrl.replace(/^https:\/\//, '');
}
