import { z } from 'zod';

export const OUTBOX_VERSION = 1;

/** The stored form of an unsent message. Every later release must still read it: see docs/offline.md. */
export const storedEntrySchema = z.object({
  version: z.literal(OUTBOX_VERSION),
  id: z.string(),
  conversationId: z.string(),
  /** Names the entry once its conversation is out of sight. */
  contactName: z.string(),
  kind: z.enum(['message', 'note']),
  text: z.string(),
  image: z.object({ mimeType: z.string(), width: z.number(), height: z.number() }).nullable(),
  /** Set once the image is uploaded. */
  attachmentId: z.string().nullable(),
  /** Milliseconds since 1970, and strictly rising on one device: the order of sending. */
  queuedAt: z.number(),
  /** Why it was refused. It then waits for Retry. */
  failure: z.string().nullable(),
});

export interface OutboxEntry extends z.infer<typeof storedEntrySchema> {
  /** Where this run of the app can show the image from. Never stored. */
  imageUri?: string;
}

export function inOrder(entries: OutboxEntry[]): OutboxEntry[] {
  return [...entries].sort((a, b) => a.queuedAt - b.queuedAt);
}
