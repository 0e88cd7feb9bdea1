import { z } from 'zod';
import { defineEndpoints } from './endpoint';
import { errorReplySchema } from './errors';
import { boundedText, idField, languageField, requiredText, textField } from './fields';
import { LIMITS } from './limits';
import { directionSchema } from './messages';

export const LANGUAGE_NAMES: Record<string, string> = {
  ar: 'Arabic',
  cs: 'Czech',
  da: 'Danish',
  de: 'German',
  en: 'English',
  es: 'Spanish',
  et: 'Estonian',
  fi: 'Finnish',
  fr: 'French',
  hi: 'Hindi',
  hu: 'Hungarian',
  id: 'Indonesian',
  it: 'Italian',
  ja: 'Japanese',
  ko: 'Korean',
  nl: 'Dutch',
  pl: 'Polish',
  pt: 'Portuguese',
  ru: 'Russian',
  sv: 'Swedish',
  th: 'Thai',
  tr: 'Turkish',
  uk: 'Ukrainian',
  vi: 'Vietnamese',
  zh: 'Chinese',
};

const translationSchema = z.object({ text: z.string(), sourceLang: z.string(), alreadyInLanguage: z.boolean() });
export type Translation = z.infer<typeof translationSchema>;

/** The 503 of a model that is on its way: ask again shortly. */
export const modelLoadingSchema = errorReplySchema.extend({ progress: z.number().min(0).max(1) });

const translateBody = z.object({
  messageId: idField,
  targetLang: languageField.optional().describe("The caller's `translateLang` by default"),
  sourceLang: languageField.optional().describe('Corrects the detected language'),
});

const translateDraftBody = z.object({
  text: requiredText('Text', LIMITS.messageText),
  targetLang: languageField,
});

const draftBody = z.object({
  contactName: boundedText('Name', 200),
  messages: z
    .array(z.object({ direction: directionSchema, text: textField }))
    .min(1, 'There is no message to reply to')
    .max(1000, 'Send at most 1000 messages')
    .describe('Oldest first; the last 20 are used'),
});

export const languageEndpoints = defineEndpoints({
  translate: {
    method: 'POST',
    path: '/translate',
    access: 'member',
    summary: 'Translate a message',
    body: translateBody,
    reply: translationSchema,
  },
  translateDraft: {
    method: 'POST',
    path: '/translate/draft',
    access: 'member',
    summary: 'Translate a reply before it is sent',
    body: translateDraftBody,
    reply: translationSchema,
  },
  getContactLanguage: {
    method: 'GET',
    path: '/conversations/:id/language',
    access: 'member',
    summary: "Tell the language of a customer's recent messages",
    reply: z.object({ lang: z.string().nullable() }),
  },
  draftReply: {
    method: 'POST',
    path: '/ai/draft',
    access: 'member',
    summary: 'Draft a reply',
    body: draftBody,
    reply: z.object({ text: z.string() }),
  },
});
