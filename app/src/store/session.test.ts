import AsyncStorage from '@react-native-async-storage/async-storage';
import { endpoints, SIGNED_OUT_CLOSE_CODE } from '@live-chat-crm/contract';
import { waitFor } from '@testing-library/react-native';
import { secrets } from '../testing/fakeSecureStore';
import { aConversation, aUser } from '../testing/records';
import { setAirplaneMode, signInToFake } from '../testing/signedIn';
import { RequestError } from '../api';
import { adoptSession, countUnsent, mediaUrl, queueMessage, setDraft, signOut, syncedState, useSession } from '.';

test('signing out, offline too, leaves only the server address on the device', async () => {
  const server = await signInToFake({ conversations: [aConversation()] });
  await setAirplaneMode(server, true);
  await queueMessage('chat', { text: 'Unsent' });
  setDraft('chat', 'Draft');
  expect(countUnsent()).toBe(1);

  await signOut();
  expect(useSession.getState().status).toBe('signedOut');
  expect([await AsyncStorage.getAllKeys(), secrets.size]).toEqual([['server-address'], 0]);
});

test("an expired token keeps the outbox for the same user's next sign-in, and from anyone else", async () => {
  const server = await signInToFake({ conversations: [aConversation()] });
  const accept = server.on(endpoints.sendMessage, () => Promise.reject(new RequestError(0)));
  await queueMessage('chat', { text: 'Thanks' });
  server.dropSockets(SIGNED_OUT_CLOSE_CODE);
  await waitFor(() =>
    expect(useSession.getState()).toMatchObject({ status: 'signedOut', expiredEmail: server.me.email }),
  );
  server.on(endpoints.sendMessage, accept);

  await adoptSession({ token: 'ben', user: aUser({ id: 'ben' }) });
  expect(syncedState().outbox).toEqual([]);
  await signOut();

  await adoptSession({ token: 'fresh', user: server.me });
  await waitFor(() => expect(server.messages).toMatchObject([{ text: 'Thanks' }]));
});

test('media are fetched from the address that this device uses', async () => {
  await signInToFake();
  expect(mediaUrl('http://127.0.0.1:3000/media/a?signature=b')).toBe('https://crm.test/media/a?signature=b');
  expect(mediaUrl('blob:https://crm.test/1234')).toBe('blob:https://crm.test/1234');
});
