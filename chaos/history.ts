import { isDeepStrictEqual } from 'node:util';
import type { Message } from '@live-chat-crm/contract';
import { UNCONFIRMED_NOTICE } from '../server/src/channels/outbound/outbox';

export interface Guarantees {
  /** The provider gives each inbound message an id. Without one, a redelivery looks like a new message. */
  inboundIds: boolean;
  /** The provider drops a repeated send, so the server never has to give up on one. */
  idempotent: boolean;
}

export type Stored = Pick<Message, 'direction' | 'text' | 'status' | 'failureReason'>;

/** All that passed between one customer and the workspace. No text is used twice in a chat. */
export interface Chat extends Guarantees {
  address: string;
  provider: string;
  /** What the customer wrote and the server acknowledged, in order. */
  written: string[];
  /** What an agent sent and the server acknowledged, or what a flow owes, in order. */
  replies: string[];
  received: string[];
  /** The replies that the provider refused for good. */
  refused: string[];
  /** The server's account, oldest first. */
  thread: Stored[];
}

const textsOf = (messages: Stored[]): string[] => messages.map(({ text }) => text);
const distinct = (texts: string[]): string[] => [...new Set(texts)];

export function inboundOf({ thread }: Chat): Stored[] {
  return thread.filter(({ direction }) => direction === 'in');
}

export function outboundOf({ thread }: Chat): Stored[] {
  return thread.filter(({ direction }) => direction === 'out' || direction === 'bot');
}

export function isUnconfirmed({ failureReason }: Stored): boolean {
  return failureReason === UNCONFIRMED_NOTICE;
}

/** How `found` differs from `expected`. */
function compare(expected: string[], found: string[], verb: string): string[] {
  const lost = expected.filter((text) => !found.includes(text));
  const strays = found.filter((text) => !expected.includes(text));
  const repeats = found.filter((text, index) => found.indexOf(text) < index);
  const kept = expected.filter((text) => found.includes(text));
  const early = distinct(found.filter((text) => kept.includes(text))).find((text, index) => text !== kept[index]);
  return [
    ...lost.map((text) => `"${text}" was never ${verb}`),
    ...strays.map((text) => `"${text}" was ${verb}, and should not have been`),
    ...repeats.map((text) => `"${text}" was ${verb} twice`),
    ...(early ? [`"${early}" was ${verb} out of order`] : []),
  ];
}

/** A reply may fail only because the provider refused it, or because its fate cannot be known. */
function findWrongStatus(chat: Chat, reply: Stored): string[] {
  if (reply.status === 'sending') return [`"${reply.text}" is still waiting`];
  const hasCause = isUnconfirmed(reply) ? !chat.idempotent : chat.refused.includes(reply.text);
  return reply.status === 'failed' && !hasCause ? [`"${reply.text}" failed needlessly: ${reply.failureReason}`] : [];
}

/** Each way in which a chat lost, doubled or reordered a message. */
export function findBreaches(chat: Chat): string[] {
  const inbound = textsOf(inboundOf(chat));
  const outbound = outboundOf(chat);
  const mustHaveArrived = (reply: Stored): boolean =>
    isUnconfirmed(reply) ? chat.received.includes(reply.text) : reply.status === 'sent' || reply.status === 'delivered';
  return [
    ...compare(chat.written, chat.inboundIds ? inbound : distinct(inbound), 'stored'),
    ...compare(chat.replies, textsOf(outbound), 'queued'),
    ...compare(distinct(textsOf(outbound.filter(mustHaveArrived))), chat.received, 'received'),
    ...outbound.flatMap((reply) => findWrongStatus(chat, reply)),
  ].map((breach) => `${chat.address} on ${chat.provider}: ${breach}`);
}

/** Each record that a socket's frames left different from a fresh fetch. */
export function findDrift(heard: Map<string, object>, fetched: Map<string, object>): string[] {
  return distinct([...heard.keys(), ...fetched.keys()])
    .filter((id) => !isDeepStrictEqual(heard.get(id), fetched.get(id)))
    .map((id) => `A socket ended with ${JSON.stringify(heard.get(id))}, not ${JSON.stringify(fetched.get(id))}`);
}
