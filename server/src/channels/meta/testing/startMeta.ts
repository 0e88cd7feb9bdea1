import { createHmac } from 'node:crypto';
import { endpoints } from '@live-chat-crm/contract';
import { expect } from 'vitest';
import { startTestServer } from '../../../testing/startTestServer';
import type { TestServerOptions } from '../../../testing/testServer';
import { waitForMessage } from '../../testing/threads';
import { ACCESS_TOKEN, ACCOUNT_IDS, APP_SECRET, GraphStandIn, type MetaType } from './graphStandIn';
import { messagingBody, whatsappBody, whatsappMessage } from './webhooks';

export const VERIFY_TOKEN = 'verify-token-of-acme';

export function signature(body: string, secret = APP_SECRET) {
  return `sha256=${createHmac('sha256', secret).update(body).digest('hex')}`;
}

/** A server with one channel to a stand-in for Meta. */
export async function startMeta(type: MetaType, settings: object = {}, options: TestServerOptions = {}) {
  const graph = await new GraphStandIn(type).listen();
  const apiUrl = { [type === 'instagram' ? 'INSTAGRAM_API_URL' : 'META_API_URL']: graph.url };
  const server = await startTestServer({ ...options, env: { ...apiUrl, ...options.env } });
  const { admin } = server;

  const usual = {
    accountId: ACCOUNT_IDS[type],
    accessToken: ACCESS_TOKEN,
    appSecret: APP_SECRET,
    verifyToken: VERIFY_TOKEN,
  };
  const connect = (changes: object, owner = admin) =>
    owner.call(endpoints.createChannel, {
      body: { type, label: 'Shop', transport: 'meta', settings: { ...usual, ...changes } },
    });
  const channel = await connect(settings);

  /** Returns the status. */
  async function postRaw(body: string, signed: string | null = signature(body)) {
    const headers = { 'content-type': 'application/json', ...(signed && { 'x-hub-signature-256': signed }) };
    const response = await fetch(`${server.url}/webhooks/meta`, { method: 'POST', headers, body });
    await response.arrayBuffer();
    return response.status;
  }
  const post = async (body: unknown) => expect(await postRaw(JSON.stringify(body))).toBe(200);

  /** Posts WhatsApp messages, or Messenger or Instagram events. */
  const deliver = (...items: object[]) =>
    post(type === 'whatsapp' ? whatsappBody({ messages: items }) : messagingBody(type, items));

  /** The usual customer writes "Hello", under the id "hello"; returns their conversation's id. */
  async function open() {
    await deliver(
      type === 'whatsapp' ? whatsappMessage('Hello', { id: 'hello' }) : { message: { mid: 'hello', text: 'Hello' } },
    );
    return (await waitForMessage(admin, 'Hello')).conversationId;
  }

  return { server, admin, graph, channel, connect, postRaw, post, deliver, open };
}
