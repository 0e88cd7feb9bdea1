import { systemClock } from '../clock';
import type { Services } from '../services';
import { Worker } from '../worker';
import { ChannelRunner } from './channelRunner';
import { LEASE_MS, LEASE_RENEWAL_MS, Leases } from './leases';

/** Runs the channels whose lease this node holds, and follows changes to their settings. */
export class ChannelSupervisor {
  private readonly runners = new Map<string, ChannelRunner>();
  private readonly leases: Leases;
  private readonly worker: Worker;
  private leaseExpiry: NodeJS.Timeout | undefined;
  private isStale = true;

  constructor(private readonly services: Services) {
    this.leases = new Leases(services.database);
    // Leases are about which process is alive, so they keep real time whatever the server's clock.
    this.worker = new Worker('channels', { clock: systemClock, log: services.log }, () => this.reconcile());
  }

  async start(): Promise<void> {
    const { signals } = this.services.database;
    signals.on('channels', () => {
      this.isStale = true;
      this.worker.wake();
    });
    const runnersFor = (id: string | null): (ChannelRunner | undefined)[] =>
      id === null ? [...this.runners.values()] : [this.runners.get(id)];
    signals.on('outbox', (id) => runnersFor(id).forEach((runner) => runner?.sender.wake()));
    signals.on('channelJobs', (id) => runnersFor(id).forEach((runner) => runner?.jobs.wake()));
    await this.worker.settle();
  }

  async stop(): Promise<void> {
    await this.worker.stop();
    clearTimeout(this.leaseExpiry);
    await Promise.all([...this.runners.values()].map((runner) => runner.stop()));
    await this.leases
      .release()
      .catch((err: unknown) => this.services.log.warn({ err }, 'The leases will expire by themselves'));
  }

  private async reconcile(): Promise<number | null> {
    const { channels, database } = this.services;
    if (this.isStale) {
      this.isStale = false;
      await channels.reload().catch((error: unknown) => {
        this.isStale = true;
        throw error;
      });
    }
    const askedAt = Date.now();
    const known = channels.all;
    const held = await this.leases.claim(known.map(({ row }) => row.id));
    this.keepOnly(held);
    for (const { row, link } of known.filter(({ row }) => held.has(row.id))) {
      const runner = this.runners.get(row.id) ?? new ChannelRunner(this.services, row);
      this.runners.set(row.id, runner);
      runner.use(link);
    }
    if (!database.shared) return null;

    // A node that cannot renew lets go before another may take over.
    clearTimeout(this.leaseExpiry);
    this.leaseExpiry = setTimeout(() => this.keepOnly(new Set()), askedAt + LEASE_MS - Date.now());
    return Date.now() + LEASE_RENEWAL_MS;
  }

  private keepOnly(channelIds: Set<string>): void {
    for (const [id, runner] of this.runners) if (!channelIds.has(id)) runner.letGo();
  }
}
