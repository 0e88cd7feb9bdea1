import { setTimeout as sleep } from 'node:timers/promises';
import type { Attachment } from '@live-chat-crm/contract';
import { MINUTE, SECOND } from '../../clock';
import { learnFromSender } from '../../contacts/senderContact';
import type { ChannelJobRow } from '../../db/tables';
import type { Tx } from '../../db/tx';
import { readConversation } from '../../inbox/conversations';
import { attachmentColumns, attachmentOf, changeMessage, findMessage } from '../../inbox/messages';
import { describeImage } from '../../media/images';
import type { FileFacts } from '../../media/mediaStore';
import type { Services } from '../../services';
import { Worker } from '../../worker';
import { askProvider, backoffMs, PROVIDER_TIMEOUT_MS } from '../faults';
import { ProviderError, type DownloadedMedia, type Link } from '../transport';
import { applyUpdate } from './ingest';
import type { Task } from './jobs';
import type { RemoteMedia } from './updates';

const DOWNLOAD_TIMEOUT_MS = 2 * MINUTE;
const JOBS_AT_ONCE = 4;
/** About an hour, with the backoff. */
const MAX_ATTEMPTS = 64;

/** The part of a job that runs in the transaction which removes it. */
type Finish = (tx: Tx) => Promise<unknown>;

/** The bytes decide what is an image, whatever the provider calls it. */
async function describeDownload(
  remote: RemoteMedia,
  { bytes, mime = remote.mime }: DownloadedMedia,
): Promise<FileFacts> {
  const image = remote.kind === 'image' ? await describeImage(bytes) : null;
  const playable = /^(audio|video)\/[a-z0-9.-]+/.exec(mime?.toLowerCase() ?? '')?.[0];
  if (image) return image;
  return { kind: remote.kind === 'image' ? 'file' : remote.kind, mime: playable ?? 'application/octet-stream' };
}

async function setAttachment(tx: Tx, messageId: string, change: (current: Attachment) => Attachment): Promise<void> {
  const message = await findMessage(tx.db, messageId);
  const current = message && attachmentOf(message);
  if (current) await changeMessage(tx, message, attachmentColumns(change(current)));
}

/** Runs one channel's stored jobs. A fetch that fails for good costs the file or the name, never the message. */
export class JobRunner {
  private readonly worker: Worker;
  private readonly underWay = new Map<string, Promise<void>>();

  constructor(
    private readonly services: Services,
    private readonly channelId: string,
    private readonly tenure: { readonly isHeld: boolean },
    private readonly aborted: AbortSignal,
  ) {
    this.worker = new Worker('channel jobs', services, () => this.startDueJobs());
  }

  readonly wake = (): void => this.worker.wake();

  async stop(): Promise<void> {
    await this.worker.stop();
    await Promise.all(this.underWay.values());
  }

  private async startDueJobs(): Promise<number | null> {
    const { database, channels, clock, log } = this.services;
    const link = channels.get(this.channelId)?.link;
    if (!link || !this.tenure.isHeld) return null;
    const jobs = await database.read
      .selectFrom('channelJobs')
      .selectAll()
      .where('channelId', '=', link.id)
      .orderBy('dueAt')
      .limit(JOBS_AT_ONCE + 1)
      .execute();
    for (const job of jobs.filter(({ id }) => !this.underWay.has(id))) {
      if (job.dueAt > clock.now()) return job.dueAt;
      if (this.underWay.size >= JOBS_AT_ONCE) break;
      const done = this.run(link, job)
        .catch(async (err: unknown) => {
          log.error({ err }, 'A channel job failed, and will be tried again');
          await sleep(SECOND);
        })
        .finally(() => {
          this.underWay.delete(job.id);
          this.wake();
        });
      this.underWay.set(job.id, done);
    }
    return null;
  }

  private async run(link: Link, job: ChannelJobRow): Promise<void> {
    const task = JSON.parse(job.task) as Task;
    const outcome = await this.perform(link, task).catch((err: unknown) => {
      this.services.log.error({ err }, 'A channel job could not store its result');
      return new ProviderError('temporary', 'The result could not be stored');
    });
    if (this.aborted.aborted) return;
    await this.services.database.write(link.workspaceId, async (tx) => {
      if (
        outcome instanceof ProviderError &&
        ['temporary', 'unknown'].includes(outcome.kind) &&
        job.attempts < MAX_ATTEMPTS
      ) {
        await tx.db
          .updateTable('channelJobs')
          .set({ attempts: job.attempts + 1, dueAt: tx.now + backoffMs(job.attempts) })
          .where('id', '=', job.id)
          .execute();
        return;
      }
      const { numDeletedRows } = await tx.db.deleteFrom('channelJobs').where('id', '=', job.id).executeTakeFirst();
      if (numDeletedRows === 0n) return;
      if (!(outcome instanceof ProviderError)) await outcome(tx);
      else if (task.type === 'media')
        await setAttachment(tx, task.messageId, (current) => ({ ...current, state: 'failed' }));
    });
  }

  private async perform(link: Link, task: Task): Promise<Finish | ProviderError> {
    if (task.type === 'media') return this.download(link, task.messageId, task.media);
    if (task.type === 'profile') return this.lookUpProfile(link, task.conversationId);
    // An echo that was not ours is a message in its own right; anything else has waited in vain.
    return async (tx) => task.update.type === 'message' && applyUpdate(this.services, tx, link, task.update);
  }

  private async download(link: Link, messageId: string, remote: RemoteMedia): Promise<Finish | ProviderError> {
    const { media } = this.services;
    const file = await askProvider(
      link,
      async (signal) => link.transport.fetchMedia?.(link, remote.ref, this.services, signal),
      DOWNLOAD_TIMEOUT_MS,
      this.aborted,
    );
    if (file instanceof ProviderError) return file;
    if (!file) return new ProviderError('permanent', 'This channel cannot fetch files');
    const upload = await media.store(link, file.bytes, await describeDownload(remote, file));
    return async (tx) => {
      await setAttachment(tx, messageId, ({ name }) => ({ ...upload.attachment, name }));
      await media.release(tx, upload.id);
    };
  }

  private async lookUpProfile(link: Link, conversationId: string): Promise<Finish | ProviderError> {
    const { address } = await readConversation(this.services.database.read, conversationId);
    const profile = await askProvider(
      link,
      async (signal) => link.transport.fetchProfile?.(link, address, this.services, signal),
      PROVIDER_TIMEOUT_MS,
      this.aborted,
    );
    if (profile instanceof ProviderError) return profile;
    return async (tx) =>
      learnFromSender(tx, await readConversation(tx.db, conversationId), { ...profile, ids: [], address });
  }
}
