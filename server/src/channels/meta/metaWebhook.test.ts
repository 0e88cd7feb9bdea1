import { describe, expect, test } from 'vitest';
import { allTexts } from '../testing/threads';
import { ACCOUNT_IDS } from './testing/graphStandIn';
import { signature, startMeta, VERIFY_TOKEN } from './testing/startMeta';
import { messagingBody, whatsappBody, whatsappMessage } from './testing/webhooks';

const bodyWith = (text: string, accountId?: string) => whatsappBody({ messages: [whatsappMessage(text)] }, accountId);

test('the handshake gives the bare challenge, as plain text, only for a known verify token', async () => {
  const { server } = await startMeta('whatsapp');
  const shake = (token: string, mode = 'subscribe') =>
    fetch(`${server.url}/webhooks/meta?hub.mode=${mode}&hub.verify_token=${token}&hub.challenge=<b>1158201444`);

  const answer = await shake(VERIFY_TOKEN);
  expect([answer.status, answer.headers.get('content-type'), await answer.text()]).toEqual([
    200,
    'text/plain',
    '<b>1158201444',
  ]);
  expect((await shake('another')).status).toBe(401);
  expect((await shake(VERIFY_TOKEN, 'unsubscribe')).status).toBe(401);
});

describe('signatures', () => {
  test('a wrong, missing or stale one gets 401 and stores nothing', async () => {
    const { admin, postRaw } = await startMeta('whatsapp');
    const body = JSON.stringify(bodyWith('Hello'));

    for (const signed of [null, 'sha256=', 'sha256=zz', signature(body, 'another secret'), signature(`${body} `)])
      expect(await postRaw(body, signed)).toBe(401);
    expect(await admin.inbox()).toEqual([]);
  });

  test('they are of the raw bytes, with their spaces and escapes', async () => {
    const { admin, postRaw } = await startMeta('whatsapp');
    const body = JSON.stringify(bodyWith('Olá/'), null, 3).replace('á/', '\\u00e1\\/');

    expect(await postRaw(body)).toBe(200);
    expect(await allTexts(admin)).toEqual(['Olá/']);
  });

  test('an entry goes only to the channels whose own secret signed it, whatever their workspace', async () => {
    const { server, admin, connect, postRaw } = await startMeta('whatsapp');
    const other = await server.addWorkspace();
    await connect({ accountId: '555', appSecret: 'secret of the other' }, other);
    const signedByOther = (body: object) =>
      postRaw(JSON.stringify(body), signature(JSON.stringify(body), 'secret of the other'));

    expect(await signedByOther(bodyWith('Not yours to write'))).toBe(401);
    const mixed = bodyWith('For the other', '555');
    mixed.entry.push(...bodyWith('Slipped in').entry);
    expect(await signedByOther(mixed)).toBe(200);

    // Entering someone's account id is not enough to read their messages.
    await connect({ appSecret: 'secret of the other' }, other);
    expect(await postRaw(JSON.stringify(bodyWith('For the first')))).toBe(200);

    expect(await allTexts(admin)).toEqual(['For the first']);
    expect(await allTexts(other)).toEqual(['For the other']);
  });
});

test('a signed body that is for no channel is acknowledged, and one that is not JSON is refused', async () => {
  const { admin, post, postRaw } = await startMeta('whatsapp');
  const forPage = messagingBody('messenger', [{ message: { mid: 'm1', text: 'Same id, another product' } }]);
  forPage.entry[0]!.id = ACCOUNT_IDS.whatsapp;

  await post(bodyWith('Unknown number', '999'));
  await post(forPage);
  await post({ object: 'user', entry: [{}] });
  expect(await postRaw('{"object":')).toBe(400);
  expect(await admin.inbox()).toEqual([]);
});

test('a large batch is stored in order, and a body over 3 MB is refused', async () => {
  const { admin, deliver, postRaw } = await startMeta('whatsapp');
  const texts = Array.from({ length: 100 }, (_, index) => `Line ${index}`);
  await deliver(...texts.map((text) => whatsappMessage(text, { padding: 'x'.repeat(29_000) })));
  expect(await allTexts(admin)).toEqual(texts);

  // The server may close the connection before the client has sent it all.
  expect([413, 'closed']).toContain(await postRaw(' '.repeat(3 * 1024 * 1024 + 1)).catch(() => 'closed'));
});
