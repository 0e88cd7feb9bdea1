import type { AttachmentKind } from '@live-chat-crm/contract';
import { z } from 'zod';
import { describeContactCard, describeLocation, joined, lines } from '../inbound/descriptions';
import type { Content, RemoteMedia } from '../inbound/updates';
import { addressField, listOf, maybe, maybeNumber, maybeText } from '../payloads';
import { wordsOf } from './richText';

const fileSchema = z.object({
  file_id: addressField,
  file_name: maybeText,
  mime_type: maybeText,
  width: maybeNumber,
  height: maybeNumber,
});
const file = maybe(fileSchema);
const pointSchema = z.object({ latitude: maybeNumber, longitude: maybeNumber });
const options = listOf(z.object({ text: z.string() }));
const links = listOf(z.object({ type: z.literal('text_link'), url: z.string() }));

export const contentSchema = z.object({
  text: maybeText,
  caption: maybeText,
  rich_message: z.unknown().optional(),
  entities: links,
  caption_entities: links,
  photo: listOf(fileSchema),
  document: file,
  animation: file,
  video: file,
  video_note: file,
  audio: file,
  voice: file,
  sticker: maybe(
    fileSchema.extend({ emoji: maybeText, is_animated: maybe(z.boolean()), is_video: maybe(z.boolean()) }),
  ),
  location: maybe(pointSchema),
  venue: maybe(z.object({ location: maybe(pointSchema), title: maybeText, address: maybeText })),
  contact: maybe(z.object({ phone_number: maybeText, first_name: maybeText, last_name: maybeText })),
  poll: maybe(z.object({ question: maybeText, options })),
  checklist: maybe(z.object({ title: maybeText, tasks: options })),
  dice: maybe(z.object({ emoji: maybeText, value: maybeNumber })),
});
type RawContent = z.infer<typeof contentSchema>;
type RawFile = z.infer<typeof fileSchema>;

const area = ({ width = 0, height = 0 }: RawFile): number => width * height;

function findFile(raw: RawContent): RemoteMedia | undefined {
  const { sticker, document } = raw;
  const candidates: [RawFile | undefined, AttachmentKind, usualMime?: string][] = [
    [raw.photo.toSorted((first, second) => area(first) - area(second)).at(-1), 'image'],
    // An animation comes as a document too, so it is looked for first.
    [raw.animation ?? raw.video ?? raw.video_note, 'video', 'video/mp4'],
    [raw.voice, 'audio', 'audio/ogg'],
    [raw.audio, 'audio', 'audio/mpeg'],
    [document, document?.mime_type?.startsWith('image/') ? 'image' : 'file'],
    // Only Telegram can draw a moving sticker, so its emoji stands for it.
    [sticker?.is_animated || sticker?.is_video ? undefined : sticker, 'image'],
  ];
  for (const [found, kind, usualMime] of candidates)
    if (found) return { kind, ref: found.file_id, mime: found.mime_type ?? usualMime, name: found.file_name };
  return undefined;
}

function describeList(kind: string, title: string | undefined, items: z.infer<typeof options>): string {
  return lines(joined(': ', kind, title), items.map(({ text }) => `- ${text}`).join('\n'));
}

export function readContent(raw: RawContent): Content {
  const { sticker, venue, contact, poll, checklist, dice } = raw;
  const point = raw.location ?? venue?.location;
  const text = lines(
    raw.text ?? raw.caption ?? wordsOf(raw.rich_message),
    // Words that are a link carry its address beside the text.
    [...raw.entities, ...raw.caption_entities].map(({ url }) => url).join('\n'),
    sticker && joined(' ', 'Sticker', sticker.emoji),
    point && describeLocation({ ...point, name: venue?.title, address: venue?.address }),
    contact && describeContactCard(joined(' ', contact.first_name, contact.last_name), [contact.phone_number]),
    poll && describeList('Poll', poll.question, poll.options),
    checklist && describeList('Checklist', checklist.title, checklist.tasks),
    dice && joined(' ', dice.emoji, dice.value?.toString()),
  );
  const found = findFile(raw);
  return { text, media: found ? [found] : [] };
}
