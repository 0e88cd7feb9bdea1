import { launch, NOWHERE, readyUrl, type Launched, type Settings } from '../../server/src/testing/serverProcess';
import type { DatabaseLine } from './databaseLine';

/** One place in the installation, filled by one server process after another. */
export class ServerNode {
  /** A dead node's port may pass to another program, so its address is forgotten with it. */
  url = NOWHERE;
  /** What each process that ended by itself had printed. */
  readonly crashes: string[] = [];
  private process: Launched | undefined;

  constructor(
    private readonly cli: string,
    private readonly settings: Settings,
    /** Null on SQLite. */
    readonly line: DatabaseLine | null,
  ) {}

  get isUp(): boolean {
    return this.url !== NOWHERE;
  }

  get pid(): number | undefined {
    return this.process?.child.pid;
  }

  async start(): Promise<Launched> {
    const server = launch([this.cli, 'serve'], { ...this.settings, ...(this.line && { DATABASE_URL: this.line.url }) });
    this.process = server;
    this.url = await readyUrl(server);
    void server.ended.then(({ stderr }) => {
      if (server.child.killed) return;
      this.url = NOWHERE;
      this.crashes.push(stderr);
    });
    return server;
  }

  async kill(): Promise<void> {
    this.url = NOWHERE;
    await this.process?.stop('SIGKILL');
  }
}
