import { endpoints, type Conversation } from '@live-chat-crm/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, RefreshControl } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { navigationRef } from '../../navigation/navigationRef';
import { queueMessage, setDraft } from '../../store';
import { refusal, type FakeServer } from '../../testing/fakeServer';
import { aChannel, aConversation, aTag, aUser } from '../../testing/records';
import { renderScreens } from '../../testing/render';
import { setAirplaneMode, signInToFake } from '../../testing/signedIn';
import { InboxTab } from './InboxTab';

const ADMIN = aUser({ role: 'admin' });
const chat = (contactName: string, fields: Partial<Conversation> = {}) =>
  aConversation({ id: contactName, contactName, ...fields });
const row = (name: string) => screen.findByRole('button', { name: new RegExp(`^${name},`) });
const names = () => screen.queryAllByTestId('inbox-row').map(({ props }) => props.accessibilityLabel.split(',')[0]);
const expectRows = (...expected: string[]) => waitFor(() => expect(names().sort()).toEqual(expected));
const press = async (role: string, name: string | RegExp) => {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
};
const search = (text: string) => fireEvent.changeText(screen.getByLabelText('Search conversations'), text);
const swipe = (id: string, translationX: number) =>
  act(async () => fireGestureHandler(getByGestureTestId(`swipe-${id}`), [{ translationX }, { translationX }]));

async function showInbox(records: Partial<FakeServer>, prepare?: (server: FakeServer) => unknown) {
  const server = await signInToFake({ me: ADMIN, ...records });
  prepare?.(server);
  renderScreens({ Inbox: InboxTab, Conversation: () => null });
  return server;
}

test('a new workspace shows skeletons, then the empty state with a link to the Webchat page', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await showInbox({ channels: [aChannel({ links: [{ kind: 'tryPage', label: '', value: 'http://lan/try' }] })] });
  expect(screen.getByLabelText('Loading conversations')).toBeOnTheScreen();
  await screen.findByText('No conversations yet — messages from your connected channels will appear here');
  await press('button', 'Try your Webchat');
  expect(openURL).toHaveBeenCalledWith('https://crm.test/try');
});

test('a row tells all about its conversation, and opens it', async () => {
  const automationPausedUntil = new Date(Date.now() + 3_600_000).toISOString();
  await showInbox({
    tags: [aTag()],
    channels: [aChannel({ status: 'error' })],
    conversations: [chat('José', { unreadCount: 3, assigneeId: 'ana', tagIds: ['tag'], automationPausedUntil })],
  });
  const found = await row('José');
  expect(found).toHaveAccessibleName(
    /^José, Telegram, 3 unread, Hola, .+, assigned to Ana Silva, automation paused, channel error, tagged hot-lead$/,
  );
  for (const text of ['3', 'Paused', 'Channel error', 'hot-lead']) expect(screen.getByText(text)).toBeOnTheScreen();
  act(() => setDraft('José', 'Buenos días'));
  expect(found).toHaveAccessibleName(/Draft: Buenos días/);

  fireEvent.press(found);
  expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'Conversation', params: { conversationId: 'José' } });
});

test('an agent has Mine and Unassigned with live counts, and All once the workspace allows it', async () => {
  const server = await showInbox({ me: aUser(), conversations: [chat('Li', { assigneeId: 'ana' }), chat('Omar')] });
  await expectRows('Li');
  expect(screen.queryByRole('tab', { name: /^All/ })).toBeNull();
  await press('tab', 'Unassigned, 1');
  await expectRows('Omar');

  act(() => void server.change('Omar', { assigneeId: 'ana' }));
  await screen.findByText('All caught up');
  await screen.findByRole('tab', { name: 'Mine, 2' });
  act(() => server.emit({ type: 'workspace.updated', workspace: { ...server.workspace, agentsSeeAll: true } }));
  await screen.findByRole('tab', { name: 'All, 2' });
});

test('channel, Unread and Closed filters narrow the list', async () => {
  await showInbox({
    conversations: [
      chat('Li', { channelType: 'sms', unreadCount: 1 }),
      chat('Omar', { channelType: 'whatsapp' }),
      chat('Pia'),
      chat('Rui', { status: 'closed' }),
    ],
  });
  await press('button', /^Channel filter/);
  await press('checkbox', 'SMS');
  await press('checkbox', 'WhatsApp');
  await press('button', 'Done');
  await expectRows('Li', 'Omar');
  await press('checkbox', 'Unread');
  await expectRows('Li');
  await press('checkbox', 'Closed');
  await press('button', 'Clear filters');
  await press('checkbox', 'Closed');
  await expectRows('Rui');
});

test('offline, the banner shows and search finds a name, tag or number in the cache', async () => {
  const server = await showInbox({
    tags: [aTag()],
    conversations: [chat('José'), chat('Li', { tagIds: ['tag'] }), chat('Omar', { contactPhone: '+447700900123' })],
  });
  await row('José');
  await setAirplaneMode(server, true);
  expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
  for (const [typed, name] of Object.entries({ ' JOSE ': 'José', Hot: 'Li', '07700 900123': 'Omar' })) {
    search(typed);
    await expectRows(name);
  }
  search('zed');
  await screen.findByText('No conversation saved on this device matches “zed”.');
});

test('search asks the server, and covers closed conversations', async () => {
  await showInbox({ conversations: [chat('Li'), chat('José', { status: 'closed' })] });
  await expectRows('Li');
  search('jose');
  await expectRows('José');
});

test('a swipe closes with undo, and a short one does nothing', async () => {
  const server = await showInbox({ conversations: [chat('Li')] });
  await row('Li');
  await swipe('Li', -40);
  await swipe('Li', -150);
  await expectRows();
  await press('button', 'Undo');
  await expectRows('Li');
  const bodies = () => server.requestsTo(endpoints.updateConversation).map(({ body }) => body);
  await waitFor(() => expect(bodies()).toEqual([{ status: 'closed' }, { status: 'open' }]));
});

test('a screen reader can assign a row, and a failure is told and taken back', async () => {
  const server = await showInbox({ conversations: [chat('Li')] });
  const assign = async () =>
    fireEvent(await row('Li'), 'accessibilityAction', { nativeEvent: { actionName: 'Assign to me' } });
  await row('Li');
  await setAirplaneMode(server, true);
  await assign();
  await screen.findByText('No connection, try again');
  expect(await row('Li')).not.toHaveAccessibleName(/assigned/);

  await setAirplaneMode(server, false);
  await assign();
  await waitFor(() => expect(server.conversations[0]?.assigneeId).toBe('ana'));
});

test('a failed load can be tried again, and a pull refreshes', async () => {
  let answer: any;
  const server = await showInbox({ conversations: [chat('Li')] }, (server) => {
    answer = server.on(endpoints.listConversations, () => Promise.reject(refusal(500, 'internal', 'It broke')));
  });
  await screen.findByText('It broke');
  server.on(endpoints.listConversations, answer);
  await press('button', 'Try again');
  await expectRows('Li');

  server.conversations.push(chat('Omar'));
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await expectRows('Li', 'Omar');
});

test('a message refused after its conversation left sight can still be read and discarded', async () => {
  const server = await showInbox({ conversations: [chat('Li')] });
  await row('Li');
  server.conversations = [];
  await act(() => queueMessage('Li', { text: 'On its way' }));
  act(() => server.emit({ type: 'conversation.removed', conversationId: 'Li' }));

  await press('button', 'Review');
  for (const text of ['To Li', 'On its way', /assigned to a teammate/]) await screen.findByText(text);
  await press('button', 'Discard');
  await screen.findByText('Discard this message?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Discard' }).at(-1)!);
  await waitFor(() => expect(screen.queryAllByText("1 message wasn't sent").length).toBe(0));
});
