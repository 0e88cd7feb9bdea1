import { endpoints, userSchema, type AlertFrame, type ServerFrame, type SignedIn } from '@live-chat-crm/contract';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { rebaseUrl, type AnyCall, type Call } from '../api';
import { device, forgetPictures } from '../native/device';
import { tokenVault } from '../native/tokenVault';
import { ignoreFailure, oneAtATime, parseJson, SyncClient, type Account, type Cancel } from '../sync';

const SERVER_KEY = 'server-address';
const USER_KEY = 'signed-in-user';

interface SessionState {
  status: 'restoring' | 'signedOut' | 'signedIn';
  /** With no trailing slash. Null on a phone until its user gives one. */
  serverUrl: string | null;
  /** Whose token the server ended. Their unsent messages wait for their next sign-in. */
  expiredEmail: string | null;
  /** Outlives its session, stopped, so that screens on their way out still have something to draw. */
  client: SyncClient | null;
}

export const useSession = create<SessionState>(() => ({
  status: 'restoring',
  serverUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? (Platform.OS === 'web' ? location.origin : null),
  expiredEmail: null,
  client: null,
}));

const frameListeners = new Set<(frame: ServerFrame) => void>();
let activeToken: string | undefined;

/** Hears every frame from the server, after the cache has taken it in. */
export function onFrame(listener: (frame: ServerFrame) => void): Cancel {
  frameListeners.add(listener);
  return () => void frameListeners.delete(listener);
}

export function onAlert(listener: (alert: AlertFrame) => void): Cancel {
  return onFrame((frame) => frame.type === 'alert' && listener(frame));
}

export function currentClient(): SyncClient {
  const { client } = useSession.getState();
  if (!client) throw new Error('Nobody has signed in');
  return client;
}

function serverAddress(): string {
  const { serverUrl } = useSession.getState();
  if (!serverUrl) throw new Error('No server address is set');
  return serverUrl;
}

/** Calls the server in use. A record in the reply goes into the cache, so every screen shows the change. */
export const call = (async (endpoint, options) => {
  const send = endpoint.access === 'public' ? device.createCall(serverAddress()) : currentClient().replica.call;
  return (send as AnyCall)(endpoint, options);
}) satisfies AnyCall as Call;

/** An attachment's or avatar's address as this device can reach it. A local file's is left alone. */
export function mediaUrl(url: string): string {
  return rebaseUrl(url, serverAddress());
}

/** Another tab may have signed in since, and its session stays. */
async function forget(token: string | undefined): Promise<void> {
  const stored = await tokenVault.read().catch(() => token);
  if (stored === token) await Promise.allSettled([tokenVault.clear(), device.storage.removeItem(USER_KEY)]);
}

async function end(stop: (client: SyncClient) => Promise<void>, expiredEmail: string | null): Promise<void> {
  const token = activeToken;
  activeToken = undefined;
  await Promise.allSettled([forget(token), forgetPictures(), stop(currentClient())]);
  useSession.setState({ status: 'signedOut', expiredEmail });
}

async function begin(account: Account): Promise<void> {
  activeToken = account.token;
  const client = await SyncClient.start(account, device, {
    onFrame: (frame) => frameListeners.forEach((listener) => listener(frame)),
    onTokenEnded: () => activeToken === account.token && void end((ended) => ended.suspend(), account.user.email),
  });
  useSession.setState({ status: 'signedIn', client, expiredEmail: null });
}

/** Picks up where the last run left off. It needs no network. */
export async function restoreSession(): Promise<void> {
  const [storedServer, storedUser, token] = await Promise.all([
    device.storage.getItem(SERVER_KEY),
    device.storage.getItem(USER_KEY),
    tokenVault.read(),
  ]).catch(() => [null, null, null]);
  const serverUrl = storedServer ?? useSession.getState().serverUrl;
  const user = userSchema.safeParse(parseJson(storedUser)).data;
  useSession.setState({ serverUrl });
  const askToSignIn = (): void => useSession.setState({ status: 'signedOut' });
  if (serverUrl && user && token) await begin({ serverUrl, user, token }).catch(askToSignIn);
  else askToSignIn();
}

/** A browser's tabs share one session: a sign-in or sign-out in one holds for all, offline too. */
export function followOtherTabs(): Cancel {
  const inTurn = oneAtATime();
  async function follow(): Promise<void> {
    if ((await tokenVault.read()) === activeToken) return;
    if (activeToken) await end((client) => client.suspend(), null);
    await restoreSession();
  }
  return device.watchOtherTabs((key) => key === USER_KEY && void inTurn(follow));
}

export async function setServerUrl(serverUrl: string): Promise<void> {
  useSession.setState({ serverUrl });
  await device.storage.setItem(SERVER_KEY, serverUrl);
}

/** Starts the session that a sign-in, set-up, invite or password reset has granted. */
export async function adoptSession({ token, user }: SignedIn): Promise<void> {
  if (activeToken) await end((client) => client.suspend(), null);
  await tokenVault.write(token);
  await device.storage.setItem(USER_KEY, JSON.stringify(user));
  await begin({ serverUrl: serverAddress(), token, user });
}

export async function signIn(credentials: { email: string; password: string }): Promise<void> {
  await adoptSession(await call(endpoints.login, { body: credentials }));
}

/** How many messages a sign-out would erase before they are sent. */
export function countUnsent(): number {
  return currentClient().replica.state.outbox.length;
}

/** Wipes the cache, the outbox and the drafts. It works offline too, where the server cannot be told. */
export async function signOut(): Promise<void> {
  call(endpoints.logout).catch(ignoreFailure);
  await end((client) => client.wipe(), null);
}
