import type { Message, Translation } from '@live-chat-crm/contract';
import { createStore, type StoreApi } from 'zustand';
import { translateMessage } from '../../../store';
import { without, type Cancel } from '../../../sync';

/** The switch keeps this many requests under way, which leaves the server room for taps. */
const BACKGROUND_REQUESTS = 2;

export type Attempt =
  { status: 'working'; download?: number } | { status: 'done'; translation: Translation } | { status: 'failed' };

interface TranslatorState {
  wholeThread: boolean;
  /** By message id: shown or hidden by a tap, whatever the switch says. */
  choices: Record<string, boolean>;
  /** By `attemptKey`. */
  attempts: Record<string, Attempt>;
}

export interface Job {
  message: Message;
  targetLang: string;
  sourceLang?: string;
}

/** An edit, or another reading language, calls for a new attempt. */
export function attemptKey({ message, targetLang }: Job): string {
  return `${message.id} ${targetLang} ${message.text}`;
}

/** Which translations show in one open thread, and the requests behind them. */
export class ThreadTranslator {
  readonly store: StoreApi<TranslatorState>;
  private readonly onFailure: (error: unknown) => void;
  private readonly requests = new Map<string, AbortController>();
  private readonly waiting = new Set<Job>();
  private failureReported = false;

  constructor(wholeThread: boolean, onFailure: (error: unknown) => void) {
    this.store = createStore<TranslatorState>(() => ({ wholeThread, choices: {}, attempts: {} }));
    this.onFailure = onFailure;
  }

  setWholeThread(wholeThread: boolean): void {
    this.stop();
    this.failureReported = false;
    this.store.setState({ wholeThread, choices: {}, attempts: {} });
  }

  choose(messageId: string, shown: boolean): void {
    this.store.setState(({ choices }) => ({ choices: { ...choices, [messageId]: shown } }));
  }

  /** For a tap: it does not wait its turn, and its failure is always reported. */
  translateNow(job: Job): void {
    void this.run(job, this.onFailure);
  }

  /** For a row that the switch covers. Cancel it when the row scrolls away, so that only what is read is asked for. */
  translateSoon(job: Job): Cancel {
    this.waiting.add(job);
    // The rows of one render all join the queue first.
    queueMicrotask(() => this.runWaiting());
    return () => void this.waiting.delete(job);
  }

  cancel(job: Job): void {
    const key = attemptKey(job);
    this.requests.get(key)?.abort();
    this.store.setState(({ attempts }) => ({ attempts: without(attempts, key) }));
  }

  stop(): void {
    for (const request of this.requests.values()) request.abort();
  }

  private runWaiting(): void {
    const newestFirst = [...this.waiting].sort((a, b) => b.message.position - a.message.position);
    for (const job of newestFirst.slice(0, Math.max(0, BACKGROUND_REQUESTS - this.requests.size))) {
      this.waiting.delete(job);
      void this.run(job, (error) => {
        if (!this.failureReported) this.onFailure(error);
        this.failureReported = true;
      });
    }
  }

  private async run(job: Job, onFailure: (error: unknown) => void): Promise<void> {
    const { message, ...languages } = job;
    const key = attemptKey(job);
    const request = new AbortController();
    const { signal } = request;
    const record = (attempt: Attempt): void => {
      if (!signal.aborted) this.store.setState(({ attempts }) => ({ attempts: { ...attempts, [key]: attempt } }));
    };
    const onProgress = (download: number): void => record({ status: 'working', download });

    this.requests.get(key)?.abort();
    this.requests.set(key, request);
    record({ status: 'working' });
    try {
      record({ status: 'done', translation: await translateMessage(message, languages, { signal, onProgress }) });
    } catch (error) {
      record({ status: 'failed' });
      if (!signal.aborted) onFailure(error);
    }
    if (this.requests.get(key) === request) this.requests.delete(key);
    this.runWaiting();
  }
}
