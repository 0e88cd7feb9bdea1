import type { AttachmentKind } from '@live-chat-crm/contract';
import { z } from 'zod';
import { describeContactCard, describeLocation, joined, lines, UNAVAILABLE_TEXT } from '../../inbound/descriptions';
import type { Content } from '../../inbound/updates';
import { addressField, listOf, maybe, maybeNumber, maybeText, parseJson } from '../../payloads';

const file = maybe(
  z.object({ id: maybe(addressField), mime_type: maybeText, caption: maybeText, filename: maybeText }),
);
const choice = maybe(z.object({ id: maybeText, title: maybeText, description: maybeText }));

export const contentSchema = z.object({
  type: maybeText,
  text: maybe(z.object({ body: maybeText })),
  image: file,
  sticker: file,
  video: file,
  audio: file,
  document: file,
  location: maybe(z.object({ latitude: maybeNumber, longitude: maybeNumber, name: maybeText, address: maybeText })),
  contacts: listOf(
    z.object({
      name: maybe(z.object({ formatted_name: maybeText })),
      phones: listOf(z.object({ phone: maybeText, wa_id: maybeText })),
      emails: listOf(z.object({ email: maybeText })),
    }),
  ),
  button: maybe(z.object({ text: maybeText, payload: maybeText })),
  interactive: maybe(
    z.object({
      button_reply: choice,
      list_reply: choice,
      nfm_reply: maybe(z.object({ response_json: maybeText })),
    }),
  ),
  order: maybe(
    z.object({
      text: maybeText,
      product_items: listOf(
        z.object({
          product_retailer_id: maybeText,
          quantity: maybeNumber,
          item_price: maybeNumber,
          currency: maybeText,
        }),
      ),
    }),
  ),
  referral: maybe(z.object({ headline: maybeText, source_url: maybeText })),
});
type RawContent = z.infer<typeof contentSchema>;

const FILE_KINDS = {
  image: 'image',
  sticker: 'image',
  video: 'video',
  audio: 'audio',
  document: 'file',
} as const satisfies Record<string, AttachmentKind>;
const FILE_TYPES = Object.keys(FILE_KINDS) as (keyof typeof FILE_KINDS)[];

const formAnswersSchema = z.record(
  z.string(),
  maybe(z.union([z.string(), z.number(), z.boolean(), z.array(z.string())])),
);

function describeForm(json: string): string {
  const answers = Object.entries(formAnswersSchema.safeParse(parseJson(json)).data ?? {});
  const shown = answers.filter(([question, answer]) => question !== 'flow_token' && answer !== undefined);
  return lines('Form answers', shown.map(([question, answer]) => `${question}: ${answer}`).join('\n'));
}

function describeChoice({ button_reply, list_reply, nfm_reply }: NonNullable<RawContent['interactive']>): string {
  const chosen = button_reply ?? list_reply;
  return nfm_reply?.response_json
    ? describeForm(nfm_reply.response_json)
    : lines(chosen?.title ?? chosen?.id, chosen?.description);
}

function describeOrder({ text, product_items: items }: NonNullable<RawContent['order']>): string {
  const rows = items.map(({ quantity = 1, product_retailer_id: product = 'item', item_price: price, currency }) =>
    joined(' ', `${quantity} × ${product}`, price !== undefined && joined(' ', `at ${price}`, currency)),
  );
  return lines('Order', rows.join('\n'), text);
}

function describeCard({ name, phones, emails }: RawContent['contacts'][number]): string {
  return describeContactCard(name?.formatted_name, [
    ...phones.map(({ phone, wa_id }) => phone ?? wa_id),
    ...emails.map(({ email }) => email),
  ]);
}

function readText({ type, text, location, contacts, button, interactive, order, referral }: RawContent): string {
  const said = lines(
    text?.body,
    location && describeLocation(location),
    contacts.map(describeCard).join('\n\n'),
    button?.text ?? button?.payload,
    interactive && describeChoice(interactive),
    order && describeOrder(order),
  );
  if (said) return said;
  // An unreadable first message is often a real lead, and the ad then says what they want.
  return lines(
    type === 'unsupported' && UNAVAILABLE_TEXT,
    referral && joined(' ', '[From an ad]', referral.headline, referral.source_url),
  );
}

export function readContent(raw: RawContent): Content {
  for (const type of FILE_TYPES) {
    const sent = raw[type];
    if (!sent) continue;
    const { id, caption = '', mime_type: mime, filename: name } = sent;
    return { text: caption, media: id ? [{ kind: FILE_KINDS[type], ref: id, mime, name }] : [] };
  }
  return { text: readText(raw) };
}
