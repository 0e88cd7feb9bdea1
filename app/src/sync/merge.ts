import type { Contact, Conversation, Message, Page, User } from '@live-chat-crm/contract';
import { isNewer, mapValues, upsert, without } from './records';
import type { SyncState, Thread } from './state';

// Pure steps from one state to the next. Each may be applied twice, and each keeps the identity of
// the records that it does not change, so that only their rows are drawn again.

export function mergeConversations(state: SyncState, copies: Conversation[]): SyncState {
  const newer = copies.filter((copy) => isNewer(copy, state.conversations[copy.id]));
  if (newer.length === 0) return state;
  return {
    ...state,
    conversations: { ...state.conversations, ...Object.fromEntries(newer.map((copy) => [copy.id, copy])) },
    outOfSight: newer.reduce((ids, { id }) => without(ids, id), state.outOfSight),
  };
}

/** The thread goes even if sight has come back since `seq`, as it missed the messages in between. */
export function loseSight(state: SyncState, id: string, seq = Infinity): SyncState {
  const emptied = { ...state, threads: without(state.threads, id), pendingReads: without(state.pendingReads, id) };
  if ((state.conversations[id]?.revision ?? 0) > seq) return emptied;
  return {
    ...emptied,
    conversations: without(state.conversations, id),
    outOfSight: { ...state.outOfSight, [id]: true },
  };
}

export function changeThread(state: SyncState, id: string, change: (thread: Thread) => Thread): SyncState {
  const thread = state.threads[id];
  return thread ? { ...state, threads: { ...state.threads, [id]: change(thread) } } : state;
}

export function changeMessage(
  state: SyncState,
  { id, conversationId }: Pick<Message, 'id' | 'conversationId'>,
  change: (message: Message) => Message,
): SyncState {
  return changeThread(state, conversationId, (thread) => ({
    ...thread,
    messages: thread.messages.map((message) => (message.id === id ? change(message) : message)),
  }));
}

function combine(held: Message[], copies: Message[]): Message[] {
  const byId = new Map(held.map((message) => [message.id, message]));
  for (const copy of copies) {
    const message = byId.get(copy.id);
    // An attachment's address expires, and is renewed with no new revision.
    const renewed = copy.revision === message?.revision && copy.attachmentUrl !== message.attachmentUrl;
    if (renewed || isNewer(copy, message)) byId.set(copy.id, copy);
  }
  return [...byId.values()].sort((a, b) => a.position - b.position);
}

/** A message that the server has is no longer unsent, whether or not the reply to its POST arrived. */
function settleOutbox(state: SyncState, stored: Message[]): SyncState {
  const outbox = state.outbox.filter((entry) => !stored.some(({ id }) => id === entry.id));
  return outbox.length === state.outbox.length ? state : { ...state, outbox };
}

export function mergeMessage(state: SyncState, message: Message): SyncState {
  return changeThread(settleOutbox(state, [message]), message.conversationId, (thread) => {
    const leavesGap = thread.hasOlder && message.position < (thread.messages[0]?.position ?? 0);
    return leavesGap ? thread : { ...thread, messages: combine(thread.messages, [message]) };
  });
}

export function mergeThreadPage(state: SyncState, id: string, page: Page<Message>, isNewest: boolean): SyncState {
  const held = state.threads[id];
  if (!held && !isNewest) return state;
  const reachesFurthest = (page.items.at(-1)?.position ?? -Infinity) <= (held?.messages[0]?.position ?? Infinity);
  const start = held && !reachesFurthest ? held : { hasOlder: page.nextCursor !== null, olderCursor: page.nextCursor };
  const thread = { ...start, messages: combine(held?.messages ?? [], page.items) };
  return { ...settleOutbox(state, page.items), threads: { ...state.threads, [id]: thread } };
}

export function mergeContact(state: SyncState, contact: Contact): SyncState {
  if (!isNewer(contact, state.contacts[contact.id])) return state;
  return { ...state, contacts: { ...state.contacts, [contact.id]: contact } };
}

export function mergeUser(state: SyncState, user: User): SyncState {
  return { ...state, users: upsert(state.users, user), me: user.id === state.me.id ? user : state.me };
}

export function dropUser(state: SyncState, userId: string): SyncState {
  return { ...state, users: state.users.filter(({ id }) => id !== userId) };
}

export function dropTag(state: SyncState, tagId: string): SyncState {
  const untag = <Tagged extends { tagIds: string[] }>(record: Tagged): Tagged =>
    record.tagIds.includes(tagId) ? { ...record, tagIds: record.tagIds.filter((id) => id !== tagId) } : record;
  return {
    ...state,
    tags: state.tags.filter(({ id }) => id !== tagId),
    conversations: mapValues(state.conversations, untag),
    contacts: mapValues(state.contacts, untag),
  };
}
