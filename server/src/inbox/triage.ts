import { answersFor, type ConversationStatus } from '@live-chat-crm/contract';
import type { ConversationRow } from '../db/tables';
import type { Tx } from '../db/tx';
import { changeConversation } from './conversations';
import { addNote, type Author } from './notes';

function describeAssignment(assignee: Author | null, actor: Author): string {
  if (!assignee) return `${actor.displayName} unassigned this conversation`;
  return `${actor.displayName} assigned this conversation to ${assignee.id === actor.id ? 'themselves' : assignee.displayName}`;
}

export async function assign(
  tx: Tx,
  conversation: ConversationRow,
  assignee: Author | null,
  actor: Author,
): Promise<ConversationRow> {
  const assigneeId = assignee?.id ?? null;
  if (conversation.assigneeId === assigneeId) return conversation;
  const assigned = await changeConversation(
    tx,
    conversation,
    { assigneeId },
    { from: conversation.assigneeId, to: assigneeId, by: actor.id },
  );
  await addNote(tx, assigned, { kind: 'assigned', assigneeId }, describeAssignment(assignee, actor), actor);
  return assigned;
}

export async function setStatus(
  tx: Tx,
  conversation: ConversationRow,
  status: ConversationStatus,
  actor: Author,
): Promise<ConversationRow> {
  if (conversation.status === status) return conversation;
  const kind = status === 'closed' ? 'closed' : 'reopened';
  const changed = await changeConversation(tx, conversation, { status });
  await addNote(tx, changed, { kind }, `${actor.displayName} ${kind} this conversation`, actor);
  return changed;
}

/** A look at a teammate's conversation leaves their count alone. */
export async function markRead(tx: Tx, conversation: ConversationRow, reader: Author): Promise<ConversationRow> {
  if (conversation.unreadCount === 0 || !answersFor(reader.id, conversation.assigneeId)) return conversation;
  return changeConversation(tx, conversation, { unreadCount: 0 });
}
