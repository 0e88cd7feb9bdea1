import { endpoints } from '@live-chat-crm/contract';
import { hasStatus } from '../api';
import type { AccountStorage } from './accountStorage';
import { backoffMs } from './backoff';
import { post, refusalIn } from './deliver';
import { inOrder, OUTBOX_VERSION, storedEntrySchema, type OutboxEntry } from './outboxEntry';
import type { Cancel, Device, LocalImage } from './ports';
import { ignoreFailure } from './records';
import type { Replica } from './replica';
import { oneAtATime } from './turns';

const PREFIX = 'outbox|';
/** How long another tab has to send what it queued. Nothing tells when a tab closes. */
const TAKE_OVER_MS = 10_000;

export interface Outgoing {
  kind?: OutboxEntry['kind'];
  text: string;
  image?: LocalImage | null;
}

/** One conversation's sending: a request is under way, or it waits to try again. */
interface Lane {
  tries: number;
  /** The last tries that all got a 500. */
  serverFaults: number;
  cancelWait?: Cancel;
}

/** Sends each conversation's messages one at a time, in order. The server ignores a repeated id, so retries are safe. */
export class Outbox {
  private readonly replica: Replica;
  private readonly storage: AccountStorage;
  private readonly device: Device;
  private readonly lanes = new Map<string, Lane>();
  private readonly inTurn = oneAtATime();
  private lastQueuedAt = 0;
  private stopped = false;

  constructor(replica: Replica, storage: AccountStorage, device: Device) {
    this.replica = replica;
    this.storage = storage;
    this.device = device;
    // An entry leaves the state when its message arrives, by reply or by event, or when it is discarded.
    replica.store.subscribe(({ outbox }, before) => {
      if (outbox === before.outbox) return;
      const kept = new Set(outbox.map(({ id }) => id));
      for (const entry of before.outbox) if (!kept.has(entry.id)) this.erase(entry).catch(ignoreFailure);
    });
  }

  async restore(): Promise<void> {
    const stored = await Promise.all((await this.storage.keys(PREFIX)).map((key) => this.storage.read(key)));
    const entries = stored.flatMap((value) => storedEntrySchema.safeParse(value).data ?? []);
    const outbox = await Promise.all(inOrder(entries).map((one) => this.located(one)));
    this.lastQueuedAt = outbox.at(-1)?.queuedAt ?? 0;
    this.replica.update(() => ({ outbox }));
  }

  /** Takes in what another tab did to a stored key. That tab sends what it queued, and this one if it does not. */
  follow(key: string): void {
    if (!key.startsWith(PREFIX)) return;
    void this.inTurn(async () => {
      const stored = storedEntrySchema.safeParse(await this.storage.read(key)).data;
      const shown = stored ? [await this.located(stored)] : [];
      const hasArrived =
        stored && this.replica.state.threads[stored.conversationId]?.messages.some(({ id }) => id === stored.id);
      if (hasArrived) return;
      this.replica.update(({ outbox }) => ({
        outbox: inOrder([...outbox.filter(({ id }) => PREFIX + id !== key), ...shown]),
      }));
      if (stored) this.device.clock.after(TAKE_OVER_MS, () => this.sendNext(stored.conversationId));
    });
  }

  /** Resolves once the message is stored and shown. If it rejects, nothing was queued. */
  add(conversationId: string, { kind = 'message', text, image }: Outgoing): Promise<void> {
    const entry: OutboxEntry = {
      version: OUTBOX_VERSION,
      id: this.device.newId(),
      conversationId,
      contactName: this.replica.state.conversations[conversationId]?.contactName ?? '',
      kind,
      text,
      image: image ? { mimeType: image.mimeType, width: image.width, height: image.height } : null,
      attachmentId: null,
      queuedAt: this.nextQueuedAt(),
      failure: null,
    };
    // In turn, so that a text does not overtake an image that is slower to store.
    return this.inTurn(async () => {
      if (image) await this.device.images.keep(entry.id, image);
      const shown = await this.located(entry);
      await this.store(entry).catch((error: unknown) => this.erase(entry).then(() => Promise.reject(error)));
      this.replica.update(({ outbox }) => ({ outbox: [...outbox, shown] }));
      this.sendNext(conversationId);
    });
  }

  /** A failed message joins the end of the queue, which is where the customer will see it. */
  retry(id: string): void {
    const entry = this.find(id);
    if (!entry?.failure) return;
    this.amend(id, { failure: null, attachmentId: null, queuedAt: this.nextQueuedAt() });
    this.sendNext(entry.conversationId);
  }

  /** Only a failed message can be discarded: any other may have reached the server already. */
  discard(id: string): void {
    this.replica.update(({ outbox }) => ({ outbox: outbox.filter((entry) => entry.id !== id || !entry.failure) }));
  }

  /** Sends whatever waits, without waiting out a backoff. */
  flush(): void {
    for (const [conversationId, { cancelWait }] of this.lanes) {
      cancelWait?.();
      if (cancelWait) this.lanes.delete(conversationId);
    }
    for (const { conversationId } of this.replica.state.outbox) this.sendNext(conversationId);
  }

  /** Resolves once every message that was being added is stored. */
  stop(): Promise<void> {
    this.stopped = true;
    for (const lane of this.lanes.values()) lane.cancelWait?.();
    return this.inTurn(async () => undefined);
  }

  private sendNext(conversationId: string, waited?: Lane): void {
    const { outbox, connection } = this.replica.state;
    if (this.stopped || connection === 'offline' || this.lanes.has(conversationId)) return;
    const entry = outbox.find((one) => one.conversationId === conversationId && !one.failure);
    if (!entry) return;

    const lane: Lane = { tries: (waited?.tries ?? 0) + 1, serverFaults: waited?.serverFaults ?? 0 };
    const release = (unsettled?: Lane): void => {
      this.lanes.delete(conversationId);
      this.sendNext(conversationId, unsettled);
    };
    this.lanes.set(conversationId, lane);
    void this.attempt(entry, lane).then((isSettled) => {
      if (isSettled || this.stopped) return release();
      const { clock } = this.device;
      lane.cancelWait = clock.after(backoffMs(lane.tries, clock.random()), () => release(lane));
    });
  }

  /** False if the entry is to be tried again. */
  private async attempt(entry: OutboxEntry, lane: Lane): Promise<boolean> {
    try {
      await post(this.replica.call, { ...entry, attachmentId: entry.attachmentId ?? (await this.upload(entry)) });
    } catch (error) {
      lane.serverFaults = hasStatus(error, 500) ? lane.serverFaults + 1 : 0;
      const failure = refusalIn(error, lane.serverFaults);
      if (failure) this.amend(entry.id, { failure });
    }
    return this.find(entry.id)?.failure !== null;
  }

  private async upload({ id, image }: OutboxEntry): Promise<string | null> {
    if (!image) return null;
    const file = await this.device.images.read(id, image.mimeType);
    const { id: attachmentId } = await this.replica.call(endpoints.uploadImage, { file });
    this.amend(id, { attachmentId });
    return attachmentId;
  }

  private amend(id: string, changes: Partial<OutboxEntry>): void {
    const held = this.find(id);
    if (!held) return;
    const entry = { ...held, ...changes };
    this.store(entry).catch(ignoreFailure);
    this.replica.update(({ outbox }) => ({
      outbox: inOrder(outbox.map((one) => (one === held ? entry : one))),
    }));
  }

  private find(id: string): OutboxEntry | undefined {
    return this.replica.state.outbox.find((entry) => entry.id === id);
  }

  private nextQueuedAt(): number {
    this.lastQueuedAt = Math.max(this.lastQueuedAt + 1, this.device.clock.now());
    return this.lastQueuedAt;
  }

  private async located(entry: OutboxEntry): Promise<OutboxEntry> {
    return entry.image
      ? { ...entry, imageUri: await this.device.images.locate(entry.id).catch(() => undefined) }
      : entry;
  }

  private store(entry: OutboxEntry): Promise<void> {
    return this.storage.write(PREFIX + entry.id, JSON.stringify(storedEntrySchema.parse(entry)));
  }

  private async erase({ id, image }: OutboxEntry): Promise<void> {
    await this.storage.remove(PREFIX + id);
    if (image) await this.device.images.drop(id);
  }
}
