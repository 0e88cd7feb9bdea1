import type { MergePreview } from '@live-chat-crm/contract';
import type { ContactRow, Db } from '../db/tables';
import type { Tx } from '../db/tx';
import { invalid } from '../http/apiError';
import { summarizeContact } from '../inbox/contactSummary';
import { changeConversation, conversationsOfContact } from '../inbox/conversations';
import type { Services } from '../services';
import { changeContact, requireContact, tagIdsOf, toContact } from './contacts';
import { isSamePhone, mergedFields } from './mergedFields';
import { addTag, removeTag } from './tagging';

interface MergePair {
  target: ContactRow;
  source: ContactRow;
}

export async function requirePair(db: Db, workspaceId: string, targetId: string, sourceId: string): Promise<MergePair> {
  const target = await requireContact(db, workspaceId, targetId);
  const source = await requireContact(db, workspaceId, sourceId);
  if (target.id === source.id) throw invalid('sourceId', 'These are one contact already');
  return { target, source };
}

export async function previewMerge(db: Db, { target, source }: MergePair): Promise<MergePreview> {
  const ids = [target.id, source.id];
  const conversations = await db.selectFrom('conversations').select('id').where('contactId', 'in', ids).execute();
  const flows = await db
    .selectFrom('flowSubscriptions')
    .select('flowId')
    .distinct()
    .where('contactId', 'in', ids)
    .execute();
  return {
    contact: toContact({ ...target, ...mergedFields(target, source) }, await tagIdsOf(db, ids)),
    conversationCount: conversations.length,
    subscriptionCount: flows.length,
  };
}

/** Nothing is deleted: the source keeps its own fields, and points at the target. */
export async function mergeContacts({ hooks }: Services, tx: Tx, { target, source }: MergePair): Promise<void> {
  // Later than both, so that a form opened on either contact is stale.
  const updatedAt = Math.max(target.updatedAt, source.updatedAt + 1);
  const merged = await changeContact(tx, { ...target, updatedAt }, mergedFields(target, source));
  const tagIds = await tagIdsOf(tx.db, [source.id]);
  for (const tagId of tagIds) await addTag(tx, merged, tagId);

  const summary = await summarizeContact(tx.db, merged);
  for (const conversation of await conversationsOfContact(tx.db, source.id))
    await changeConversation(tx, conversation, { ...summary, contactId: merged.id });
  for (const tagId of tagIds) await removeTag(tx, source, tagId);

  // A second number goes on linking through the source. The target's own is now for its agents to change.
  const phoneTrusted = isSamePhone(source.phone, merged.phone) ? 0 : source.phoneTrusted;
  await changeContact(tx, source, { mergedIntoId: merged.id, phoneTrusted });
  for (const hook of hooks) await hook.contactsMerged?.(tx, merged, source);
}
