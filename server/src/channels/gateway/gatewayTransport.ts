import { CHANNEL_TYPES, LIMITS } from '@live-chat-crm/contract';
import { z } from 'zod';
import { DAY, SECOND } from '../../clock';
import { PrivateAddressError, readBody } from '../../http/network';
import { parseJson } from '../payloads';
import { faultOfStatus } from '../providerHttp';
import { secretSetting } from '../settingFields';
import { ProviderError, type Link, type OutboundPart, type Transport } from '../transport';
import type { Services } from '../../services';
import { serveGatewayWebhook } from './gatewayWebhook';

const REPLY_BYTES = 64 * 1024;

const settingsSchema = z.object({
  secret: secretSetting('Secret'),
  deliverUrl: z
    .url({ protocol: /^https?$/, error: 'Enter an address that starts with https://' })
    .max(2000)
    .refine(
      (url) => !URL.parse(url)?.username && !URL.parse(url)?.password,
      'Leave the user name and password out of the address',
    ),
});
export type GatewaySettings = z.infer<typeof settingsSchema>;

const refusalSchema = z.object({ reason: z.string().min(1) });

async function post(
  { settings }: Link<GatewaySettings>,
  { network }: Services,
  part: OutboundPart,
  signal: AbortSignal,
): Promise<null> {
  const response = await network.fetch(settings.deliverUrl, {
    method: 'POST',
    headers: { authorization: `Bearer ${settings.secret}`, 'content-type': 'application/json' },
    body: JSON.stringify({ id: part.messageId, to: part.to, text: part.text, attachmentUrl: part.image?.url }),
    // Following one would turn the POST into a GET, whose 200 would pass for a delivery.
    redirect: 'manual',
    signal,
  });
  const body = await readBody(response, REPLY_BYTES).catch(() => Buffer.alloc(0));
  if (response.ok) return null;

  const { status, headers } = response;
  const reason = refusalSchema.safeParse(parseJson(body)).data?.reason ?? `The gateway answered ${status}`;
  const waitMs = Math.min(Number(headers.get('retry-after')) || 0, 60) * SECOND;
  throw new ProviderError(faultOfStatus(status), reason, waitMs);
}

/** Bridges any other provider, over plain HTTP in both directions. */
export const gatewayTransport: Transport<GatewaySettings> = {
  name: 'gateway',
  label: 'HTTP gateway',
  description: 'Your own bridge to any provider. It posts messages to this server, and gets the replies.',
  types: CHANNEL_TYPES,
  settings: settingsSchema,
  fields: [
    { key: 'deliverUrl', label: 'Delivery address', kind: 'url', hint: 'Replies are posted here' },
    { key: 'secret', label: 'Secret', kind: 'secret', hint: 'Sent as a bearer token in both directions' },
  ],
  limits: (type) => ({
    text: (text) => [text],
    image: { maxBytes: LIMITS.imageBytes, caption: Infinity },
    replyWindowMs: type === 'whatsapp' ? DAY : null,
    perSecond: Infinity,
    concurrency: 32,
    idempotent: true,
  }),
  links: ({ id }, publicUrl) => [
    { kind: 'webhook', label: 'Webhook address', value: `${publicUrl}/webhooks/gateway/${id}` },
  ],
  routes: (http, services) => serveGatewayWebhook(http, services, gatewayTransport),
  // The protocol has no call that sends nothing, so all that can be checked is that the address is allowed.
  async check({ settings }, { network }) {
    const { hostname } = new URL(settings.deliverUrl);
    const { lookup } = network.guard(hostname);
    await new Promise<void>((resolve, reject) =>
      lookup(hostname, { all: true }, (error) => (error instanceof PrivateAddressError ? reject(error) : resolve())),
    );
  },
  checkIsProof: false,
  connect: (link, services) => ({ send: (part, signal) => post(link, services, part, signal) }),
};
