import { createHash } from 'node:crypto';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Attachment } from '@live-chat-crm/contract';
import { DAY, HOUR } from '../clock';
import { newId } from '../db/ids';
import type { Db } from '../db/tables';
import type { Tx } from '../db/tx';
import { secretsMatch } from '../keyring';
import type { Services } from '../services';

export const MEDIA_FOLDER = 'media';
/** Links change only this often, so that devices can cache what they name. Each lasts one to two periods. */
const LINK_PERIOD_MS = 12 * HOUR;
const UPLOAD_KEPT_MS = 7 * DAY;

export interface StoredFile {
  hash: string;
  mime: string;
  name?: string;
}

export type ReadyAttachment = Attachment & StoredFile;
export type FileFacts = Omit<Attachment, 'state' | 'hash' | 'bytes'> & { mime: string };

export interface Upload {
  id: string;
  attachment: ReadyAttachment;
}

/** The member, visitor or channel that may use an upload. */
export interface Uploader {
  workspaceId: string;
  id: string;
}

/** Where a file is, under the media folder. */
export function mediaPath(hash: string): string {
  return `${hash.slice(0, 2)}/${hash}`;
}

/** Files named by their content, and the signed links that serve them. */
export class MediaStore {
  readonly root: string;

  constructor(private readonly services: Pick<Services, 'config' | 'clock' | 'database' | 'keyring' | 'publicUrl'>) {
    this.root = path.join(services.config.dataDir, MEDIA_FOLDER);
  }

  read(hash: string): Promise<Buffer> {
    return readFile(path.join(this.root, mediaPath(hash)));
  }

  async store(uploader: Uploader, bytes: Buffer, facts: FileFacts): Promise<Upload> {
    // No two workspaces share a file, so each can erase its own under its own lock.
    const hash = createHash('sha256').update(uploader.workspaceId).update(bytes).digest('hex');
    const upload: Upload = { id: newId(), attachment: { ...facts, state: 'ready', hash, bytes: bytes.length } };
    // The row comes first: it keeps a prune from erasing the same content meanwhile.
    await this.services.database.write(uploader.workspaceId, ({ db, workspaceId, now }) =>
      db
        .insertInto('uploads')
        .values({
          id: upload.id,
          workspaceId,
          ownerId: uploader.id,
          hash,
          attachment: JSON.stringify(upload.attachment),
          createdAt: now,
        })
        .execute(),
    );
    const file = path.join(this.root, mediaPath(hash));
    await mkdir(path.dirname(file), { recursive: true });
    await writeFile(`${file}.${upload.id}`, bytes, { flush: true });
    await rename(`${file}.${upload.id}`, file);
    return upload;
  }

  async findUpload(db: Db, uploader: Uploader, id: string): Promise<ReadyAttachment | undefined> {
    const row = await db
      .selectFrom('uploads')
      .select('attachment')
      .where('id', '=', id)
      .where('workspaceId', '=', uploader.workspaceId)
      .where('ownerId', '=', uploader.id)
      .executeTakeFirst();
    return row && (JSON.parse(row.attachment) as ReadyAttachment);
  }

  /** Ends an upload's hold on its file. */
  async release(tx: Tx, uploadId: string): Promise<void> {
    const upload = await tx.db.deleteFrom('uploads').where('id', '=', uploadId).returning('hash').executeTakeFirst();
    if (upload) await this.eraseIfUnused(tx, upload.hash);
  }

  async eraseIfUnused({ db }: Tx, hash: string): Promise<void> {
    const use = await db
      .selectFrom('messages')
      .select('id')
      .where('mediaHash', '=', hash)
      .unionAll(db.selectFrom('uploads').select('id').where('hash', '=', hash))
      .unionAll(db.selectFrom('users').select('id').where('avatarHash', '=', hash))
      .limit(1)
      .executeTakeFirst();
    if (!use) await rm(path.join(this.root, mediaPath(hash)), { force: true });
  }

  async pruneUploads(workspaceId: string): Promise<void> {
    const { database, clock } = this.services;
    const old = await database.read
      .selectFrom('uploads')
      .select('id')
      .where('workspaceId', '=', workspaceId)
      .where('createdAt', '<', clock.now() - UPLOAD_KEPT_MS)
      .execute();
    for (const { id } of old) await database.write(workspaceId, (tx) => this.release(tx, id));
  }

  /** A link that needs no token, since images, the widget and providers cannot send one. */
  url({ hash, mime, name = '' }: StoredFile, expiresAt: number = this.defaultExpiry()): string {
    const signature = this.services.keyring.sign('media', hash, mime, name, expiresAt);
    const query = new URLSearchParams({ type: mime, ...(name && { name }), expires: String(expiresAt), signature });
    return `${this.services.publicUrl()}/media/${hash}?${query}`;
  }

  isGoodLink({ hash, mime, name = '' }: StoredFile, expiresAt: number, signature: string): boolean {
    return (
      expiresAt > this.services.clock.now() &&
      secretsMatch(signature, this.services.keyring.sign('media', hash, mime, name, expiresAt))
    );
  }

  private defaultExpiry(): number {
    return (Math.floor(this.services.clock.now() / LINK_PERIOD_MS) + 2) * LINK_PERIOD_MS;
  }
}
