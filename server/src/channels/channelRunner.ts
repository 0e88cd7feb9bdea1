import { setMaxListeners } from 'node:events';
import { MINUTE } from '../clock';
import type { ChannelRow } from '../db/tables';
import type { Services } from '../services';
import { Worker } from '../worker';
import { checkChannel } from './channelSetup';
import { JobRunner } from './inbound/jobRunner';
import { Sender, type Tenure } from './outbound/sender';
import type { Link } from './transport';

const RECHECK_MS = MINUTE;

/** All that one channel does in the background. Each has its own, so a slow channel holds up no other. */
export class ChannelRunner {
  readonly sender: Sender;
  readonly jobs: JobRunner;
  private readonly recovery: Worker;
  private readonly aborter = new AbortController();
  private readonly tenure: Tenure = { isHeld: false, line: null };
  private closing: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly services: Services,
    channel: ChannelRow,
  ) {
    setMaxListeners(0, this.aborter.signal);
    this.sender = new Sender(services, channel, this.tenure, this.aborter.signal);
    this.jobs = new JobRunner(services, channel.id, this.tenure, this.aborter.signal);
    let recheckAt = services.clock.now() + RECHECK_MS;
    this.recovery = new Worker('channel recovery', services, async () => {
      if (services.clock.now() < recheckAt) return recheckAt;
      const link = this.tenure.line?.link;
      const hasError = services.channels.get(channel.id)?.row.lastError;
      if (hasError && link?.transport.checkIsProof) await checkChannel(services, link, this.aborter.signal);
      return (recheckAt = services.clock.now() + RECHECK_MS);
    });
    this.recovery.wake();
  }

  /** Connects with these settings, unless it already has. With null, what is queued fails. */
  use(link: Link | null): void {
    const { tenure } = this;
    if (tenure.isHeld && link === (tenure.line?.link ?? null)) return;
    this.letGo();
    tenure.isHeld = true;
    tenure.line = link && {
      link,
      limits: link.transport.limits(link.type, link.settings),
      connection: link.transport.connect(link, this.services),
    };
    this.sender.wake();
    this.jobs.wake();
  }

  async stop(): Promise<void> {
    const patience = setTimeout(() => this.aborter.abort(), this.services.config.sendGraceMs);
    const idle = Promise.all([this.jobs.stop(), this.recovery.stop()]);
    await this.sender.stop();
    clearTimeout(patience);
    this.aborter.abort();
    this.letGo();
    await Promise.all([idle, this.closing]);
  }

  /** Disconnects, and starts nothing until the next `use`. Sends under way still get their outcomes stored. */
  letGo(): void {
    const connection = this.tenure.line?.connection;
    this.tenure.isHeld = false;
    this.tenure.line = null;
    if (!connection) return;
    const closed = (async (): Promise<void> => connection.close?.())().catch((err: unknown) =>
      this.services.log.warn({ err }, 'A channel did not close cleanly'),
    );
    this.closing = Promise.all([this.closing, closed]).then(() => {});
  }
}
