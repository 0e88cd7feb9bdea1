import { MINUTE, SECOND } from '../../clock';
import type { Services } from '../../services';
import { Worker } from '../../worker';
import { reportHealth } from '../channelRecords';
import { backoffMs, toProviderError, withDeadline } from '../faults';
import { ProviderError, type Link } from '../transport';
import { openSession } from './openSession';
import type { Receiver, Session } from './session';
import type { SmppSettings } from './settings';

const ENQUIRE_EVERY_MS = 30 * SECOND;
const ANSWER_TIMEOUT_MS = 8 * SECOND;
const LONGEST_RECONNECT_MS = 10 * SECOND;
/** Providers block an address that keeps offering a wrong password. */
const AFTER_REFUSAL_MS = MINUTE;

/** Keeps one channel bound: it connects, asks whether the line lives, reconnects, and reports the channel's health. */
export class Bind {
  private readonly worker: Worker;
  private readonly stopping = new AbortController();
  private session: Session | null = null;
  private fault: ProviderError | null = null;
  /** Since the line last answered an `enquire_link`, so that one which drops at once is not hammered. */
  private setbacks = 0;
  private dueAt = 0;

  constructor(
    private readonly services: Services,
    private readonly link: Link<SmppSettings>,
    private readonly receive: Receiver,
    /** The end of the channel's previous bind. Many providers allow only one at a time. */
    previousEnded: Promise<unknown>,
  ) {
    this.worker = new Worker('SMPP bind', services, async () => {
      await previousEnded;
      if (services.clock.now() >= this.dueAt && !this.stopping.signal.aborted) await this.tend();
      return this.dueAt;
    });
    this.worker.wake();
  }

  /** Waits for a bind that is under way. Throws, with nothing sent, if there is none. */
  async requireSession(): Promise<Session> {
    if (!this.session) await this.worker.settle();
    if (this.session?.isOpen) return this.session;
    throw this.fault ?? new ProviderError('temporary', 'The connection to the provider was lost');
  }

  /** Tries the line now, and returns what is wrong with it. */
  async findProblem(): Promise<string | null> {
    this.dueAt = 0;
    await this.worker.settle();
    return this.fault?.message ?? null;
  }

  async stop(): Promise<void> {
    this.stopping.abort();
    await this.worker.stop();
    await this.session?.close();
  }

  private async tend(): Promise<void> {
    if (await this.isAnswering()) this.setbacks = 0;
    else await this.reconnect();
    if (this.stopping.signal.aborted) return;

    if (this.session) this.dueAt = this.services.clock.now() + ENQUIRE_EVERY_MS;
    else this.planReconnect();
    await reportHealth(this.services, this.link, this.fault?.message ?? null);
  }

  private async isAnswering(): Promise<boolean> {
    const { session } = this;
    if (!session?.isOpen) return false;
    return (await this.inTime((signal) => session.request('enquire_link', {}, signal))) !== null;
  }

  private async reconnect(): Promise<void> {
    const { services, link, session: old } = this;
    this.session = null;
    await old?.close();
    if (this.stopping.signal.aborted) return;
    try {
      const session = await this.inTime((signal) => openSession(link.settings, services.network, this.receive, signal));
      this.session = session;
      this.fault = null;
      void session.ended.then(() => {
        if (this.session !== session) return;
        this.session = null;
        this.planReconnect();
        this.worker.wake();
      });
    } catch (error) {
      this.fault = toProviderError(error);
    }
  }

  private planReconnect(): void {
    const wait = Math.min(backoffMs(this.setbacks++), LONGEST_RECONNECT_MS);
    this.dueAt = this.services.clock.now() + (this.fault?.kind === 'credentials' ? AFTER_REFUSAL_MS : wait);
  }

  private inTime<Result>(call: (signal: AbortSignal) => Promise<Result>): Promise<Result> {
    return withDeadline(call, ANSWER_TIMEOUT_MS, this.stopping.signal);
  }
}
