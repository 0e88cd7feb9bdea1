import { endpoints, WINDOW_CLOSED_NOTICE } from '@live-chat-crm/contract';
import { randomUUID } from 'node:crypto';
import { RequestError } from '../api';
import { refusal } from '../testing/fakeServer';
import { aConversation } from '../testing/records';
import { SyncRig } from '../testing/syncRig';

const PHOTO = { uri: 'file:///photo.jpg', mimeType: 'image/jpeg', width: 40, height: 30 };
const twoChats = () => ({ conversations: [aConversation(), aConversation({ id: 'other' })] });
const received = (rig: SyncRig) => rig.server.messages.map(({ text }) => text);
const storedKeys = (rig: SyncRig) => [...rig.storage.values.keys()].filter((key) => !key.endsWith('|cache'));

/** Makes the server answer `error` to one text, until the returned function is called. */
function refuse(rig: SyncRig, text: string, error: Error) {
  const accept = rig.server.on(endpoints.sendMessage, (request) =>
    request.body.text === text ? Promise.reject(error) : accept(request),
  );
  return () => rig.server.on(endpoints.sendMessage, accept);
}

test('texts, images and notes queued offline survive a kill and go out in order, once', async () => {
  const rig = await SyncRig.start();
  await rig.setOnline(false);
  await Promise.all([
    rig.client.outbox.add('chat', { text: 'one', image: PHOTO }),
    rig.client.outbox.add('chat', { text: 'two', kind: 'note' }),
    rig.client.outbox.add('chat', { text: 'three' }),
  ]);

  await rig.relaunch();
  expect(rig.state.outbox).toMatchObject([{ text: 'one', imageUri: PHOTO.uri }, { text: 'two' }, { text: 'three' }]);

  await rig.setOnline(true);
  expect(received(rig)).toEqual(['one', 'two', 'three']);
  expect(rig.server.messages[1]?.note).toEqual({ kind: 'private' });
  expect(rig.server.requestsTo(endpoints.sendMessage)[0]?.body.attachmentId).toBe('attachment');
  expect([rig.state.outbox, storedKeys(rig), [...rig.images.kept]]).toEqual([[], [], []]);
});

test('a message whose reply was lost is posted again with the same id and no second upload', async () => {
  const rig = await SyncRig.start();
  rig.server.frozen = true;
  const accept = rig.server.on(endpoints.sendMessage, async (request) => {
    rig.server.on(endpoints.sendMessage, accept);
    await accept(request);
    throw new RequestError(0);
  });
  await rig.client.outbox.add('chat', { text: 'Thanks', image: PHOTO });
  await rig.clock.advance(1000);

  expect(rig.server.requestsTo(endpoints.sendMessage)).toHaveLength(2);
  expect(rig.server.requestsTo(endpoints.uploadImage)).toHaveLength(1);
  expect(received(rig)).toEqual(['Thanks']);
  expect(rig.state.outbox).toEqual([]);
});

test.each([
  [refusal(409, 'window_closed', WINDOW_CLOSED_NOTICE), WINDOW_CLOSED_NOTICE],
  [refusal(404, 'not_found'), 'This conversation is now assigned to a teammate'],
])('a refused message keeps its text, says why, blocks no other and can be retried (%s)', async (error, failure) => {
  const rig = await SyncRig.start();
  const relent = refuse(rig, 'first', error);
  await rig.client.outbox.add('chat', { text: 'first' });
  await rig.client.outbox.add('chat', { text: 'second' });
  await rig.clock.advance();
  await rig.relaunch();
  expect(received(rig)).toEqual(['second']);
  expect(rig.state.outbox).toMatchObject([{ text: 'first', contactName: 'José García', failure }]);

  relent();
  rig.client.outbox.retry(rig.state.outbox[0]!.id);
  await rig.clock.advance();
  expect(received(rig)).toEqual(['second', 'first']);
});

test('a passing failure holds back its own conversation and no other', async () => {
  const rig = await SyncRig.start(twoChats());
  const relent = refuse(rig, 'first', refusal(503, 'unavailable'));
  await rig.client.outbox.add('chat', { text: 'first' });
  await rig.client.outbox.add('chat', { text: 'second' });
  await rig.client.outbox.add('other', { text: 'elsewhere' });
  await rig.clock.advance(600_000);
  expect(received(rig)).toEqual(['elsewhere']);

  relent();
  await rig.clock.advance(30_000);
  expect(received(rig)).toEqual(['elsewhere', 'first', 'second']);
});

test('a long outage does not use up the tries that a server fault is allowed', async () => {
  const rig = await SyncRig.start();
  const relent = refuse(rig, 'Thanks', refusal(503, 'unavailable'));
  await rig.client.outbox.add('chat', { text: 'Thanks' });
  await rig.clock.advance(600_000);
  refuse(rig, 'Thanks', refusal(500, 'internal'));
  await rig.clock.advance(30_000);

  relent();
  await rig.clock.advance(30_000);
  expect(received(rig)).toEqual(['Thanks']);
});

test('a message that keeps breaking the server is set aside', async () => {
  const rig = await SyncRig.start();
  refuse(rig, 'poison', refusal(500, 'internal', 'Something broke'));
  await rig.client.outbox.add('chat', { text: 'poison' });
  await rig.client.outbox.add('chat', { text: 'next' });
  await rig.clock.advance(60_000);
  expect(received(rig)).toEqual(['next']);
  expect(rig.state.outbox).toMatchObject([{ failure: 'Something broke' }]);
});

test('a message whose image has gone fails with its text kept, and only then can be discarded', async () => {
  const rig = await SyncRig.start();
  await rig.setOnline(false);
  await rig.client.outbox.add('chat', { text: 'See this', image: PHOTO });
  const { id } = rig.state.outbox[0]!;
  rig.client.outbox.discard(id);
  rig.images.kept.clear();
  await rig.setOnline(true);
  expect(rig.state.outbox).toMatchObject([{ text: 'See this', failure: 'The image is no longer on this device' }]);

  rig.client.outbox.discard(id);
  await rig.clock.advance();
  expect([rig.state.outbox, storedKeys(rig)]).toEqual([[], []]);
});

test('on a full device the cache gives way to a message', async () => {
  const rig = await SyncRig.start();
  await rig.setOnline(false);
  await rig.clock.advance(5000);
  rig.storage.capacity = rig.storage.used;
  await rig.client.outbox.add('chat', { text: 'Keep me' });
  await rig.clock.advance(1000);
  await rig.relaunch();
  expect(rig.state.outbox).toMatchObject([{ text: 'Keep me' }]);
});

test('a message that cannot be stored is refused and never shown', async () => {
  const rig = await SyncRig.start();
  rig.storage.capacity = 0;
  await expect(rig.client.outbox.add('chat', { text: 'Hi', image: PHOTO })).rejects.toThrow('Disk full');
  expect([rig.state.outbox, received(rig), [...rig.images.kept]]).toEqual([[], [], []]);
});

test('an entry in the version 1 format is sent, and one that cannot be read is left alone', async () => {
  const rig = await SyncRig.start();
  const key = 'account|https://crm.test|ana|outbox|';
  rig.storage.values.set(`${key}later`, '{"version":99}');
  rig.storage.values.set(
    `${key}m1`,
    '{"version":1,"id":"m1","conversationId":"chat","contactName":"José","kind":"message","text":"Hi","image":null,"attachmentId":null,"queuedAt":1,"failure":null}',
  );
  await rig.relaunch();
  expect(received(rig)).toEqual(['Hi']);
  expect(storedKeys(rig)).toEqual([`${key}later`]);
});

test('a message that another tab queued and never sent is sent from here, with no change of network or focus', async () => {
  const rig = await SyncRig.start();
  const entry = {
    version: 1,
    id: randomUUID(),
    conversationId: 'chat',
    contactName: '',
    kind: 'message',
    text: 'Thanks',
  };
  const stored = { ...entry, image: null, attachmentId: null, queuedAt: 1, failure: null };
  rig.storage.values.set(`account|https://crm.test|ana|outbox|${entry.id}`, JSON.stringify(stored));
  rig.client.outbox.follow(`outbox|${entry.id}`);
  await rig.clock.advance(1000);
  expect(received(rig)).toEqual([]);
  await rig.clock.advance(20_000);
  expect(received(rig)).toEqual(['Thanks']);
  expect(storedKeys(rig)).toEqual([]);
});

describe("a draft's image", () => {
  const send = (rig: SyncRig) =>
    rig.client.draftImages.handOver('chat', (image) => rig.client.outbox.add('chat', { text: '', image }));

  async function restartedWithPhoto() {
    const rig = await SyncRig.start();
    rig.client.draftImages.set('chat', { ...PHOTO, uri: 'file:///replaced.jpg' });
    rig.client.draftImages.set('chat', PHOTO);
    await rig.clock.advance();
    await rig.relaunch();
    expect(rig.state.draftImages).toMatchObject({ chat: PHOTO });
    return rig;
  }

  test.each<[string, (rig: SyncRig) => unknown]>([
    ['removed', (rig) => rig.client.draftImages.set('chat', undefined)],
    ['sent', send],
    ['signed out of', (rig) => rig.client.wipe()],
    [
      'replaced at the moment of a sign-out',
      (rig) => Promise.all([rig.client.draftImages.set('chat', PHOTO), rig.client.wipe()]),
    ],
  ])('survives a kill, and leaves nothing behind once %s', async (_how, finish) => {
    const rig = await restartedWithPhoto();
    await finish(rig);
    await rig.clock.advance();
    expect([...storedKeys(rig), ...rig.images.kept.keys()]).toEqual([]);
  });

  test('keeps its file until the outbox has a copy, and comes back if there is no room for one', async () => {
    const rig = await restartedWithPhoto();
    let fail = (_error: Error) => {};
    rig.images.keep = () => new Promise((_resolve, reject) => (fail = reject));
    const sending = send(rig);
    expect(rig.state.draftImages).toEqual({});
    await rig.clock.advance();
    fail(new Error('Disk full'));
    await expect(sending).rejects.toThrow('Disk full');
    expect(rig.state.draftImages).toMatchObject({ chat: PHOTO });
    await rig.relaunch();
    expect(rig.state.draftImages).toMatchObject({ chat: PHOTO });
  });

  test('whose file is gone does not stop a start', async () => {
    const rig = await restartedWithPhoto();
    rig.images.kept.clear();
    await rig.relaunch();
    expect(rig.state.draftImages).toEqual({});
  });
});
