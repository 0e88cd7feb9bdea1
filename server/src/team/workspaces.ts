import type { Workspace } from '@live-chat-crm/contract';
import { isoTime } from '../clock';
import type { Db, WorkspaceRow } from '../db/tables';
import type { Tx } from '../db/tx';
import type { Services } from '../services';

export function toWorkspace(row: WorkspaceRow): Workspace {
  return {
    id: row.id,
    name: row.name,
    createdAt: isoTime(row.createdAt),
    agentsSeeAll: row.agentsSeeAll === 1,
    businessDescription: row.businessDescription,
    flowsSuspended: row.flowsSuspended === 1,
  };
}

export function readWorkspace(db: Db, id: string): Promise<WorkspaceRow> {
  return db.selectFrom('workspaces').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
}

export async function createWorkspace({ hooks }: Services, tx: Tx, name: string): Promise<void> {
  await tx.db
    .insertInto('workspaces')
    .values({
      id: tx.workspaceId,
      name,
      createdAt: tx.now,
      agentsSeeAll: 0,
      businessDescription: '',
      flowsSuspended: 0,
      lastSeq: 0,
      prunedSeq: 0,
    })
    .execute();
  for (const hook of hooks) await hook.workspaceCreated?.(tx);
}
