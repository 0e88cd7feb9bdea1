import { newId } from '../../db/ids';
import { insertRow, prepared } from '../../db/prepared';
import type { Tx } from '../../db/tx';
import type { InboundUpdate, RemoteMedia } from './updates';

/** Work for after a provider has had its answer. It is stored, so it survives a restart. */
export type Task =
  | { type: 'media'; messageId: string; media: RemoteMedia }
  | { type: 'profile'; conversationId: string }
  /** An update that came before the message that it is about. */
  | { type: 'held'; update: InboundUpdate };

export async function addJob(
  tx: Tx,
  channelId: string,
  task: Task,
  wait: { awaitedId: string; ms: number } | null = null,
): Promise<void> {
  const job = {
    id: newId(),
    channelId,
    task: JSON.stringify(task),
    awaitedId: wait?.awaitedId ?? null,
    attempts: 0,
    dueAt: tx.now + (wait?.ms ?? 0),
  };
  await insertRow(tx.db, 'channelJobs', job);
  tx.signal('channelJobs', channelId);
}

const jobsAwaiting = prepared((db, channelId: string, awaitedId: string) =>
  db
    .selectFrom('channelJobs')
    .select(['id', 'task'])
    .where('awaitedId', '=', awaitedId)
    .where('channelId', '=', channelId),
);

/** Removes and returns the updates that waited for a provider's id, oldest first. */
export async function takeHeldUpdates({ db }: Tx, channelId: string, awaitedId: string): Promise<InboundUpdate[]> {
  const jobs = await jobsAwaiting(db, channelId, awaitedId);
  if (jobs.length === 0) return [];
  await db
    .deleteFrom('channelJobs')
    .where(
      'id',
      'in',
      jobs.map((job) => job.id),
    )
    .execute();
  return jobs
    .sort((first, second) => first.id.localeCompare(second.id))
    .map((job) => (JSON.parse(job.task) as { update: InboundUpdate }).update);
}
