import { type ChildProcess, fork } from 'node:child_process';
import { setPriority } from 'node:os';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { IDLE_MS, type JobInput, type JobKind, type JobOutput, type JobReply, type JobRequest } from './jobs';

/** Shared by the jobs of one piece of work. A tap raises `urgent` on work that began in the background. */
export interface Ticket {
  urgent: boolean;
  signal?: AbortSignal;
}

interface ProcessSettings {
  /** The operating system's priority, from 0 (the server's own) to 19 (the lowest). */
  niceness: number;
  entry?: URL;
}

interface Waiting {
  request: JobRequest;
  ticket: Ticket;
  settle(outcome: Promise<unknown>): void;
}

class Crash extends Error {}

/** A job that takes longer, loading its model included, has hung. */
const HANG_MS = 45_000;

const fromSource = import.meta.url.endsWith('.ts');
const WORKER_ENTRY = new URL(fromSource ? '../modelWorker.ts' : './modelWorker.js', import.meta.url);

/**
 * Runs jobs one at a time, urgent ones first, in a child process that starts on first need and ends when idle.
 * A thread would not do: stopping one in mid-inference aborts the whole server.
 */
export class ModelProcess {
  private readonly waiting: Waiting[] = [];
  private child: ChildProcess | null = null;
  private idleTimer: NodeJS.Timeout | undefined;
  private draining = false;
  private closed = false;

  constructor(private readonly settings: ProcessSettings) {}

  run<Kind extends JobKind>(kind: Kind, input: JobInput<Kind>, ticket: Ticket): Promise<JobOutput<Kind>> {
    const outcome = new Promise((settle) => this.waiting.push({ request: { kind, input }, ticket, settle }));
    if (!this.draining) void this.drain();
    return outcome as Promise<JobOutput<Kind>>;
  }

  close(): void {
    this.closed = true;
    this.endChild();
  }

  private async drain(): Promise<void> {
    this.draining = true;
    clearTimeout(this.idleTimer);
    for (let job = this.takeNext(); job; job = this.takeNext()) {
      const outcome = this.attemptTwice(job);
      job.settle(outcome);
      await Promise.allSettled([outcome]);
      // Lets the caller queue its next sentence before background work gets a turn.
      await nextTurn();
    }
    this.draining = false;
    this.idleTimer = setTimeout(() => this.endChild(), IDLE_MS).unref();
  }

  private takeNext(): Waiting | undefined {
    const firstUrgent = this.waiting.findIndex(({ ticket }) => ticket.urgent);
    return this.waiting.splice(Math.max(0, firstUrgent), 1)[0];
  }

  private async attemptTwice(job: Waiting): Promise<unknown> {
    try {
      return await this.attempt(job);
    } catch (error) {
      if (error instanceof Crash) return this.attempt(job);
      throw error;
    }
  }

  private async attempt({ request, ticket }: Waiting): Promise<unknown> {
    ticket.signal?.throwIfAborted();
    if (this.closed) throw new Error('The server is stopping');
    const reply = await this.exchange((this.child ??= this.startChild()), request);
    if ('error' in reply) throw new Error(reply.error);
    return reply.output;
  }

  private exchange(child: ChildProcess, request: JobRequest): Promise<JobReply> {
    return new Promise((resolve, reject) => {
      const stopWaiting = (): void => {
        clearTimeout(hang);
        child.off('message', onReply).off('exit', onCrash).off('error', onCrash);
      };
      const fail = (error: Error): void => {
        stopWaiting();
        this.endChild();
        reject(error);
      };
      const onReply = (reply: JobReply): void => {
        stopWaiting();
        resolve(reply);
      };
      const onCrash = (): void => fail(new Crash('The model process crashed'));
      const hang = setTimeout(() => fail(new Error('The model process hung')), HANG_MS);
      child.on('message', onReply).on('exit', onCrash).on('error', onCrash).send(request);
    });
  }

  private startChild(): ChildProcess {
    const child = fork(fileURLToPath(this.settings.entry ?? WORKER_ENTRY), {
      execArgv: fromSource ? ['--import', 'tsx'] : [],
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    });
    const forget = (): void => {
      if (this.child === child) this.child = null;
    };
    child.on('exit', forget).on('error', forget);
    try {
      if (child.pid) setPriority(child.pid, this.settings.niceness);
    } catch {
      // The server itself already runs at a lower priority, which the child has inherited.
    }
    return child;
  }

  private endChild(): void {
    this.child?.kill('SIGKILL');
    this.child = null;
  }
}
