import { expect, test } from 'vitest';
import { UNSENT_TEXT } from '../../inbox/receiving';
import { startMeta } from '../meta/testing/startMeta';
import { whatsappMessage } from '../meta/testing/webhooks';
import { plainPng } from '../testing/pictures';
import { allMessages, allTexts, waitForMessage } from '../testing/threads';

const edit = (mid: string, text: string, num_edit: number) => ({ message_edit: { mid, text, num_edit } });

test('an edit replaces the text and its translations, and an older edit does not undo it', async () => {
  const { server, admin, open, deliver } = await startMeta('messenger');
  await open();
  await server.services.database.write(admin.user.workspaceId, ({ db }) =>
    db.updateTable('messages').set({ translations: '{"es":"Hola"}' }).execute(),
  );
  await deliver(edit('hello', 'Third', 2), edit('hello', 'Second', 1));

  expect(await allMessages(admin)).toEqual([
    expect.objectContaining({ text: 'Third', edited: true, translations: {} }),
  ]);
  expect(await admin.inbox()).toMatchObject([{ lastPreview: 'Third', unreadCount: 1 }]);
});

test('an edit or an unsend that comes before its message waits for it, through a restart', async () => {
  const { server, admin, deliver } = await startMeta('instagram');
  await deliver(edit('a', 'Edited', 1), { message: { mid: 'b', is_deleted: true } });
  expect(await admin.inbox()).toEqual([]);
  await server.restart();
  await deliver({ message: { mid: 'a', text: 'Original' } }, { message: { mid: 'b', text: 'Secret' } });

  expect(await allTexts(admin)).toEqual(['Edited', UNSENT_TEXT]);
});

test('an unsend erases every file of the message', async () => {
  const { admin, graph, deliver } = await startMeta('instagram');
  graph.files
    .set('a', { file: await plainPng(), mime: 'image/png' })
    .set('b', { file: await plainPng(9), mime: 'image/png' });
  const attachments = ['a', 'b'].map((id) => ({ type: 'image', payload: { url: `${graph.url}/files/${id}` } }));
  await deliver({ message: { mid: 'album', attachments } });
  const { attachmentUrl } = await waitForMessage(admin, ({ attachment }) => attachment?.width === 9);
  await deliver({ message: { mid: 'album', is_deleted: true } }, { message: { mid: 'album', attachments } });

  const erased = { unsent: true, attachment: null };
  expect(await allMessages(admin)).toMatchObject([erased, erased]);
  expect((await fetch(attachmentUrl!)).status).toBe(404);
});

test("a reaction shows on the agent's message, and can be taken off", async () => {
  const { admin, open, deliver } = await startMeta('messenger');
  await admin.waitForStatus(await admin.send(await open(), 'Shipped'), 'sent');

  await deliver({ reaction: { mid: 'sent.0', action: 'react', emoji: '🎉' } });
  expect(await allMessages(admin)).toMatchObject([{ reaction: null }, { reaction: '🎉' }]);
  await deliver({ reaction: { mid: 'sent.0', action: 'unreact', emoji: '🎉' } });
  expect(await allMessages(admin)).toMatchObject([{ reaction: null }, { reaction: null }]);
});

test('a message that WhatsApp could not pass on at first is filled in when it comes again, readable', async () => {
  const { admin, graph, deliver } = await startMeta('whatsapp');
  graph.files.set('photo', { file: await plainPng(), mime: 'image/png' });
  const unavailable = whatsappMessage({ type: 'unsupported', errors: [{ code: 131060 }] }, { id: 'lead' });
  const readable = whatsappMessage({ type: 'image', image: { id: 'photo', caption: 'This one?' } }, { id: 'lead' });
  await deliver(unavailable, readable, unavailable, readable);

  await waitForMessage(admin, ({ attachmentUrl }) => attachmentUrl);
  expect(await allTexts(admin)).toEqual(['This one?']);
  expect(await admin.inbox()).toMatchObject([{ unreadCount: 1, lastPreview: expect.stringContaining('This one?') }]);
});
