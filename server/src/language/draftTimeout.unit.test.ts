import { endpoints } from '@live-chat-crm/contract';
import { expect, test } from 'vitest';
import { eventually } from '../testing/eventually';
import { startInboxWithLlm } from './testing/startInbox';

// It waits out the real 15 seconds, so it has a file of its own, which runs on one database only.
test('Acceptance check 6: a stalled AI draft ends in an error, and holds up no translation', async () => {
  const { llm, admin, receive, translate } = await startInboxWithLlm({ stall: true });
  const message = await receive('¿Tienen la chaqueta azul en talla mediana?');
  const draft = admin.attempt(endpoints.draftReply, { body: { contactName: 'Ana', messages: [message] } });
  await eventually(() => llm.requests[0]);

  llm.answerWith('Do you have the blue jacket in medium?');
  expect(await Promise.race([translate(message), draft])).toMatchObject({ status: 200 });
  expect(await draft).toMatchObject({ status: 503, body: { error: { message: "Couldn't draft a reply" } } });
});
