import { isRefusal, ServerError, type Api } from './api';
import { randomHex, type Memory, type Unsent } from './memory';

const MOST_UPLOAD_FAILURES = 2;
const UPLOAD_PROBLEM = 'The image could not be uploaded. Try a smaller one';

export type OutboxEntry = Unsent & { image?: Blob };

/**
 * Messages on their way, in order. Each keeps its id, so the server drops a repeat from a retry or another tab.
 * Texts are stored and outlive the page; an image is too large for that.
 */
export class Outbox {
  private images: (OutboxEntry & { image: Blob })[] = [];
  /** Taken by the server. They are shown from here until the thread has them. */
  private accepted: OutboxEntry[] = [];
  private readonly uploadFailures = new WeakMap<Blob, number>();

  constructor(
    private readonly api: Api,
    private readonly memory: Memory,
  ) {}

  get waiting(): OutboxEntry[] {
    return [...this.texts, ...this.images].sort((a, b) => (a.id < b.id ? -1 : 1));
  }

  get acceptedIds(): string[] {
    return this.accepted.map(({ id }) => id);
  }

  get entries(): OutboxEntry[] {
    return [...this.accepted, ...this.waiting];
  }

  add(content: string | Blob): void {
    const id = this.nextId();
    if (typeof content === 'string') this.memory.set('unsent', [...this.texts, { id, text: content }]);
    else this.images.push({ id, text: '', image: content });
  }

  remove(ids: Set<string>): void {
    const stays = ({ id }: Unsent): boolean => !ids.has(id);
    if (!this.texts.every(stays)) this.memory.set('unsent', this.texts.filter(stays));
    this.images = this.images.filter(stays);
    this.accepted = this.accepted.filter(stays);
  }

  /** With no reason, the message is tried again. */
  setRefusal(id: string, refusal?: string): void {
    const mark = <Entry extends Unsent>(entry: Entry): Entry => (entry.id === id ? { ...entry, refusal } : entry);
    this.memory.set('unsent', this.texts.map(mark));
    this.images = this.images.map(mark);
  }

  /** False when nothing is left to send. Throws if the server cannot be reached. */
  async sendNext(): Promise<boolean> {
    const entry = this.waiting.find(({ refusal }) => !refusal);
    if (!entry) return false;
    const { id, text, image } = entry;
    try {
      await (image ? this.api.sendImage(id, image) : this.api.sendText({ id, text }));
      const isStillShown = this.waiting.some((other) => other.id === id);
      this.remove(new Set([id]));
      if (isStillShown) this.accepted.push(entry);
    } catch (error) {
      if (isRefusal(error)) this.setRefusal(id, error.message);
      else if (image && (await this.isHopeless(image, error))) this.setRefusal(id, UPLOAD_PROBLEM);
      else throw error;
    }
    return true;
  }

  /** A proxy's size limit looks like a lost connection, and would hold up every later message for good. */
  private async isHopeless(image: Blob, error: unknown): Promise<boolean> {
    if (error instanceof ServerError && error.retryAfterMs > 0) return false;
    // This throws if the connection really is lost.
    await this.api.profile();
    const failures = (this.uploadFailures.get(image) ?? 0) + 1;
    this.uploadFailures.set(image, failures);
    return failures >= MOST_UPLOAD_FAILURES;
  }

  private get texts(): Unsent[] {
    return this.memory.get('unsent') ?? [];
  }

  /** Ids sort in the order of writing, whatever the clock does. */
  private nextId(): string {
    const previous = parseInt(this.waiting.pop()?.id ?? '0', 10);
    return `${Math.max(Date.now(), previous + 1)}-${randomHex(8)}`;
  }
}
