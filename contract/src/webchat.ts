import { z } from 'zod';
import { emailField, textField } from './fields';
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
  text: textField
    .trim()
    .min(1, 'Write a message')
    .max(LIMITS.messageText, `A message can have at most ${LIMITS.messageText} characters`),
});
export type VisitorText = z.input<typeof visitorTextBody>;

export const visitorDetailsBody = z.object({
  name: textField.trim().max(LIMITS.name, `A name can have at most ${LIMITS.name} characters`).optional(),
  email: emailField.optional(),
});
export type VisitorDetails = z.input<typeof visitorDetailsBody>;

export const visitorReceiptsBody = z.object({ ids: z.array(textField.max(128)).min(1).max(LIMITS.pageMax) });
export type VisitorReceipts = z.input<typeof visitorReceiptsBody>;
