import { endpoints, OPTED_OUT_NOTICE } from '@live-chat-crm/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as haptics from '../../../native/haptics';
import * as images from '../../../native/images';
import {
  composer,
  expectDraft,
  expectGone,
  press,
  renderConversation,
  showConversation,
  type,
} from '../../../testing/conversationScreen';
import { refusal } from '../../../testing/fakeServer';
import { setAirplaneMode } from '../../../testing/signedIn';

const sendButton = () => screen.getByRole('button', { name: 'Send' });

afterEach(() => jest.useRealTimers());

test('a double tap sends once, with a haptic, and shows as sending until there is a network', async () => {
  const tapHaptic = jest.spyOn(haptics, 'tapHaptic');
  const server = await showConversation();
  await setAirplaneMode(server, true);
  type('  \n');
  expect(sendButton()).toBeDisabled();
  type(' Thanks\n');
  const send = sendButton();
  await act(async () => [1, 2].forEach(() => fireEvent.press(send)));
  await screen.findByText('Sending');
  await expectDraft('');
  expect(tapHaptic).toHaveBeenCalledTimes(1);

  await setAirplaneMode(server, false);
  await screen.findByText('Sent');
  expect(server.requestsTo(endpoints.sendMessage).map(({ body }) => body.text)).toEqual(['Thanks']);
});

test('a message that the device cannot store goes back into the composer', async () => {
  await showConversation();
  type('Thanks');
  await waitFor(async () => expect((await AsyncStorage.getAllKeys()).join()).toContain('draft'));
  const store = jest.mocked(AsyncStorage.setItem);
  const working = store.getMockImplementation();
  store.mockRejectedValue(new Error('Disk full'));
  await press('Send');
  await screen.findByText("Couldn't save the message");
  store.mockImplementation(working);
  await expectDraft('Thanks');
});

test('a message that the server refused says why, and can be retried or discarded', async () => {
  const server = await showConversation();
  server.on(endpoints.sendMessage, () => Promise.reject(refusal(409, 'window_closed', 'The window has shut')));
  type('Too late');
  await press('Send');
  await screen.findByText('The window has shut');
  await press('Retry');
  await waitFor(() => expect(server.requestsTo(endpoints.sendMessage)).toHaveLength(2));

  await press('Discard');
  await screen.findByText('Discard this message?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Discard' }).at(-1)!);
  await expectGone('Too late');
});

test.each([
  ['telegram', 4096, '4,096 / 4,096', 'Too long by 1 · 4,097 / 4,096'],
  ['sms', 1600, '11 SMS parts · 1,600 / 1,600', 'Too long by 1 · 1,601 / 1,600'],
] as const)('%s takes %i characters, and keeps a longer text uncut', async (channelType, limit, full, over) => {
  await showConversation({ conversation: { channelType } });
  type('a'.repeat(160));
  expect(screen.queryByText(/160/)).toBeNull();
  type('a'.repeat(limit));
  expect(screen.getByText(full)).toBeOnTheScreen();
  expect(sendButton()).toBeEnabled();
  type('a'.repeat(limit + 1));
  expect(screen.getByText(over)).toBeOnTheScreen();
  expect(sendButton()).toBeDisabled();
  expect(composer().props.maxLength).toBeUndefined();
});

test("a note's text never becomes a reply, also after leaving, and works where replies do not", async () => {
  const server = await showConversation({ conversation: { optedOut: true } });
  expect(screen.getByText(OPTED_OUT_NOTICE)).toBeOnTheScreen();
  await press('Note', 'switch');
  fireEvent.changeText(screen.getByLabelText('Private note'), 'Call instead');
  await press('Note', 'switch');
  await expectDraft('');

  screen.unmount();
  renderConversation();
  expect(await screen.findByLabelText('Private note')).toHaveDisplayValue('Call instead');
  await press('Add note');
  await waitFor(() => expect(server.messages.at(-1)).toMatchObject({ text: 'Call instead', direction: 'system' }));
  expect(server.requestsTo(endpoints.sendMessage)).toEqual([]);
});

test('a closing reply window counts down, and shuts by itself', async () => {
  const server = await showConversation({ conversation: { channelType: 'whatsapp' } });
  type('Hi');
  jest.useFakeTimers({ advanceTimers: true });
  const pass = (minutes: number) =>
    act(async () => {
      jest.advanceTimersByTime(minutes * 60_000);
    });
  await act(async () =>
    server.change('chat', { replyWindowEndsAt: new Date(Date.now() + 241 * 60_000).toISOString() }),
  );
  await pass(0.5);
  expect(screen.queryByText(/Reply window/)).toBeNull();
  await pass(1);
  expect(screen.getByText('Reply window closes in 4 h')).toBeOnTheScreen();
  await pass(1);
  expect(screen.getByText('Reply window closes in 3 h 59 min')).toBeOnTheScreen();
  expect(sendButton()).toBeEnabled();
  await pass(239);
  expect(screen.getByText('Customer must message first on this channel')).toBeOnTheScreen();
  expect(sendButton()).toBeDisabled();
});

test('a photo waits while the screen is left, then goes once with no text, and a denied camera says what to do', async () => {
  const image = { uri: 'file:///photo.jpg', width: 40, height: 30, mimeType: 'image/jpeg' } as const;
  jest
    .spyOn(images, 'pickImage')
    .mockImplementation(async (source) => (source === 'camera' ? { status: 'denied' } : { status: 'picked', image }));
  const server = await showConversation();
  await press('Attach image');
  await press('Take a photo');
  await screen.findByText('Allow photo access in Settings');

  await press('Attach image');
  await press('Choose from library');
  await screen.findByLabelText('Remove image');
  screen.unmount();
  renderConversation();
  await screen.findByLabelText('Remove image');
  const send = sendButton();
  await act(async () => [1, 2].forEach(() => fireEvent.press(send)));
  await screen.findByText('Sent');
  expect(server.requestsTo(endpoints.sendMessage)).toMatchObject([{ body: { text: '', attachmentId: 'attachment' } }]);
  expect(screen.queryByLabelText('Remove image')).toBeNull();
});
