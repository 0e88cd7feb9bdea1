import { endpoints, type Attachment } from '@live-chat-crm/contract';
import { act, fireEvent, renderHook, screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { Linking } from 'react-native';
import * as time from '../../lib/time';
import { navigationRef } from '../../navigation/navigationRef';
import { useThread } from '../../store';
import { expectGone, press, showConversation, type } from '../../testing/conversationScreen';
import { refusal, type FakeServer } from '../../testing/fakeServer';
import { aChannel, aConversation, aMessage, aUser } from '../../testing/records';
import { signInToFake } from '../../testing/signedIn';
import { withDividers } from './thread/threadItems';
import { useFirstUnread } from './thread/useFirstUnread';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const BEN = aUser({ id: 'ben', displayName: 'Ben Okafor' });
const attached = (attachment: Attachment, attachmentUrl: string | null = null) => ({
  text: '',
  attachment,
  attachmentUrl,
});

test('each kind of message says who wrote it and what became of it', async () => {
  const until = new Date(2026, 2, 2, 14, 32).toISOString();
  await showConversation({
    messages: [
      { text: 'مرحبا', edited: true },
      { text: 'The customer deleted this message', unsent: true },
      { text: 'Welcome', direction: 'bot', senderName: 'Onboarding' },
      { text: 'Hi', direction: 'out', senderUserId: 'ben', senderName: 'Ben Okafor', status: 'sent', reaction: '👍' },
      { text: 'Automation paused until 09:32 UTC', direction: 'system', note: { kind: 'paused', until } },
      { text: 'A regular', direction: 'system', note: { kind: 'private' }, status: 'sent' },
    ],
  });
  expect(await screen.findByText('مرحبا')).toHaveStyle({ writingDirection: 'rtl' });
  for (const text of [/^Edited/, 'Smart Flow · Onboarding', /^Ben Okafor ·/, 'Sent', 'Private note']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(screen.getByText('Automation paused until 14:32')).toBeOnTheScreen();
  expect(screen.getByLabelText('The customer reacted with 👍')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: 'Translate' })).toHaveLength(1);
});

test('web links open, other schemes stay text, and a long press copies', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const text = 'See (acme.com/a?b=1). Not file:///notes or tg://join';
  await showConversation({ messages: [{ text }] });
  await press('acme.com/a?b=1', 'link');
  expect(openURL).toHaveBeenLastCalledWith('https://acme.com/a?b=1');
  expect(screen.getAllByRole('link')).toHaveLength(1);

  fireEvent(screen.getByText(text), 'longPress');
  await press('Copy text');
  await screen.findByText('Copied');
  expect(Clipboard.setStringAsync).toHaveBeenCalledWith(text);
});

test('attachments show in every state, and a photo closes when the customer takes it back', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const server = await showConversation({
    messages: [
      attached({ kind: 'image', state: 'ready' }, 'http://lan/media/photo'),
      attached({ kind: 'audio', state: 'loading' }),
      attached({ kind: 'video', state: 'failed' }),
      attached({ kind: 'file', state: 'ready', name: 'bill.pdf', bytes: 2_400_000 }, 'http://lan/media/bill'),
    ],
  });
  await press('bill.pdf, 2.4 MB · Tap to open');
  expect(openURL).toHaveBeenLastCalledWith('https://crm.test/media/bill');
  expect(screen.getByText('Downloading…')).toBeOnTheScreen();
  expect(screen.getByText("Couldn't be downloaded")).toBeOnTheScreen();

  await press('Open photo');
  expect(screen.getByLabelText('Close photo')).toBeOnTheScreen();
  const message = aMessage({ id: 'm0', text: 'Deleted', unsent: true, revision: 2000 });
  await act(async () => server.emit({ type: 'message.updated', message }));
  await screen.findByText('Deleted');
  expect(screen.queryByLabelText('Close photo')).toBeNull();
});

test('dividers mark each day and the first unread message, but not a day that may go on above', () => {
  const on = (day: number, hour: number) =>
    aMessage({ id: `${day}/${hour}`, createdAt: new Date(2026, 2, day, hour).toISOString() });
  const messages = [on(1, 0), on(1, 23), on(2, 0)];
  const layout = (hasOlder: boolean) =>
    withDividers(messages, hasOlder, { id: '2/0', above: 0 }).map((item) =>
      'divider' in item ? item.divider : item.id,
    );
  expect(layout(false)).toEqual(['day', '1/0', '1/23', 'day', 'unread', '2/0']);
  expect(layout(true)).toEqual(layout(false).slice(1));
});

test('opening marks it read; the "New messages" line stays, and no row is redrawn by typing or an arrival', async () => {
  const server = await showConversation({ conversation: { unreadCount: 1 }, messages: [{}, { text: 'Unread' }] });
  await screen.findByText('New messages');
  await waitFor(() => expect(server.conversations[0]!.unreadCount).toBe(0));

  // Every row that is drawn formats its own time.
  const drawn = jest.spyOn(time, 'clockTime');
  const createdAt = '2026-03-02T10:05:00.000Z';
  type('Typing');
  await act(async () => server.write({ text: 'One more', createdAt }));
  await screen.findByText('One more');
  expect(new Set(drawn.mock.calls.flat())).toEqual(new Set([createdAt]));
  expect(screen.getByText('New messages')).toBeOnTheScreen();
});

describe('with more unread messages than a page', () => {
  async function findFirstUnread(unreadCount: number, prepare?: (server: FakeServer) => unknown) {
    const messages = Array.from({ length: 600 }, (_, n) => aMessage({ id: `m${n + 1}`, position: n + 1 }));
    const server = await signInToFake({ conversations: [aConversation({ unreadCount })], messages });
    prepare?.(server);
    const { result } = renderHook(() => useFirstUnread('chat', useThread('chat')));
    await waitFor(() => expect(result.current.firstUnread).toBeDefined());
    return { ...result.current, pages: server.requestsTo(endpoints.listMessages).length };
  }

  test('older pages are fetched until the first is found', async () => {
    expect(await findFirstUnread(160)).toEqual({ firstUnread: { id: 'm441', above: 0 }, isSeeking: false, pages: 3 });
  });

  test('the search has a bound, and counts what lies beyond it', async () => {
    expect(await findFirstUnread(590)).toEqual({ firstUnread: { id: 'm151', above: 140 }, isSeeking: false, pages: 5 });
  });

  test('a page that fails ends the search', async () => {
    const found = await findFirstUnread(70, (server) => {
      const list = server.on(endpoints.listMessages, (request) =>
        request.query.cursor ? Promise.reject(refusal(503, 'unavailable')) : list(request),
      );
    });
    expect(found).toEqual({ firstUnread: { id: 'm551', above: 20 }, isSeeking: false, pages: 2 });
  });
});

test('the header assigns, closes, reopens and leads to the contact', async () => {
  const server = await showConversation({ records: { me: aUser({ role: 'admin' }), teammates: [BEN] } });
  await press('Assign');
  await press('Ben Okafor', 'radio');
  await press('Assign, now with Ben Okafor');
  await press('Unassign');
  await press('Close');
  await press('Reopen');
  await waitFor(() =>
    expect(server.requestsTo(endpoints.updateConversation).map(({ body }) => body)).toEqual([
      { assigneeId: 'ben' },
      { assigneeId: null },
      { status: 'closed' },
      { status: 'open' },
    ]),
  );
  await press('José García, open contact');
  expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'Contact', params: { contactId: 'contact' } });
});

test('a refused Close is taken back, with the reason', async () => {
  const server = await showConversation();
  server.on(endpoints.updateConversation, () => Promise.reject(refusal(503, 'unavailable', 'Try again shortly')));
  await press('Close');
  await screen.findByText('Try again shortly');
  expect(screen.getByRole('button', { name: 'Close' })).toBeOnTheScreen();
});

test('an agent sees the pause and a channel error, and cannot resume', async () => {
  await showConversation({
    conversation: { automationPausedUntil: new Date(Date.now() + 3_600_000).toISOString() },
    records: { channels: [aChannel({ status: 'error' })] },
  });
  expect(screen.getByText(/^Paused until \d\d:\d\d$/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Resume now/ })).toBeNull();
  expect(screen.getByText('Telegram has a connection error. Replies may not arrive.')).toBeOnTheScreen();
});

test('a conversation that leaves sight takes its messages with it, and leaves the draft to copy', async () => {
  const server = await showConversation();
  await screen.findByText('Hola');
  type('Half a reply');
  await act(async () => server.emit({ type: 'conversation.removed', conversationId: 'chat' }));
  await expectGone('Hola');
  await press('Copy draft');
  await screen.findByText('Copied');
  expect(Clipboard.setStringAsync).toHaveBeenLastCalledWith('Half a reply');
});
