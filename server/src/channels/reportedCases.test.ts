import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { Message } from '@live-chat-crm/contract';
import { expect, test } from 'vitest';
import type { ApiClient } from '../testing/apiClient';
import { allMessages, waitForMessage } from './testing/threads';
import { startWebhookTarget } from './testing/webhookTarget';

// Webhook bodies for faults that people have reported in other inboxes. The people and numbers are invented, and the
// expected values are model-labelled.
const FOLDER = path.join(import.meta.dirname, 'testing/cases');

const FURTHER_CHECKS: Record<string, (admin: ApiClient, messages: Message[]) => unknown> = {
  'ig-unsend.json': (_admin, messages) => expect(JSON.stringify(messages)).not.toContain('Wrong chat'),
  'wa-unsupported-first.json': (_admin, [message]) => expect(message!.text).toContain('send it again'),
  'fb-dead-attachment.json': (admin) => waitForMessage(admin, ({ attachment }) => attachment?.state === 'failed'),
  'wa-batch.json': async (admin) =>
    expect((await admin.inbox()).map(({ contactName, lastPreview }) => [contactName, lastPreview])).toEqual([
      ['Bram Okonjo', 'And about walnut'],
      ['Suvi Marlow', 'Suvi asks about pine'],
    ]),
};

test.each(readdirSync(FOLDER))('%s', async (name) => {
  const source = readFileSync(path.join(FOLDER, name), 'utf8');
  const { channel, expect: expected } = JSON.parse(source);
  const { server, standInUrl, post } = await startWebhookTarget(channel);
  // The files' links go to the stand-in, which has no such files, so that no outside name is looked up.
  const { posts } = JSON.parse(source.replace(/https?:\/\/[^/"]+/g, `${standInUrl}/files`));
  for (const body of posts) await post(body);

  const messages = await allMessages(server.admin);
  expect(await server.services.database.read.selectFrom('contacts').select('id').execute()).toHaveLength(
    expected.contacts,
  );
  expect(messages.filter(({ direction }) => direction === 'in')).toHaveLength(expected.inbound);
  for (const text of expected.contains)
    expect(messages.map((message) => message.text)).toContainEqual(expect.stringContaining(text));
  await FURTHER_CHECKS[name]?.(server.admin, messages);
});
