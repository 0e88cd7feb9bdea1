import { z } from 'zod';
import { DAY, SECOND } from '../../../clock';
import type { ReadyAttachment } from '../../../media/mediaStore';
import { toProviderError } from '../../faults';
import { addressField, messageIdField } from '../../payloads';
import { downloadMedia, imageForm } from '../../providerHttp';
import { ProviderError, type DownloadedMedia, type OutboundPart } from '../../transport';
import type { Graph } from '../graph';
import { TOKEN_REFUSED_NOTICE } from '../graphErrors';
import type { Product } from '../product';
import { readAddress } from './address';
import { readWhatsappEntry } from './entries';

const META_ORIGIN = /^https:\/\/([a-z0-9-]+\.)+(fbsbx\.com|facebook\.com|fbcdn\.net|whatsapp\.net)$/;

const uploadSchema = z.object({ id: addressField });
const sentSchema = z.object({ messages: z.array(z.object({ id: messageIdField })) });
const fileSchema = z.object({ url: z.url() });

async function upload(graph: Graph, { hash, mime }: ReadyAttachment): Promise<string> {
  const fields = { messaging_product: 'whatsapp', type: mime };
  const form = imageForm(fields, 'file', await graph.services.media.read(hash), mime);
  const answer = await graph.post('media', form).catch((error: unknown) => {
    const fault = toProviderError(error);
    // An upload reaches no customer, so one with an unknown outcome can go again.
    throw fault.kind === 'unknown' ? new ProviderError('temporary', fault.message) : fault;
  });
  const id = uploadSchema.safeParse(answer).data?.id;
  if (!id) throw new ProviderError('permanent', 'WhatsApp did not take the image');
  return id;
}

async function send(graph: Graph, { to, text, image, ref }: OutboundPart): Promise<string | null> {
  const { userId, number } = readAddress(to);
  const answer = await graph.post('messages', {
    messaging_product: 'whatsapp',
    recipient_type: 'individual',
    // Without the plus, Meta may put the business's own country code in front.
    ...(number ? { to: `+${number}` } : { recipient: userId }),
    ...(image
      ? { type: 'image', image: { id: await upload(graph, image), caption: text || undefined } }
      : { type: 'text', text: { body: text } }),
    biz_opaque_callback_data: ref,
  });
  return sentSchema.safeParse(answer).data?.messages[0]?.id ?? null;
}

async function fetchMedia(graph: Graph, mediaId: string): Promise<DownloadedMedia> {
  const answer = await graph.get(mediaId).catch((error: unknown) => {
    // The file outlasts a token, which an admin may be about to replace.
    const isTokenRefused = error instanceof ProviderError && error.message === TOKEN_REFUSED_NOTICE;
    throw isTokenRefused ? new ProviderError('temporary', error.message) : error;
  });
  const url = fileSchema.safeParse(answer).data?.url;
  if (!url) throw new ProviderError('permanent', 'WhatsApp gave no address for the file');
  const { origin } = new URL(url);
  const isMeta = META_ORIGIN.test(origin) || origin === new URL(graph.origin).origin;
  return downloadMedia(graph.services.network, url, graph.signal, isMeta ? graph.link.settings.accessToken : undefined);
}

export const whatsapp: Product = {
  object: 'whatsapp_business_account',
  accountFields: 'id,display_phone_number',
  limits: () => ({
    text: { max: 4096, unit: 'utf16' },
    image: { maxBytes: 5_000_000, caption: 1024 },
    replyWindowMs: DAY,
    perSecond: 80,
    perCustomer: { burst: 45, everyMs: 6 * SECOND },
    concurrency: 32,
    idempotent: false,
  }),
  readEntry: readWhatsappEntry,
  send,
  fetchMedia,
};
