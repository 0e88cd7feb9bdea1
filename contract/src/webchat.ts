import { z } from 'zod';
import { boundedText, emailField, idField } from './fields';
import { LIMITS } from './limits';

// The API between the webchat widget and the server, under /webchat/:channelId. The widget imports only its types.

export interface WebchatProfile {
  businessName: string;
  maxTextLength: number;
  maxImageBytes: number;
}

/** All that a visitor may know of a message. */
export interface VisitorMessage {
  /** On the visitor's own messages, the id that the widget gave. */
  id: string;
  author: 'visitor' | 'agent' | 'bot';
  /** An agent's first name. */
  authorName: string | null;
  text: string;
  image: { url: string; width?: number; height?: number } | null;
  createdAt: string;
  /** A reply that no widget has yet confirmed having. */
  awaitsReceipt: boolean;
}

/** The socket carries no content: on `changed` the widget fetches the latest page, and `pulse` shows that it lives. */
export type WebchatSignal = 'changed' | 'pulse';

export const visitorMessageId = z.string().regex(/^[\w-]{1,64}$/, 'An id is 1 to 64 letters, digits and dashes');

export const visitorTextBody = z.object({
  id: visitorMessageId,
  text: boundedText('A message', LIMITS.messageText).min(1, 'Write a message'),
});
export type VisitorText = z.input<typeof visitorTextBody>;

export const visitorDetailsBody = z.object({
  name: boundedText('A name', LIMITS.name).optional(),
  email: emailField.optional(),
});
export type VisitorDetails = z.input<typeof visitorDetailsBody>;

export const visitorReceiptsBody = z.object({
  ids: z.array(idField).min(1).max(LIMITS.pageMax, `Confirm at most ${LIMITS.pageMax} messages at once`),
});
export type VisitorReceipts = z.input<typeof visitorReceiptsBody>;
