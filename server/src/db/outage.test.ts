import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { startTelegram, telegramMessage } from '../channels/telegram/testing/startTelegram';
import { waitForMessage } from '../channels/testing/threads';
import { HOUR } from '../clock';
import { at, send, startFlowDesk, wait } from '../flows/testing/flowDesk';
import { runSql } from '../testing/postgres';
import type { TestServer } from '../testing/testServer';
import { INSTALLATION } from './engine';

/** PostgreSQL's disk is full for the first try at storing this text. */
function refuseOnce({ config }: TestServer, text: string) {
  return runSql(
    config.databaseUrl!,
    `create sequence tries;
    create function refuse() returns trigger language plpgsql as $$
      begin if nextval('tries') = 1 then raise disk_full; end if; return new; end $$;
    create trigger refuse before insert on messages for each row when (new.text = '${text}') execute function refuse()`,
  );
}

test('a write that the database refuses gets 503, and reading goes on', async () => {
  const { server, admin, conversation } = await startFlowDesk();
  if (server.config.databaseUrl) await refuseOnce(server, 'Sure');
  else await server.services.database.write(INSTALLATION, ({ db }) => sql`pragma query_only = on`.execute(db));

  await expect(admin.send(conversation.id, 'Sure')).rejects.toThrow(/503.*"unavailable"/);
  expect((await admin.thread(conversation.id)).map(({ text }) => text)).toEqual(['Hello']);
});

describe.runIf(process.env.TEST_POSTGRES_URL)('a refusal that passes', () => {
  test("keeps the order of a provider's batch, though it takes several commits", async () => {
    const { server, admin, telegram, open } = await startTelegram();
    const conversationId = await open();
    const texts = Array.from({ length: 70 }, (_, number) => `Text ${number}`);
    await refuseOnce(server, 'Text 1');

    await Promise.all(texts.map((text, number) => telegram.push({ message: telegramMessage(number + 2, text) })));
    await waitForMessage(admin, 'Text 1');

    await expect.poll(async () => (await admin.thread(conversationId)).length).toBe(71);
    expect((await admin.thread(conversationId)).map(({ text }) => text)).toEqual(['Hello', ...texts]);
  });

  test('does not set a flow step aside as a faulty one', async () => {
    const { server, enrol, received } = await startFlowDesk();
    await enrol([wait(HOUR), send('On time')]);
    await refuseOnce(server, 'On time');

    expect(await received(at('11:00'))).toEqual(['On time']);
  });
});
