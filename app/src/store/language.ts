import {
  endpoints,
  LIMITS,
  modelLoadingSchema,
  type Conversation,
  type Message,
  type Translation,
} from '@live-chat-crm/contract';
import { useCallback, useState } from 'react';
import { RequestError } from '../api';
import { queuedMessage } from '../sync';
import { call } from './session';
import { storeTranslation } from './threads';
import { useLoad } from './useLoad';
import { syncedState, useSynced } from './useSynced';

const ASK_AGAIN_MS = 1000;
/** A long text on a cold model takes longer than other requests may. */
const TRANSLATE_TIMEOUT_MS = 90_000;

export interface Wait {
  signal: AbortSignal;
  /** How much of the model the server has downloaded, from 0 to 1. */
  onProgress: (progress: number) => void;
}

function downloadProgress(error: unknown): number | undefined {
  const isLoading = error instanceof RequestError && error.code === 'model_loading';
  return isLoading ? (modelLoadingSchema.safeParse(error.body).data?.progress ?? 0) : undefined;
}

async function onceModelIsReady(
  ask: (options: { signal: AbortSignal; timeoutMs: number }) => Promise<Translation>,
  { signal, onProgress }: Wait,
): Promise<Translation> {
  while (!signal.aborted) {
    try {
      return await ask({ signal, timeoutMs: TRANSLATE_TIMEOUT_MS });
    } catch (error) {
      const progress = downloadProgress(error);
      if (progress === undefined || signal.aborted) throw error;
      onProgress(progress);
      await new Promise((resolve) => setTimeout(resolve, ASK_AGAIN_MS));
    }
  }
  throw new Error('The translation was cancelled');
}

/** Asks the server, and keeps the answer with the message. `sourceLang` corrects the detected language. */
export async function translateMessage(
  message: Message,
  languages: { targetLang: string; sourceLang?: string },
  wait: Wait,
): Promise<Translation> {
  const body = { messageId: message.id, ...languages };
  const translation = await onceModelIsReady((options) => call(endpoints.translate, { ...options, body }), wait);
  storeTranslation(message, languages.targetLang, translation);
  return translation;
}

export function translateDraft(text: string, targetLang: string, wait: Wait): Promise<Translation> {
  const body = { text, targetLang };
  return onceModelIsReady((options) => call(endpoints.translateDraft, { ...options, body }), wait);
}

/** What was said to and by the customer, with the replies that are on their way. System and private notes stay out. */
export function recentDialogue(conversationId: string): Pick<Message, 'direction' | 'text'>[] {
  const { threads, outbox, me } = syncedState();
  const queued = outbox.filter((entry) => entry.conversationId === conversationId);
  return [...(threads[conversationId]?.messages ?? []), ...queued.map((entry) => queuedMessage(entry, me))]
    .filter(({ direction, status, text }) => direction !== 'system' && status !== 'failed' && text !== '')
    .slice(-LIMITS.draftMessages)
    .map(({ direction, text }) => ({ direction, text }));
}

export async function draftReply({ id, contactName }: Conversation, signal: AbortSignal): Promise<string> {
  const body = { contactName, messages: recentDialogue(id) };
  const { text } = await call(endpoints.draftReply, { body, signal, timeoutMs: LIMITS.draftTimeoutMs });
  return text;
}

/** The language that the customer writes in, or null. The last answer stands while a new message is weighed. */
export function useContactLanguage(id: string): string | null {
  const [language, setLanguage] = useState<string | null>(null);
  const lastInboundAt = useSynced((state) => state.conversations[id]?.lastInboundAt);
  useLoad(
    useCallback(async () => {
      if (lastInboundAt) setLanguage((await call(endpoints.getContactLanguage, { params: { id } })).lang);
    }, [id, lastInboundAt]),
  );
  return language;
}
