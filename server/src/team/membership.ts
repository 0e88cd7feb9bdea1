import type { Role } from '@live-chat-crm/contract';
import { revokeLinksBy, revokeLinksFor } from '../auth/oneTimeCodes';
import { endSessions, type Caller } from '../auth/sessions';
import type { UserRow } from '../db/tables';
import type { Tx } from '../db/tx';
import { ApiError } from '../http/apiError';
import { assign } from '../inbox/triage';
import { changeMember } from './members';

async function endAdminRights(tx: Tx, member: UserRow): Promise<void> {
  if (member.role !== 'admin') return;
  const otherAdmin = await tx.db
    .selectFrom('users')
    .select('id')
    .where('workspaceId', '=', tx.workspaceId)
    .where('role', '=', 'admin')
    .where('removedAt', 'is', null)
    .where('id', '!=', member.id)
    .executeTakeFirst();
  if (!otherAdmin) throw new ApiError('conflict', 'A workspace needs an admin. Make someone else one first');
  await revokeLinksBy(tx, member.id);
}

export async function changeRole(tx: Tx, member: UserRow, role: Role): Promise<UserRow> {
  if (member.role === role) return member;
  await endAdminRights(tx, member);
  tx.emit('reset', member.id);
  return changeMember(tx, member, { role });
}

/** The row stays, so that signing in can tell a former member to ask for an invite. */
export async function removeMember(tx: Tx, member: UserRow, admin: Caller): Promise<void> {
  await endAdminRights(tx, member);
  await tx.db.updateTable('users').set({ removedAt: tx.now }).where('id', '=', member.id).execute();
  tx.emit('user.removed', member.id);
  await endSessions(tx, member.id);
  await revokeLinksFor(tx, member.email);
  const theirs = await tx.db
    .selectFrom('conversations')
    .selectAll()
    .where('workspaceId', '=', tx.workspaceId)
    .where('assigneeId', '=', member.id)
    .execute();
  for (const conversation of theirs) await assign(tx, conversation, null, admin);
}
