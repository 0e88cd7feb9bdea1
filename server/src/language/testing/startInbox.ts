import { endpoints, type Message } from '@live-chat-crm/contract';
import { onTestFinished } from 'vitest';
import { startTestServer } from '../../testing/startTestServer';
import { type LlmScript, startLlmStandIn } from './llmStandIn';

/** A server with an admin who is away, so that nothing is translated ahead, and customers to write to it. */
export async function startInbox(env: Record<string, string> = {}) {
  const server = await startTestServer({ env });
  const { admin } = server;
  await admin.call(endpoints.updateMe, { body: { availability: 'away' } });
  const gateway = await server.addGateway();
  return {
    server,
    admin,
    async receive(text: string, from = 'Ana') {
      return (await admin.thread((await gateway.open(from, text)).id)).at(-1)!;
    },
    translate: ({ id }: Message, body: { targetLang?: string; sourceLang?: string } = {}, as = admin) =>
      as.attempt(endpoints.translate, { body: { messageId: id, ...body } }),
    stored: async ({ id, conversationId }: Message) =>
      (await admin.thread(conversationId)).find((message) => message.id === id)!,
  };
}

/** The same, translating and drafting through the stand-in. */
export async function startInboxWithLlm(script?: LlmScript, env: Record<string, string> = {}) {
  const llm = await startLlmStandIn(script);
  onTestFinished(() => llm.close());
  return { llm, ...(await startInbox({ LLM_URL: llm.url, TRANSLATOR: 'llm', ...env })) };
}
