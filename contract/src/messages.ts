import { z } from 'zod';
import { defineEndpoints } from './endpoint';
import { idField, pageQuery, requiredText, syncedPageOf, textField, timeField } from './fields';
import { LIMITS } from './limits';

export const directionSchema = z.enum(['in', 'out', 'bot', 'system']);
export type Direction = z.infer<typeof directionSchema>;

const messageStatusSchema = z.enum(['sending', 'sent', 'delivered', 'failed']);
export type MessageStatus = z.infer<typeof messageStatusSchema>;

/** What a system message says, as data, so that the app shows times in the reader's zone. */
const noteSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('paused'), until: timeField }),
  z.object({ kind: z.literal('assigned'), assigneeId: z.string().nullable() }),
  z.object({ kind: z.enum(['resumed', 'closed', 'reopened', 'optedOut', 'optedIn']) }),
  z.object({ kind: z.literal('private') }).describe("A teammate's private note"),
]);
export type Note = z.infer<typeof noteSchema>;

const attachmentKindSchema = z.enum(['image', 'video', 'audio', 'file']);
export type AttachmentKind = z.infer<typeof attachmentKindSchema>;

export const attachmentSchema = z.object({
  kind: attachmentKindSchema,
  state: z.enum(['loading', 'ready', 'failed']),
  name: z.string().optional(),
  hash: z.string().optional().describe('Names the content, while `attachmentUrl` changes: use it as a cache key'),
  mime: z.string().optional(),
  bytes: z.number().optional(),
  width: z.number().optional(),
  height: z.number().optional(),
});
export type Attachment = z.infer<typeof attachmentSchema>;

export const ATTACHMENT_LABELS: Record<AttachmentKind, string> = {
  image: 'Photo',
  video: 'Video',
  audio: 'Audio',
  file: 'File',
};

/** The `text` of a customer's message that is only a file, so that every message has something to read. */
export function fileOnlyText({ kind }: Attachment): string {
  return `[${ATTACHMENT_LABELS[kind]}]`;
}

export const messageSchema = z.object({
  id: z.string(),
  conversationId: z.string(),
  direction: directionSchema,
  senderUserId: z.string().nullable(),
  senderName: z.string().nullable().describe("The teammate's name, or the flow's on a bot message"),
  text: z.string(),
  attachmentUrl: z.string().nullable().describe('Signed, and good for at least 12 hours'),
  attachment: attachmentSchema.nullable(),
  status: messageStatusSchema,
  failureReason: z.string().nullable(),
  createdAt: timeField,
  translations: z.record(z.string(), z.string()).describe('By base language, such as "en"'),
  sourceLang: z.string().nullable(),
  note: noteSchema.nullable(),
  reaction: z.string().nullable().describe("The customer's emoji"),
  edited: z.boolean(),
  unsent: z.boolean().describe('The customer took it back, and its content is erased'),
  position: z.number().describe('Sorts the thread: the highest is newest'),
  revision: z.number().describe('The event that last changed it: of two copies, the higher is newer'),
});
export type Message = z.infer<typeof messageSchema>;

const newMessageBody = z
  .object({
    id: idField.describe("The client's own id, usually a UUID: a repeat returns the same message"),
    text: textField.max(LIMITS.messageText, `A message can have at most ${LIMITS.messageText} characters`).default(''),
    attachmentId: idField.nullish(),
  })
  .refine(({ text, attachmentId }) => text.trim() !== '' || Boolean(attachmentId), {
    path: ['text'],
    error: 'Write a message or attach an image',
  });
export type NewMessage = z.output<typeof newMessageBody>;

const newNoteBody = z.object({ id: idField, text: requiredText('A note', LIMITS.messageText) });

export const messageEndpoints = defineEndpoints({
  listMessages: {
    method: 'GET',
    path: '/conversations/:id/messages',
    access: 'member',
    summary: 'List messages, last stored first',
    query: pageQuery,
    reply: syncedPageOf(messageSchema),
  },
  sendMessage: {
    method: 'POST',
    path: '/conversations/:id/messages',
    access: 'member',
    summary: 'Send a message, and pause automation',
    body: newMessageBody,
    reply: messageSchema,
  },
  retryMessage: {
    method: 'POST',
    path: '/conversations/:id/messages/:messageId/retry',
    access: 'member',
    summary: 'Send a failed message again',
    reply: messageSchema,
  },
  addNote: {
    method: 'POST',
    path: '/conversations/:id/notes',
    access: 'member',
    summary: 'Add a private note',
    body: newNoteBody,
    reply: messageSchema,
  },
  uploadImage: {
    method: 'POST',
    path: '/attachments',
    access: 'member',
    summary: 'Upload an image',
    upload: true,
    reply: z.object({ id: z.string() }),
  },
});
