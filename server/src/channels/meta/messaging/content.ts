import type { AttachmentKind } from '@live-chat-crm/contract';
import { z } from 'zod';
import { describeLocation, joined, lines } from '../../inbound/descriptions';
import type { Content, RemoteMedia } from '../../inbound/updates';
import { listOf, maybe, maybeNumber, maybeText } from '../../payloads';

const attachmentSchema = z.object({
  type: z.string(),
  title: maybeText,
  url: maybeText,
  payload: maybe(
    z.object({
      url: maybeText,
      story_media_url: maybeText,
      title: maybeText,
      text: maybeText,
      coordinates: maybe(z.object({ lat: maybeNumber, long: maybeNumber })),
    }),
  ),
});
type RawAttachment = z.infer<typeof attachmentSchema>;

export const contentSchema = z.object({
  text: maybeText,
  attachments: listOf(attachmentSchema),
  quick_reply: maybe(z.object({ payload: maybeText })),
  reply_to: maybe(z.object({ story: maybe(z.object({})) })),
});

const FILE_KINDS = new Map<string, AttachmentKind>([
  ['image', 'image'],
  ['sticker', 'image'],
  ['video', 'video'],
  ['audio', 'audio'],
  ['file', 'file'],
]);

/** These are shown as links and never downloaded: they are other people's pages, or stories that must expire. */
const LINK_LABELS = new Map([
  ['story_mention', '[Mentioned you in a story]'],
  ['ig_story', '[Shared a story]'],
  ['ig_post', '[Shared a post]'],
  ['ig_reel', '[Shared a reel]'],
  ['reel', '[Shared a reel]'],
]);

function toMedia({ type, payload }: RawAttachment): RemoteMedia | undefined {
  const kind = FILE_KINDS.get(type);
  if (!kind || !payload?.url) return undefined;
  const name = kind === 'file' ? URL.parse(payload.url)?.pathname.split('/').at(-1) : undefined;
  return { kind, ref: payload.url, name: name || undefined };
}

function describe({ type, title, url, payload }: RawAttachment, text: string): string {
  const point = payload?.coordinates;
  if (point) return describeLocation({ latitude: point.lat, longitude: point.long, name: title });
  const link = url ?? payload?.url ?? payload?.story_media_url;
  // The preview of a link that the customer typed adds nothing.
  if (link && text.includes(link)) return '';
  return joined(' ', LINK_LABELS.get(type), title ?? payload?.title ?? payload?.text, link);
}

export function readContent(raw: z.infer<typeof contentSchema>): Content {
  const text = raw.text ?? raw.quick_reply?.payload ?? '';
  // By address, since a sticker can come twice: as a sticker and as an image.
  const files = new Map<string, RemoteMedia>();
  const others: string[] = [];
  for (const attachment of raw.attachments) {
    const file = toMedia(attachment);
    if (file) files.set(file.ref, file);
    else others.push(describe(attachment, text));
  }
  return {
    text: lines(text, others.filter(Boolean).join('\n'), raw.reply_to?.story && '[In reply to your story]'),
    media: [...files.values()],
  };
}
