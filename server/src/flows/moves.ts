import { updateRows } from '../db/manyRows';
import type { ConversationRow } from '../db/tables';
import type { Tx } from '../db/tx';
import { queueMessages, type OutboundDraft } from '../inbox/sending';
import type { SubscriptionRow } from './rows';

export const AT_REST = { currentStepId: null, waitStartedAt: null, dueAt: null } as const;

/** Where a subscription stops next, and the message that it puts in the outbox as it does. Not stored yet. */
export interface Move {
  after: SubscriptionRow;
  send?: [ConversationRow, OutboundDraft];
}

/** Three statements at most, however many the moves are. */
export async function storeMoves(tx: Tx, moves: Move[]): Promise<void> {
  await queueMessages(
    tx,
    moves.flatMap(({ send }) => (send ? [send] : [])),
  );
  const places = new Map<string, Partial<SubscriptionRow>>();
  for (const { after } of moves) {
    const { conversationId, stepsLeft, lastKnownStepId, currentStepId, waitStartedAt, dueAt, finishReason } = after;
    places.set(after.id, {
      conversationId,
      stepsLeft,
      lastKnownStepId,
      currentStepId,
      waitStartedAt,
      dueAt,
      finishReason,
    });
    tx.emit('subscriptions.changed', after.contactId);
    if (dueAt !== null) tx.signal('flowSteps', tx.workspaceId);
  }
  await updateRows(tx.db, 'flowSubscriptions', places);
}
