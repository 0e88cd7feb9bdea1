import { createHmac } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { ApiError, invalid } from '../../http/apiError';
import { secretsMatch } from '../../keyring';
import type { Services } from '../../services';
import { ingest } from '../inbound/ingest';
import { listOf, maybeText, parseJson } from '../payloads';
import type { Transport } from '../transport';
import { META_TYPES, productOf } from './products';
import type { MetaLink, MetaSettings } from './settings';

export const META_WEBHOOK_PATH = '/webhooks/meta';
const BODY_BYTES = 3 * 1024 * 1024;

const handshakeSchema = z.object({
  'hub.mode': z.literal('subscribe'),
  'hub.verify_token': z.string(),
  'hub.challenge': z.string(),
});
const envelopeSchema = z.object({ object: maybeText, entry: listOf(z.unknown()) });

function signersOf(links: MetaLink[], body: Buffer, signature: string): MetaLink[] {
  const secrets = [...new Set(links.map(({ settings }) => settings.appSecret))].filter((secret) =>
    secretsMatch(signature.toLowerCase(), `sha256=${createHmac('sha256', secret).update(body).digest('hex')}`),
  );
  return links.filter(({ settings }) => secrets.includes(settings.appSecret));
}

/** Stores each entry in the channels that have its account, and whose own secret signed the body. */
async function receive(services: Services, links: MetaLink[], body: Buffer, signature: string): Promise<void> {
  const wrongSignature = new ApiError('unauthorized', 'The signature is wrong');
  const signers = signersOf(links, body, signature);
  if (signers.length === 0) throw wrongSignature;
  const envelope = envelopeSchema.safeParse(parseJson(body)).data;
  if (!envelope) throw invalid('body', 'The body is not a JSON object');
  const type = META_TYPES.find((candidate) => productOf(candidate).object === envelope.object);
  if (!type) return;

  const batches = envelope.entry.flatMap((entry) => productOf(type).readEntry(entry));
  const accounts = new Set(batches.map(({ accountId }) => accountId));
  const addressed = links.filter((link) => link.type === type && accounts.has(link.settings.accountId));
  const takers = addressed.filter((link) => signers.includes(link));
  if (takers.length === 0 && addressed.length > 0) throw wrongSignature;
  await Promise.all(
    takers.map((link) =>
      ingest(
        services,
        link,
        batches.flatMap(({ accountId, updates }) => (accountId === link.settings.accountId ? updates : [])),
      ),
    ),
  );
}

export function serveMetaWebhook(http: FastifyInstance, services: Services, transport: Transport<MetaSettings>): void {
  // The signature is of the bytes as they came, so nothing may parse them first.
  http.removeAllContentTypeParsers();
  http.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));

  http.get(META_WEBHOOK_PATH, (request, reply) => {
    const query = handshakeSchema.safeParse(request.query).data;
    const tokens = services.channels.linksOf(transport).map(({ settings }) => settings.verifyToken);
    if (!query || !tokens.some((token) => secretsMatch(query['hub.verify_token'], token)))
      throw new ApiError('unauthorized', 'The verify token is wrong. Save the channel first, then verify');
    return reply.type('text/plain').send(query['hub.challenge']);
  });

  http.post<{ Body?: Buffer }>(META_WEBHOOK_PATH, { bodyLimit: BODY_BYTES }, async ({ body, headers }) => {
    const links = services.channels.linksOf(transport);
    await receive(services, links, body ?? Buffer.alloc(0), String(headers['x-hub-signature-256']));
    return { ok: true };
  });
}
