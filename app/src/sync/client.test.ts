import { endpoints, type Endpoint } from '@live-chat-crm/contract';
import { refusal } from '../testing/fakeServer';
import { aContact, aConversation, aMessage, aTag } from '../testing/records';
import { SyncRig } from '../testing/syncRig';
import { asShown, loadOlder, openContact, openThread } from '.';
import { CACHE_LIMITS } from './cache';

const texts = (rig: SyncRig) => rig.state.threads.chat?.messages.map(({ text }) => text);
const shown = (rig: SyncRig) => asShown(rig.state.conversations.chat!, rig.state);
const numbered = (count: number, fields = {}) =>
  Array.from({ length: count }, (_, n) => aMessage({ id: `m${n}`, text: `${n}`, position: n, ...fields }));

/** Lets `event` happen after the server has read its next reply, and before that reply arrives. */
function overtake(rig: SyncRig, endpoint: Endpoint, event: () => void) {
  const answer = rig.server.on(endpoint, async (request) => {
    rig.server.on(endpoint, answer);
    const reply = structuredClone(await answer(request));
    event();
    return reply;
  });
}

describe('a reply that events overtook', () => {
  test('does not lose a new message, or bring back a withdrawn one', async () => {
    const rig = await SyncRig.start({ messages: numbered(2) });
    overtake(rig, endpoints.listMessages, () => {
      rig.server.write({ text: 'new' });
      rig.server.emit({ type: 'message.removed', conversationId: 'chat', messageId: 'm1' });
    });
    await openThread(rig.client.replica, 'chat');
    expect(texts(rig)).toEqual(['0', 'new']);
  });

  test.each([{ type: 'conversation.removed', conversationId: 'chat' }, { type: 'reset' }] as const)(
    'does not bring back a conversation after $type',
    async (event) => {
      const rig = await SyncRig.start({ messages: numbered(2) });
      overtake(rig, endpoints.listMessages, () => rig.server.emit(event));
      await openThread(rig.client.replica, 'chat');
      expect([rig.state.conversations, rig.state.threads]).toEqual([{}, {}]);
    },
  );
});

test('a deleted tag leaves the conversations that had it', async () => {
  const rig = await SyncRig.start({ tags: [aTag()], conversations: [aConversation({ tagIds: ['tag'] })] });
  rig.server.emit({ type: 'tag.removed', tagId: 'tag' });
  expect([rig.state.tags, shown(rig).tagIds]).toEqual([[], []]);
});

test('a change shows at once, and is taken back when it is refused', async () => {
  const rig = await SyncRig.start();
  rig.server.on(endpoints.updateConversation, () => Promise.reject(refusal(403, 'forbidden')));
  const closing = rig.client.inbox.change('chat', { status: 'closed' });
  expect(shown(rig).status).toBe('closed');
  await expect(closing).rejects.toMatchObject({ status: 403 });
  expect(shown(rig).status).toBe('open');
});

test('a burst of events costs one recount', async () => {
  const rig = await SyncRig.start();
  const before = rig.server.requestsTo(endpoints.countConversations).length;
  for (const assigneeId of ['ana', null, 'ana']) rig.server.change('chat', { assigneeId });
  await rig.clock.advance(5000);
  expect(rig.server.requestsTo(endpoints.countConversations)).toHaveLength(before + 1);
  expect(rig.state.counts).toMatchObject({ mine: 1, unassigned: 0 });
});

describe('unread', () => {
  const unread = (fields = {}) => ({ conversations: [aConversation({ unreadCount: 2, ...fields })] });
  const onServer = (rig: SyncRig) => rig.server.conversations[0]?.unreadCount;

  test('clears on opening and as messages arrive on screen, but not in the background', async () => {
    const rig = await SyncRig.start(unread());
    rig.client.setOnScreen('chat');
    expect(shown(rig).unreadCount).toBe(0);
    await rig.clock.advance();
    rig.server.write({});
    await rig.clock.advance();
    expect(onServer(rig)).toBe(0);

    rig.foreground.set(false);
    rig.server.write({});
    await rig.clock.advance();
    expect([shown(rig).unreadCount, onServer(rig)]).toEqual([1, 1]);
    rig.foreground.set(true);
    await rig.clock.advance();
    expect(onServer(rig)).toBe(0);
  });

  test("stays when the conversation is a teammate's", async () => {
    const rig = await SyncRig.start(unread({ assigneeId: 'ben' }));
    rig.client.setOnScreen('chat');
    await rig.clock.advance();
    expect([shown(rig).unreadCount, onServer(rig)]).toEqual([2, 2]);
  });

  test('read offline reaches the server later', async () => {
    const rig = await SyncRig.start(unread());
    await rig.setOnline(false);
    rig.client.setOnScreen('chat');
    await rig.clock.advance();
    rig.client.setOnScreen(null);
    expect([shown(rig).unreadCount, onServer(rig)]).toEqual([0, 2]);
    await rig.setOnline(true);
    expect(onServer(rig)).toBe(0);
  });

  test('read offline does not clear what came after the look', async () => {
    const rig = await SyncRig.start(unread());
    await rig.setOnline(false);
    rig.client.setOnScreen('chat');
    await rig.clock.advance();
    rig.client.setOnScreen(null);
    rig.server.reachable = true;
    const conversation = rig.server.change('chat', { unreadCount: 3 });
    await rig.clock.advance(5000);

    rig.network.set(true);
    await Promise.resolve();
    rig.server.emit({ type: 'conversation.updated', conversation });
    await rig.clock.advance();
    expect([shown(rig).unreadCount, onServer(rig)]).toEqual([3, 3]);
  });
});

describe('the cache', () => {
  test('gives an offline start the inbox, opened threads and contacts, and drafts', async () => {
    const rig = await SyncRig.start({ messages: numbered(2) });
    rig.server.on(endpoints.getContact, () => aContact());
    rig.server.on(endpoints.listContactConversations, () => ({ items: [], nextCursor: null }));
    rig.server.on(endpoints.listSubscriptions, () => ({ items: [], nextCursor: null }));
    await openThread(rig.client.replica, 'chat');
    await openContact(rig.client.replica, 'contact');
    rig.client.drafts.set('chat', 'Half a thought');
    await rig.setOnline(false);
    await rig.clock.advance(5000);
    await rig.relaunch();

    expect(texts(rig)).toEqual(['0', '1']);
    expect(rig.state).toMatchObject({
      connection: 'offline',
      workspace: { name: 'Acme' },
      conversations: { chat: { lastPreview: 'Hola' } },
      contacts: { contact: { name: 'José García' } },
      subscriptions: { contact: [] },
      drafts: { chat: 'Half a thought' },
    });
  });

  test('keeps the end of a long thread, which then pages back with no gap', async () => {
    const rig = await SyncRig.start({ messages: numbered(260) });
    await openThread(rig.client.replica, 'chat');
    await loadOlder(rig.client.replica, 'chat');
    await rig.clock.advance(5000);
    await rig.relaunch();
    expect(texts(rig)).toHaveLength(CACHE_LIMITS.messagesPerThread);

    while (rig.state.threads.chat?.hasOlder) await loadOlder(rig.client.replica, 'chat');
    expect(texts(rig)).toEqual(numbered(260).map(({ text }) => text));
  });

  test('stays within its bytes however long the messages are, and keeps the last thread opened', async () => {
    const conversations = Array.from({ length: 8 }, (_, n) => aConversation({ id: `c${n}` }));
    const messages = conversations.flatMap(({ id }) => numbered(50, { conversationId: id, text: '語'.repeat(2000) }));
    const rig = await SyncRig.start({ conversations, messages });
    for (const { id } of conversations) await openThread(rig.client.replica, id);
    await rig.clock.advance(5000);
    expect(Buffer.byteLength([...rig.storage.values.values()].join(''))).toBeLessThan(CACHE_LIMITS.bytes);
    await rig.relaunch();
    expect(rig.state.threads.c7?.messages).toHaveLength(50);
  });

  test('counts as empty when it is damaged', async () => {
    const rig = await SyncRig.start();
    await rig.setOnline(false);
    rig.storage.values.set('account|https://crm.test|ana|cache', '{"seq":7,"conversations":[');
    await rig.relaunch();
    expect(rig.state).toMatchObject({ seq: null, me: { id: 'ana' } });
  });
});
