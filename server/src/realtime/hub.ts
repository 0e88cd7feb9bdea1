import type { Services } from '../services';
import { Worker } from '../worker';
import type { LogBounds } from './eventLog';
import type { FrameSource } from './frameSource';
import type { Subscriber } from './subscriber';
import { WorkspaceFeed } from './workspaceFeed';

/** Keeps a feed for each workspace that has a socket on this node. */
export class Hub {
  private readonly feeds = new Map<string, WorkspaceFeed>();
  private readonly tokenCheck: Worker;

  constructor(
    private readonly services: Services,
    private readonly sources: FrameSource[],
  ) {
    this.tokenCheck = new Worker('token check', services, async () => {
      for (const feed of this.feeds.values()) await feed.refreshViewers([...feed.subscribers]);
      return null;
    });
    services.database.signals.on('sessions', this.tokenCheck.wake);
    services.database.signals.on('events', (workspaceId) => {
      for (const feed of workspaceId === null ? this.feeds.values() : [this.feeds.get(workspaceId)]) feed?.pump.wake();
    });
  }

  get subscribers(): Subscriber[] {
    return [...this.feeds.values()].flatMap((feed) => [...feed.subscribers]);
  }

  async join(subscriber: Subscriber, { prunedSeq, lastSeq }: LogBounds): Promise<void> {
    if (subscriber.upTo < prunedSeq || subscriber.upTo > lastSeq) {
      subscriber.upTo = lastSeq;
      subscriber.send({ type: 'reset', seq: lastSeq });
    }
    const { workspaceId } = subscriber.viewer;
    const feed = this.feeds.get(workspaceId) ?? new WorkspaceFeed(this.services, this.sources, workspaceId, lastSeq);
    this.feeds.set(workspaceId, feed);
    await feed.join(subscriber, lastSeq);
  }

  leave(subscriber: Subscriber): void {
    const { workspaceId } = subscriber.viewer;
    const feed = this.feeds.get(workspaceId);
    feed?.leave(subscriber);
    if (feed?.subscribers.size !== 0) return;
    this.feeds.delete(workspaceId);
    void feed.pump.stop();
  }

  async stop(): Promise<void> {
    await Promise.all([this.tokenCheck.stop(), ...[...this.feeds.values()].map((feed) => feed.pump.stop())]);
  }
}
