import type { VisitorDetails, VisitorMessage } from '@live-chat-crm/contract';
import { ServerError, type Api } from './api';
import { Errand } from './errand';
import { LiveLink } from './liveLink';
import { randomHex, type Memory } from './memory';
import { Outbox } from './outbox';
import { EMPTY_THREAD, repliesAfter, withLatest, withOlder } from './thread';

/** Where no socket gets through. */
const POLL_MS = { watched: 3000, unwatched: 15_000 };

/** The visitor's side of one conversation. It knows nothing of the page. */
export class Chat {
  thread = EMPTY_THREAD;
  isOpen = false;
  readonly outbox: Outbox;
  private polledAt = 0;
  private onChange = (): void => {};
  private readonly refresh = new Errand(
    () => this.fetchLatest(),
    () => this.onChange(),
  );
  private readonly flush = new Errand(
    () => this.sendWaiting(),
    () => this.onChange(),
  );
  private readonly live = new LiveLink(() => this.api.openSocket(), this.refresh.request);

  constructor(
    private readonly api: Api,
    readonly memory: Memory,
  ) {
    this.outbox = new Outbox(api, memory);
  }

  get unread(): VisitorMessage[] {
    return repliesAfter(this.thread, this.memory.get('lastSeenReplyId'));
  }

  /** Asked once, and only after the first message: the question must never stand between a visitor and the team. */
  get asksForDetails(): boolean {
    return this.thread.messages.length > 0 && !this.thread.olderCursor && !this.memory.get('detailsAsked');
  }

  /** What holds the chat up, while it mends itself. */
  get trouble(): string | null {
    const failure = this.flush.failure ?? this.refresh.failure;
    if (!failure) return null;
    return failure instanceof ServerError && failure.status < 500 ? failure.message : 'No connection. Trying again…';
  }

  start(onChange: () => void): void {
    this.onChange = onChange;
    const catchUp = (): void => {
      this.flush.request();
      this.refresh.request();
    };
    addEventListener('online', catchUp);
    document.addEventListener('visibilitychange', () => document.hidden || catchUp());
    this.memory.onChangeInOtherTab((key) => {
      if (key === 'unsent' || key === null) this.refresh.request();
      onChange();
    });
    setInterval(() => this.poll(), POLL_MS.watched);
    catchUp();
  }

  send(content: string | Blob): void {
    if (!this.memory.get('secret')) this.memory.set('secret', randomHex(32));
    this.outbox.add(content);
    this.outboxChanged();
  }

  retry(id: string): void {
    this.outbox.setRefusal(id);
    this.outboxChanged();
  }

  discard(id: string): void {
    this.outbox.remove(new Set([id]));
    this.outboxChanged();
  }

  markSeen(): void {
    const latest = this.unread.pop();
    if (latest) this.memory.set('lastSeenReplyId', latest.id);
  }

  async loadOlder(): Promise<void> {
    const cursor = this.thread.olderCursor;
    if (!cursor) return;
    const page = await this.api.messages(cursor);
    if (cursor !== this.thread.olderCursor) return;
    this.thread = withOlder(this.thread, page);
    this.onChange();
    await this.confirm(page.items);
  }

  /** With none, the visitor chose not to say. */
  async giveDetails(details?: VisitorDetails): Promise<void> {
    if (details) await this.api.sendDetails(details);
    this.memory.set('detailsAsked', true);
    this.onChange();
  }

  private poll(): void {
    // A refresh that failed is tried again by itself, and less often.
    if (this.live.isUp || this.refresh.failure || this.thread.messages.length === 0) return;
    const isWatched = this.isOpen && !document.hidden;
    if (!isWatched && performance.now() - this.polledAt < POLL_MS.unwatched) return;
    this.polledAt = performance.now();
    this.refresh.request();
  }

  private outboxChanged(): void {
    this.flush.request();
    this.onChange();
  }

  private async sendWaiting(): Promise<void> {
    while (await this.outbox.sendNext()) this.refresh.request();
  }

  private async fetchLatest(): Promise<void> {
    if (!this.memory.get('secret')) {
      this.thread = EMPTY_THREAD;
      return;
    }
    const accepted = this.outbox.acceptedIds;
    const page = await this.api.messages();
    this.thread = withLatest(this.thread, page);
    this.outbox.remove(new Set([...accepted, ...page.items.map(({ id }) => id)]));
    this.onChange();
    if (page.items.length > 0) this.live.start();
    await this.confirm(page.items);
  }

  private async confirm(messages: VisitorMessage[]): Promise<void> {
    const ids = messages.filter(({ awaitsReceipt }) => awaitsReceipt).map(({ id }) => id);
    if (ids.length > 0) await this.api.sendReceipts({ ids });
  }
}
