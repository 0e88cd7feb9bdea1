import { answersFor, endpoints } from '@live-chat-crm/contract';
import { RequestError } from '../api';
import type { Chores } from './chores';
import { mergeConversations } from './merge';
import { without } from './records';
import type { Replica } from './replica';
import type { SyncState } from './state';

function forgetLook(state: SyncState, id: string): SyncState {
  return { ...state, pendingReads: without(state.pendingReads, id) };
}

async function reportLook(replica: Replica, id: string): Promise<void> {
  const { conversations, pendingReads, connection, onScreenId } = replica.state;
  // Only after the replay is it known whether more has come.
  if (connection !== 'live' && id !== onScreenId) throw new RequestError(0);
  // If more has come since the look, the count must stand: the server can only clear all of it.
  if (!conversations[id] || conversations[id].unreadCount !== pendingReads[id]) {
    return replica.update((state) => forgetLook(state, id));
  }
  await replica.pull(
    (request) => request(endpoints.markRead, { params: { id } }),
    (state, conversation) => mergeConversations(forgetLook(state, id), [conversation]),
  );
}

/** Clears the unread count of a conversation that is being looked at: here at once, on the server when it can. */
export function noteLook(replica: Replica, chores: Chores, id: string): void {
  const { conversations, pendingReads, me } = replica.state;
  const conversation = conversations[id];
  if (!conversation?.unreadCount || !answersFor(me.id, conversation.assigneeId)) return;
  if (pendingReads[id] === conversation.unreadCount) return;
  replica.update(() => ({ pendingReads: { ...pendingReads, [id]: conversation.unreadCount } }));
  chores.ask(`read ${id}`, 0, () => reportLook(replica, id));
}
