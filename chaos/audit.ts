import { setTimeout as sleep } from 'node:timers/promises';
import { endpoints, type Conversation } from '@live-chat-crm/contract';
import { eventually } from '../server/src/testing/eventually';
import { findBreaches, findDrift, inboundOf, isUnconfirmed, outboundOf, type Chat } from './history';
import type { Listener } from './listener';
import type { Stage } from './stage';
import { addressIn } from './traffic';

/** Longer than the longest wait between two tries of a send. */
const STANDSTILL_MS = 90_000;
const LOOK_EVERY_MS = 500;

async function fetchConversations({ admin }: Stage): Promise<Conversation[]> {
  const conversations: Conversation[] = [];
  let cursor: string | undefined;
  do {
    const page = await admin.call(endpoints.listConversations, { query: { cursor, limit: 100 } });
    conversations.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return conversations;
}

/** Fills in each chat's thread, and returns every conversation and message by id. */
async function fetchEverything(stage: Stage, chats: Chat[]): Promise<Map<string, object>> {
  const records = new Map<string, object>();
  for (const chat of chats) chat.thread = [];
  for (const conversation of await fetchConversations(stage)) {
    const thread = await stage.admin.thread(conversation.id);
    for (const record of [conversation, ...thread]) records.set(record.id, record);
    chats.find(({ address }) => address === addressIn(thread[0]?.text ?? ''))?.thread.push(...thread);
  }
  return records;
}

function hasSettled(chat: Chat): boolean {
  const outbound = outboundOf(chat);
  return (
    inboundOf(chat).some(({ text }) => text === chat.written.at(-1)) &&
    outbound.length >= chat.replies.length &&
    outbound.every(({ status }) => status !== 'sending')
  );
}

/**
 * Waits until nothing is under way and every socket has caught up, for as long as the event log keeps moving. It only
 * reads, so it wakes no worker that has overslept.
 */
async function fetchWhenCalm(stage: Stage, chats: Chat[], listeners: Listener[]): Promise<Map<string, object>> {
  const latestSeq = (): Promise<number> => eventually(() => stage.admin.latestSeq());
  let last = { seq: -1, since: 0 };
  for (; ; await sleep(LOOK_EVERY_MS)) {
    const seq = await latestSeq();
    for (const listener of listeners) listener.ping();
    if (seq !== last.seq) {
      last = { seq, since: Date.now() };
      continue;
    }
    const records = await eventually(() => fetchEverything(stage, chats));
    const isCalm = chats.every(hasSettled) && listeners.every(({ upTo }) => upTo === seq);
    if (seq === (await latestSeq()) && (isCalm || Date.now() - last.since > STANDSTILL_MS)) return records;
  }
}

function countMessages(stage: Stage, chat: Chat): void {
  stage.count('Inbound: acknowledged', chat.written.length);
  if (!chat.inboundIds)
    stage.count('Inbound: repeats of an SMS with no id', inboundOf(chat).length - chat.written.length);
  for (const reply of outboundOf(chat)) {
    stage.count(reply.direction === 'bot' ? 'Outbound: from flows' : 'Outbound: from agents');
    const fate = chat.received.includes(reply.text) ? 'received' : 'not received';
    stage.count(`Outcome: ${isUnconfirmed(reply) ? `unconfirmed, ${fate}` : reply.status}`);
  }
}

/** Holds what the server says, through its API, against what customers, agents and sockets saw. */
export async function audit(stage: Stage, chats: Chat[], listeners: Listener[]): Promise<void> {
  const fetched = await fetchWhenCalm(stage, chats, listeners);
  for (const chat of chats) countMessages(stage, chat);
  stage.breaches.push(
    ...chats.flatMap(findBreaches),
    ...listeners.flatMap(({ records }) => findDrift(records, fetched)),
    ...stage.installation.nodes.flatMap(({ crashes }) => crashes.map((output) => `A node crashed: ${output}`)),
  );
}
