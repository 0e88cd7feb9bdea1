import { randomUUID } from 'node:crypto';
import { endpoints, type Channel, type ChannelType } from '@live-chat-crm/contract';
import { ApiClient } from './apiClient';
import { eventually } from './eventually';
import { replyJson, startStandIn, type StandIn } from './standIn';

const SECRET = 'gateway-secret';

export interface Delivery {
  id: string;
  to: string;
  text: string;
  attachmentUrl?: string;
}

type Answer = { status: number; reason?: string };

/** The far end of a gateway channel: it plays customers, and takes or rejects what the server sends them. */
export class GatewayStandIn {
  channel!: Channel;
  /** Every POST, repeats and rejected ones included. */
  readonly attempts: Delivery[] = [];
  /** What the customers got. Like a real gateway, it drops a repeated id. */
  readonly delivered: Delivery[] = [];
  /** Replace it to reject, or to stall until a promise resolves. */
  answer: (delivery: Delivery) => Answer | Promise<Answer> = () => ({ status: 200 });
  private listener!: StandIn;

  private constructor(
    private readonly server: { url: string },
    private readonly admin: ApiClient,
  ) {}

  static async connect(server: { url: string }, admin: ApiClient, type: ChannelType) {
    const gateway = new GatewayStandIn(server, admin);
    gateway.listener = await startStandIn(async (request, body, response) => {
      const delivery: Delivery = JSON.parse(body.toString());
      gateway.attempts.push(delivery);
      const { status, reason } =
        request.headers.authorization === `Bearer ${SECRET}`
          ? await gateway.answer(delivery)
          : { status: 401, reason: 'Wrong secret' };
      if (status < 300 && !gateway.delivered.some(({ id }) => id === delivery.id)) gateway.delivered.push(delivery);
      replyJson(response, status, { reason });
    });
    const settings = { secret: SECRET, deliverUrl: gateway.listener.url };
    gateway.channel = await admin.call(endpoints.createChannel, {
      body: { type, label: `Test ${type}`, transport: 'gateway', settings },
    });
    return gateway;
  }

  post(body: unknown, secret = SECRET) {
    return new ApiClient(this.server, secret).request('POST', `/webhooks/gateway/${this.channel.id}`, body);
  }

  /** A customer writes. `from` is their id, and their name too unless an object gives one. */
  async write(
    from: string | { id: string; name?: string; phone?: string },
    text: string,
    extra: { id?: string; sentAt?: string } = {},
  ) {
    const reply = await this.post({
      id: randomUUID(),
      from: typeof from === 'string' ? { id: from, name: from } : from,
      text,
      ...extra,
    });
    if (reply.status !== 200) throw new Error(`The webhook answered ${reply.status} ${JSON.stringify(reply.body)}`);
  }

  /** A customer writes; returns their conversation. */
  async open(...args: Parameters<GatewayStandIn['write']>) {
    await this.write(...args);
    return (await this.admin.inbox({ channels: this.channel.type })).find(
      ({ channelId }) => channelId === this.channel.id,
    )!;
  }

  /** Waits until the customers have got this many messages, and returns their texts. */
  async waitForTexts(count: number) {
    await eventually(() => this.delivered.length >= count);
    return this.delivered.map(({ text }) => text);
  }

  close() {
    return this.listener.close();
  }
}
