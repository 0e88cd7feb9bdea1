import { idField, internationalPhone, type ChannelType } from '@live-chat-crm/contract';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { Sender } from '../../contacts/senderContact';
import { ApiError, parseInput } from '../../http/apiError';
import { bearerToken } from '../../http/router';
import { secretsMatch } from '../../keyring';
import type { Services } from '../../services';
import { phoneIdentity } from '../firstContact';
import { ingest } from '../inbound/ingest';
import type { InboundUpdate } from '../inbound/updates';
import { partRef } from '../outbound/parts';
import { addressField, messageIdField } from '../payloads';
import type { Transport } from '../transport';
import type { GatewaySettings } from './gatewayTransport';

const INBOUND_TEXT = 65_536;

const messageSchema = z.object({
  id: messageIdField,
  from: z.object({ id: addressField, name: z.string().nullish(), phone: z.string().max(100).nullish() }),
  text: z.string().max(INBOUND_TEXT, `A message can have at most ${INBOUND_TEXT} characters`),
  sentAt: z.iso
    .datetime({ offset: true, error: 'Use an ISO 8601 time with its zone, such as 2027-01-31T10:00:00Z' })
    .nullish(),
});

const receiptSchema = z.object({
  messageId: idField,
  status: z.enum(['delivered', 'failed']),
  reason: z.string().nullish(),
});

function toSender(type: ChannelType, from: z.infer<typeof messageSchema>['from']): Sender {
  const phone = (from.phone && internationalPhone(from.phone)) || undefined;
  // An agent's first SMS goes to the bare number, and the answer must land in that conversation.
  const numberIds = type === 'sms' && phone ? phoneIdentity(phone).ids : [];
  return { ids: [from.id, ...numberIds], address: from.id, name: from.name ?? undefined, phone };
}

function toUpdate(type: ChannelType, body: unknown): InboundUpdate {
  if (typeof body === 'object' && body !== null && 'messageId' in body) {
    const { messageId, status, reason } = parseInput(receiptSchema, body);
    return { type: 'receipt', ref: partRef(messageId, 0), status, reason: reason ?? undefined };
  }
  const { id, from, text, sentAt } = parseInput(messageSchema, body);
  return {
    type: 'message',
    providerId: id,
    customer: toSender(type, from),
    text,
    sentAt: sentAt ? Date.parse(sentAt) : undefined,
  };
}

export function serveGatewayWebhook(
  http: FastifyInstance,
  services: Services,
  transport: Transport<GatewaySettings>,
): void {
  http.post<{ Params: { channelId: string } }>('/webhooks/gateway/:channelId', async (request) => {
    const link = await services.channels.findLink(transport, request.params.channelId);
    if (!link || !secretsMatch(bearerToken(request), link.settings.secret))
      throw new ApiError('unauthorized', 'Wrong channel or secret');
    await ingest(services, link, [toUpdate(link.type, request.body)]);
    return { ok: true };
  });
}
