import { EventEmitter, once } from 'node:events';
import type { Services } from '../../services';
import { ProviderError, type Link } from '../transport';
import { Bind } from './bind';
import type { Receiver } from './session';
import type { SmppSettings } from './settings';

const ASK_AGAIN_MS = 200;

type Answer = [key: string, problem: string | null];

/**
 * This node's binds. A credential check never binds for itself, since a provider that allows one bind would refuse
 * it or drop the real one, and any other would hand it customers' texts. It asks the node that holds the bind.
 */
export class BindDirectory {
  private static readonly byServer = new WeakMap<Services, BindDirectory>();
  private readonly binds = new Map<string, Bind>();
  private readonly endings = new Map<string, Promise<unknown>>();
  private readonly answering = new Set<string>();
  private readonly answers = new EventEmitter().setMaxListeners(0);

  private constructor(private readonly services: Services) {
    const { signals } = services.database;
    signals.on('bindQuestion', (key) => key && void this.answer(key));
    signals.on('bindAnswer', (answer) => answer && this.answers.emit(...(JSON.parse(answer) as Answer)));
  }

  static of(services: Services): BindDirectory {
    const directory = this.byServer.get(services) ?? new BindDirectory(services);
    this.byServer.set(services, directory);
    return directory;
  }

  open(link: Link<SmppSettings>, receive: Receiver): Bind {
    const bind = new Bind(this.services, link, receive, this.endings.get(link.id) ?? Promise.resolve());
    this.binds.set(this.keyOf(link), bind);
    return bind;
  }

  async close(link: Link<SmppSettings>, bind: Bind): Promise<void> {
    if (this.binds.get(this.keyOf(link)) === bind) this.binds.delete(this.keyOf(link));
    const ended = bind.stop();
    this.endings.set(link.id, ended);
    await ended;
  }

  async check(link: Link<SmppSettings>, signal: AbortSignal): Promise<void> {
    const key = this.keyOf(link);
    const answered = once(this.answers, key, { signal });
    const ask = (): void => this.services.database.broadcast('bindQuestion', key);
    // Settings that were saved a moment ago have no bind yet.
    const asking = setInterval(ask, ASK_AGAIN_MS);
    ask();
    const [problem] = (await answered.finally(() => clearInterval(asking))) as [string | null];
    if (problem !== null) throw new ProviderError('temporary', problem);
  }

  private async answer(key: string): Promise<void> {
    const bind = this.binds.get(key);
    if (!bind || this.answering.has(key)) return;
    this.answering.add(key);
    const answer: Answer = [key, await bind.findProblem()];
    this.answering.delete(key);
    if (this.binds.get(key) === bind) this.services.database.broadcast('bindAnswer', JSON.stringify(answer));
  }

  /** Names a channel with its settings, so that a bind made with older ones never answers for them. */
  private keyOf({ id, settings }: Link<SmppSettings>): string {
    return this.services.keyring.sign('bind', id, JSON.stringify(settings));
  }
}
