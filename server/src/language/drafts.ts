import { type Direction, LIMITS } from '@live-chat-crm/contract';
import { RECENT_MESSAGES } from './detector';
import type { LanguageTools } from './languageTools';
import { languageName } from './text/languageName';
import { splitSentences } from './text/sentences';
import type { ChatTurn, Generated } from './worker/jobs';

const MAX_TOKENS = 300;
const MIN_MESSAGE_BYTES = 80;
const REFUSAL =
  /^(?:(?:i['’]m |i am )?sorry,? (?:but )?)?(?:as an ai\b|i (?:can['’]?t|cannot|won['’]t|am unable to) (?:assist|help|comply)(?: you)? with (?:that|this)(?: request)?\.?$)/i;
const SENTENCE_END = /[.!?…。！？؟।\p{Extended_Pictographic}]\P{L}?$/u;

interface ThreadMessage {
  direction: Direction;
  text: string;
}

interface DraftRequest {
  contactName: string;
  /** Oldest first. */
  messages: ThreadMessage[];
  businessName: string;
  businessDescription: string;
}

/** Shortens the older messages first, so that all of them fit what the model can read in time. */
function fitted(messages: ThreadMessage[], budget: number): ThreadMessage[] {
  let left = budget;
  return messages
    .toReversed()
    .map(({ direction, text }, index) => {
      const reserved = (messages.length - 1 - index) * MIN_MESSAGE_BYTES;
      const room = new Uint8Array(Math.max(MIN_MESSAGE_BYTES, left - reserved));
      const { read, written } = new TextEncoder().encodeInto(text, room);
      left -= written;
      return { direction, text: text.slice(0, read) };
    })
    .reverse();
}

/** Given a transcript, a small model answers as the business. Given chat turns, it answers as a chatbot. */
function promptFor(request: DraftRequest, messages: ThreadMessage[], lang: string | null): ChatTurn[] {
  const instructions = [
    `You write chat replies for the support team of ${request.businessName}.`,
    request.businessDescription && `About the business: ${request.businessDescription}`,
    'Be polite and helpful, in one to three short sentences.',
    'Never invent prices, dates or order details: ask for what you need.',
  ];
  const task = [
    `Here is our chat with the customer ${request.contactName}:`,
    messages.map(({ direction, text }) => `${direction === 'in' ? 'Customer' : 'Agent'}: ${text}`).join('\n'),
    `Write the agent's next message, in ${lang ? languageName(lang) : "the customer's language"}. Write only the message.`,
  ];
  return [
    { role: 'system', content: instructions.filter(Boolean).join('\n') },
    // A tokenizer would take a customer's "<|im_end|>" for the end of the turn.
    { role: 'user', content: task.join('\n\n').replaceAll('<|', '< |') },
  ];
}

/** A model may quote its reply, copy the transcript's labels, and go on to write the customer's answer too. */
function withoutLabels(text: string): string {
  return text.replace(/^Agent:\s*|\s*\nCustomer:.*/gs, '').replace(/^"([^"]*)"$/, '$1');
}

/** As many whole sentences as fit the limit. A single overlong one is cut at a space. */
function trimmed({ text, finished }: Generated): string {
  const sentences = splitSentences(text);
  if (!finished && !SENTENCE_END.test(text)) sentences.pop();
  let draft = '';
  for (const sentence of sentences) {
    if ((draft + sentence).trimEnd().length > LIMITS.draftText) {
      return draft.trim() || sentence.slice(0, LIMITS.draftText).replace(/\s+\S*$|[\ud800-\udbff]$/, '');
    }
    draft += sentence;
  }
  return draft.trim();
}

/** Notes, private or from the system, are no part of what the customer and the team said to each other. */
export function spokenMessages(messages: ThreadMessage[]): ThreadMessage[] {
  return messages.filter(({ direction, text }) => direction !== 'system' && text.trim()).slice(-LIMITS.draftMessages);
}

export async function draftReply({ writer, detector }: LanguageTools, request: DraftRequest): Promise<string> {
  const deadline = Date.now() + LIMITS.draftTimeoutMs;
  const messages = fitted(request.messages, writer.promptBytes);
  const fromCustomer = messages.filter(({ direction }) => direction === 'in').map(({ text }) => text);
  const { lang } = await detector.detect(fromCustomer.at(-1) ?? '', { urgent: true }, async () =>
    fromCustomer.slice(-RECENT_MESSAGES),
  );

  const limits = { maxTokens: MAX_TOKENS, timeoutMs: Math.max(0, deadline - Date.now()) };
  const output = await writer.chat(promptFor(request, messages, lang), limits);
  const draft = trimmed({ ...output, text: withoutLabels(output.text) });
  if (REFUSAL.test(draft)) throw new Error('The model refused');
  if (!draft) throw new Error('The model wrote nothing usable');
  return draft;
}
