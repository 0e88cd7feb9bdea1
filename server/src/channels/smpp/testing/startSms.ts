import { endpoints } from '@live-chat-crm/contract';
import { onTestFinished } from 'vitest';
import type { ApiClient } from '../../../testing/apiClient';
import { startTestServer } from '../../../testing/startTestServer';
import type { TestServerOptions } from '../../../testing/testServer';
import { waitForMessage } from '../../testing/threads';
import { ACCOUNT, SmscStandIn } from './smscStandIn';

export function smppChannel(port: number, settings: object = {}) {
  const all = { host: '127.0.0.1', port, ...ACCOUNT, perSecond: 1000, ...settings };
  return { type: 'sms' as const, label: 'Sales line', transport: 'smpp', settings: all };
}

export function connectSmpp(admin: ApiClient, port: number, settings?: object) {
  return admin.call(endpoints.createChannel, { body: smppChannel(port, settings) });
}

export async function startSmsc(tls?: { key: Buffer; cert: Buffer }) {
  const smsc = await new SmscStandIn(tls).listen();
  onTestFinished(async () => void (await smsc.close()));
  return smsc;
}

/** A server with an SMS channel to a stand-in. */
export async function startSms(settings?: object, options?: TestServerOptions) {
  const smsc = await startSmsc();
  const server = await startTestServer(options);
  const { admin } = server;
  const channel = await connectSmpp(admin, smsc.port, settings);
  return {
    server,
    admin,
    smsc,
    channel,
    channelNow: async () => (await admin.call(endpoints.listChannels)).items.find(({ id }) => id === channel.id)!,
    /** Has the customer write, and returns their conversation's id. */
    async converse() {
      await smsc.deliver('Hello');
      return (await waitForMessage(admin, 'Hello')).conversationId;
    },
  };
}
