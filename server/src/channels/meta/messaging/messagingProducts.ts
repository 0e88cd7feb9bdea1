import { z } from 'zod';
import { DAY, MINUTE } from '../../../clock';
import { joined } from '../../inbound/descriptions';
import { maybeText, messageIdField } from '../../payloads';
import { downloadMedia } from '../../providerHttp';
import type { OutboundPart, SendLimits } from '../../transport';
import type { Graph } from '../graph';
import type { Product } from '../product';
import type { MetaSettings } from '../settings';
import { readMessagingEntry } from './entries';

const HUMAN_AGENT_WINDOW_MS = 7 * DAY;
/** The tag goes on a little early, since Meta's clock decides. */
const TAG_AFTER_MS = DAY - MINUTE;

const sentSchema = z.object({ message_id: messageIdField });
const profileSchema = z.object({ first_name: maybeText, last_name: maybeText, name: maybeText, username: maybeText });

function sharedLimits({ humanAgent }: MetaSettings): Omit<SendLimits, 'text' | 'perSecond'> {
  return {
    image: { maxBytes: 8_000_000, caption: 0 },
    replyWindowMs: humanAgent ? HUMAN_AGENT_WINDOW_MS : DAY,
    concurrency: 32,
    idempotent: false,
  };
}

async function send(graph: Graph, part: OutboundPart, metadata?: string): Promise<string | null> {
  const isLate = graph.services.clock.now() - (part.lastInboundAt ?? 0) > TAG_AFTER_MS;
  const isTagged = isLate && graph.link.settings.humanAgent && !part.fromBot;
  const content = part.image
    ? { attachment: { type: 'image', payload: { url: part.image.url } } }
    : { text: part.text };
  const answer = await graph.post('messages', {
    recipient: { id: part.to },
    ...(isTagged ? { messaging_type: 'MESSAGE_TAG', tag: 'HUMAN_AGENT' } : { messaging_type: 'RESPONSE' }),
    message: { ...content, metadata },
  });
  return sentSchema.safeParse(answer).data?.message_id ?? null;
}

async function fetchName(graph: Graph, customerId: string, fields: string): Promise<string | undefined> {
  const profile = profileSchema.safeParse(await graph.get(customerId, { fields })).data;
  return joined(' ', profile?.first_name, profile?.last_name) || profile?.name || profile?.username;
}

const fetchMedia: Product['fetchMedia'] = ({ services, signal }, url) => downloadMedia(services.network, url, signal);

export const messenger: Product = {
  object: 'page',
  accountFields: 'id',
  limits: (settings) => ({ ...sharedLimits(settings), text: { max: 2000, unit: 'utf16' }, perSecond: 300 }),
  readEntry: readMessagingEntry,
  send: (graph, part) => send(graph, part, part.ref),
  fetchMedia,
  fetchName: (graph, customerId) => fetchName(graph, customerId, 'first_name,last_name'),
  webhookFields: [
    'messages',
    'messaging_postbacks',
    'message_echoes',
    'message_deliveries',
    'message_reads',
    'message_edits',
    'message_reactions',
  ],
};

export const instagram: Product = {
  object: 'instagram',
  accountFields: 'id,user_id',
  limits: (settings) => ({ ...sharedLimits(settings), text: { max: 1000, unit: 'utf8' }, perSecond: 100 }),
  readEntry: readMessagingEntry,
  send: (graph, part) => send(graph, part),
  fetchMedia,
  fetchName: (graph, customerId) => fetchName(graph, customerId, 'name,username'),
  webhookFields: ['messages', 'messaging_postbacks', 'messaging_seen', 'message_reactions'],
};
