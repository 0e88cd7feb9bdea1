import { z } from 'zod';
import { SECOND } from '../../clock';
import type { Services } from '../../services';
import { Worker } from '../../worker';
import { reportHealth } from '../channelRecords';
import { askProvider, backoffMs, PROVIDER_TIMEOUT_MS } from '../faults';
import { ingest } from '../inbound/ingest';
import { listOf } from '../payloads';
import { ProviderError } from '../transport';
import { BotApi } from './botApi';
import type { TelegramLink } from './settings';
import { registerWebhook } from './telegramWebhook';
import { ALLOWED_UPDATES, readUpdate } from './updates';

const LONG_POLL_SECONDS = 25;
/** Between polls that bring nothing new, in case a proxy answers them at once. */
const IDLE_POLL_MS = 300;
const LONGEST_BACKOFF_MS = 15 * SECOND;
/** A poll that another node has just left can collide with ours, so one failure is no news. */
const FAILURES_BEFORE_ERROR = 3;

const batchSchema = listOf(z.looseObject({ update_id: z.int() }));

/** Makes a bot's updates flow: polls for them, or keeps trying until its webhook is registered. */
export class Receiver {
  private readonly worker: Worker;
  private readonly stopping = new AbortController();
  private offset: number | undefined;
  private isFlowing = false;
  private failures = 0;
  private hasReportedError = false;

  constructor(
    private readonly link: TelegramLink,
    private readonly services: Services,
  ) {
    this.worker = new Worker('Telegram updates', services, () =>
      link.settings.mode === 'webhook' ? this.register() : this.poll(),
    );
    this.worker.wake();
  }

  stop(): Promise<void> {
    this.stopping.abort();
    return this.worker.stop();
  }

  private async register(): Promise<number | null> {
    const outcome = await this.ask(registerWebhook);
    if (outcome instanceof ProviderError) return this.noteFailure(outcome);
    await this.noteSuccess();
    return null;
  }

  private async poll(): Promise<number | null> {
    const startedAt = this.services.clock.now();
    // Telegram refuses to be polled while a webhook is set. If this fails, the poll says why.
    if (!this.isFlowing) await this.ask((bot) => bot.call('deleteWebhook'));
    const timeout = this.hasReportedError ? 0 : LONG_POLL_SECONDS;
    const query = { offset: this.offset, timeout, allowed_updates: ALLOWED_UPDATES };
    const outcome = await this.ask((bot) => bot.call('getUpdates', query), timeout * SECOND);
    if (outcome instanceof ProviderError) return this.noteFailure(outcome);

    const batch = batchSchema.parse(outcome);
    await ingest(this.services, this.link, batch.flatMap(readUpdate));
    // The next poll confirms this batch, now that it is on disk. The offset is then forgotten, since ids can start
    // again lower, and an old offset would confirm those unseen.
    const last = batch.at(-1);
    this.offset = last && last.update_id + 1;
    await this.noteSuccess();
    return last && this.offset !== query.offset ? startedAt : startedAt + IDLE_POLL_MS;
  }

  private ask(errand: (bot: BotApi) => Promise<unknown>, waitMs: number = 0): Promise<unknown> {
    const { link, services, stopping } = this;
    const call = (signal: AbortSignal): Promise<unknown> => errand(new BotApi(link, services, signal));
    return askProvider(link, call, waitMs + PROVIDER_TIMEOUT_MS, stopping.signal);
  }

  /** Clears only its own error: updates can flow while sends fail. */
  private async noteSuccess(): Promise<void> {
    if (this.hasReportedError) await reportHealth(this.services, this.link, null);
    this.isFlowing = true;
    this.failures = 0;
    this.hasReportedError = false;
  }

  private async noteFailure(fault: ProviderError): Promise<number | null> {
    if (this.stopping.signal.aborted) return null;
    const wait = Math.max(Math.min(backoffMs(this.failures), LONGEST_BACKOFF_MS), fault.retryAfterMs);
    this.isFlowing = false;
    this.failures += 1;
    if (fault.kind === 'credentials' || this.failures >= FAILURES_BEFORE_ERROR) {
      this.hasReportedError = true;
      await reportHealth(this.services, this.link, fault.message);
    }
    return this.services.clock.now() + wait;
  }
}
