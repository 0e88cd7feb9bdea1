import { PAUSE_MS, type Note } from '@live-chat-crm/contract';
import { isoTime } from '../clock';
import type { ConversationRow } from '../db/tables';
import type { Tx } from '../db/tx';
import type { Services } from '../services';
import { changeConversation } from './conversations';
import { changeMessage, findMessage } from './messages';
import { addNote, noteColumns, type Author } from './notes';

export function isPausedAt({ automationPausedUntil }: ConversationRow, now: number): boolean {
  return automationPausedUntil !== null && now < automationPausedUntil;
}

/** Starts the pause or pushes it forward. Each pause has one note, which follows it. */
export async function pauseAutomation(
  { hooks }: Services,
  tx: Tx,
  conversation: ConversationRow,
): Promise<ConversationRow> {
  const automationPausedUntil = tx.now + PAUSE_MS;
  const note: Note = { kind: 'paused', until: isoTime(automationPausedUntil) };
  const text = `Automation paused until ${note.until.slice(11, 16)} UTC`;
  const current =
    isPausedAt(conversation, tx.now) &&
    conversation.pauseNoteId &&
    (await findMessage(tx.db, conversation.pauseNoteId));
  const stored = current
    ? await changeMessage(tx, current, noteColumns(note, text))
    : await addNote(tx, conversation, note, text);

  const paused = await changeConversation(tx, conversation, { automationPausedUntil, pauseNoteId: stored.id });
  for (const hook of hooks) await hook.automationPaused?.(tx, paused);
  return paused;
}

export async function resumeAutomation(
  { hooks }: Services,
  tx: Tx,
  conversation: ConversationRow,
  admin: Author,
): Promise<ConversationRow> {
  if (conversation.automationPausedUntil === null) return conversation;
  if (isPausedAt(conversation, tx.now))
    await addNote(tx, conversation, { kind: 'resumed' }, `${admin.displayName} resumed automation`, admin);
  const resumed = await changeConversation(tx, conversation, { automationPausedUntil: null, pauseNoteId: null });
  for (const hook of hooks) await hook.automationResumed?.(tx, resumed);
  return resumed;
}
