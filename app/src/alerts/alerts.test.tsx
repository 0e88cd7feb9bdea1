import { endpoints } from '@live-chat-crm/contract';
import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { act, cleanup, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { App } from '../../App';
import { device } from '../native/device';
import { showConversation } from '../navigation/navigationRef';
import { signOut, syncedState } from '../store';
import { expectGone, press } from '../testing/conversationScreen';
import { Toggle } from '../testing/fakeDevice';
import type { FakeServer } from '../testing/fakeServer';
import { aConversation, aUser } from '../testing/records';
import { signInToFake } from '../testing/signedIn';
import { startAlerts } from './startAlerts';

const system = jest.mocked(notifee);
const [backgroundEvent] = system.onBackgroundEvent.mock.calls[0]!;
const foreground = new Toggle();
const notifications = () => system.displayNotification.mock.calls.map(([shown]) => shown);
const alerts = () => notifications().filter(({ android }) => !android?.asForegroundService);
const tap = () => act(() => backgroundEvent({ type: EventType.PRESS, detail: { notification: alerts().at(-1) } }));
let stopAlerts: () => void;

function answerPermission(authorizationStatus: AuthorizationStatus) {
  system.requestPermission.mockResolvedValue({ authorizationStatus } as any);
  system.getNotificationSettings.mockResolvedValue({ authorizationStatus } as any);
}

async function signIn() {
  const server = await signInToFake({ conversations: [aConversation({ assigneeId: aUser().id, unreadCount: 0 })] });
  await waitFor(() => expect(syncedState().connection).toBe('live'));
  return server;
}

function receive(server: FakeServer, text: string) {
  return act(async () => {
    server.write({ text });
    server.send({ type: 'alert', conversationId: 'chat', reason: 'message', title: 'Lucía', body: text });
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  answerPermission(AuthorizationStatus.AUTHORIZED);
  foreground.value = true;
  device.watchForeground = foreground.watch;
  stopAlerts = startAlerts(showConversation);
});
afterEach(() => stopAlerts());

test('Acceptance check 2: inbound message and push', async () => {
  const server = await signIn();
  render(<App />);
  act(() => foreground.set(false));
  await receive(server, 'Is it in stock?');
  expect(alerts()).toMatchObject([{ id: 'chat', title: 'Lucía', body: 'Is it in stock?' }]);
  expect(server.conversations[0]!.unreadCount).toBe(1);

  await tap();
  act(() => foreground.set(true));
  await screen.findByLabelText('Message');
  expect(await screen.findByText('Is it in stock?')).toBeOnTheScreen();
  await waitFor(() => expect(server.conversations[0]!.unreadCount).toBe(0));
  expect(system.cancelNotification).toHaveBeenCalledWith('chat');

  await receive(server, 'Seen on screen');
  expect(alerts()).toHaveLength(1);
  act(() => foreground.set(false));
  await receive(server, 'Missed in the background');
  expect(alerts().map(({ id }) => id)).toEqual(['chat', 'chat']);
});

test('a tap that comes before the first screen still opens the thread', async () => {
  await receive(await signIn(), 'Anyone there?');
  await tap();
  render(<App />);
  expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
});

test('reading a conversation on another device clears its notification', async () => {
  const server = await signIn();
  await receive(server, 'Hello');
  expect(system.cancelNotification).not.toHaveBeenCalled();
  server.change('chat', { unreadCount: 0 });
  await waitFor(() => expect(system.cancelNotification).toHaveBeenCalledWith('chat'));
});

test("a customer's markup shows as typed", async () => {
  await receive(await signIn(), '<b>R&D');
  expect(alerts()[0]!.body).toBe(Platform.OS === 'android' ? '&lt;b>R&amp;D' : '<b>R&D');
});

test('the device registers a token, and Android stays connected until push is turned off', async () => {
  const server = await signIn();
  const services = Platform.OS === 'android' ? 1 : 0;
  await waitFor(() => expect(server.requestsTo(endpoints.registerPushToken)[0]?.body.token).toMatch(/^local-/));
  await waitFor(() =>
    expect(notifications().filter(({ android }) => android?.asForegroundService)).toHaveLength(services),
  );
  system.stopForegroundService.mockClear();
  server.emit({ type: 'user.updated', user: { ...server.me, pushEnabled: false } });
  await waitFor(() => expect(system.stopForegroundService).toHaveBeenCalledTimes(services));
});

test('a denied permission shows the Settings hint once', async () => {
  answerPermission(AuthorizationStatus.DENIED);
  await signIn();
  render(<App />);
  await screen.findByText('Allow notifications in Settings');
  await press('Dismiss notice');
  await expectGone('Allow notifications in Settings');

  cleanup();
  await signOut();
  await signIn();
  render(<App />);
  await screen.findByRole('tab', { name: 'Settings' });
  expect(system.requestPermission).toHaveBeenCalledTimes(2);
  expect(screen.queryByText('Allow notifications in Settings')).toBeNull();
});
