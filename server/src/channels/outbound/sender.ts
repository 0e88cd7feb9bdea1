import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '../../clock';
import type { ChannelRow } from '../../db/tables';
import { findMessage } from '../../inbox/messages';
import type { Services } from '../../services';
import { Worker } from '../../worker';
import { DISCONNECTED_NOTICE } from '../channelRecords';
import type { Connection, Link, SendLimits } from '../transport';
import { deliver } from './deliver';
import { failMessage, findDueMessages, findNextAttempt, type DueMessage } from './outbox';
import { Pace } from './pace';

/** A channel's live way to its provider. */
export interface Line {
  link: Link;
  limits: SendLimits;
  connection: Connection;
}

/** Whether this node runs the channel now. While it does, a channel with no line is a disconnected one. */
export interface Tenure {
  isHeld: boolean;
  line: Line | null;
}

/** Bots get this share of the sends under way, so an agent's reply never waits behind a campaign. */
const BOT_SHARE = 0.75;

/** Empties one channel's outbox: one message at a time in each conversation, several conversations at once. */
export class Sender {
  private readonly worker: Worker;
  private readonly pace = new Pace();
  private readonly underWay = new Map<string, Promise<void>>();
  private readonly draining = new AbortController();

  constructor(
    private readonly services: Services,
    private readonly channel: Pick<ChannelRow, 'id' | 'workspaceId'>,
    private readonly tenure: Readonly<Tenure>,
    private readonly aborted: AbortSignal,
  ) {
    setMaxListeners(0, this.draining.signal);
    this.worker = new Worker('outbox', services, () => this.startDueMessages());
  }

  readonly wake = (): void => this.worker.wake();

  /** Starts nothing more, and waits for the answers to what has left. */
  async stop(): Promise<void> {
    this.draining.abort();
    await this.worker.stop();
    await Promise.all(this.underWay.values());
  }

  private async startDueMessages(): Promise<number | null> {
    if (!this.tenure.isHeld) return null;
    const { database, clock } = this.services;
    const now = clock.now();
    const slots = this.tenure.line?.limits.concurrency ?? 1;
    for (const [direction, room] of [
      ['out', slots],
      ['bot', Math.ceil(slots * BOT_SHARE)],
    ] as const) {
      if (this.underWay.size >= room) return null;
      for (const message of await findDueMessages(database.read, this.channel.id, direction, now, room)) {
        if (this.underWay.size < room && !this.underWay.has(message.conversationId)) this.start(message);
      }
    }
    return findNextAttempt(database.read, this.channel.id, now);
  }

  private start(message: DueMessage): void {
    const done = this.send(message)
      .catch(async (err: unknown) => {
        if (this.draining.signal.aborted) return;
        this.services.log.error(
          { err, channelId: this.channel.id },
          'A send could not be started, and will be tried again',
        );
        await sleep(SECOND);
      })
      .finally(() => {
        this.underWay.delete(message.conversationId);
        this.wake();
      });
    this.underWay.set(message.conversationId, done);
  }

  private async send(message: DueMessage): Promise<void> {
    const { isHeld, line } = this.tenure;
    if (!isHeld) return;
    const lane = message.direction === 'bot' ? 'botSends' : 'foreground';
    if (line)
      return deliver(
        { services: this.services, line, lane, aborted: this.aborted, awaitTurn: () => this.awaitTurn(line, message) },
        message,
      );
    await this.services.database.write(this.channel.workspaceId, async (tx) => {
      const queued = await findMessage(tx.db, message.id);
      if (queued?.status === 'sending') await failMessage(this.services, tx, queued, DISCONNECTED_NOTICE);
    });
  }

  /** False if the sender is stopping or its line has changed, in which case the part stays queued. */
  private async awaitTurn(line: Line, { address }: DueMessage): Promise<boolean> {
    await this.pause(this.pace.customerDelay(line.limits, address));
    await this.pause(this.pace.channelDelay(line.limits));
    return !this.draining.signal.aborted && line === this.tenure.line;
  }

  private async pause(ms: number): Promise<void> {
    if (ms >= 1) await sleep(ms, undefined, { signal: this.draining.signal }).catch(() => {});
  }
}
