import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { endpoints } from '@live-chat-crm/contract';
import { BotApiStandIn } from '../../server/src/channels/telegram/testing/botApiStandIn';
import { SQLITE_FILE } from '../../server/src/db/sqlite';
import { ApiClient } from '../../server/src/testing/apiClient';
import { startPostgres } from '../../server/src/testing/postgres';
import { isolatedSettings, setupCodeOf, type Settings } from '../../server/src/testing/serverProcess';
import { DatabaseLine } from './databaseLine';
import { ServerNode } from './serverNode';

export const ADMIN = { email: 'admin@example.com', password: 'correct horse battery' };

export type DatabaseKind = 'sqlite' | 'postgres';

/** Real server processes on one throw-away database, with one workspace. All of it stays on loopback. */
export class Installation {
  readonly nodes: ServerNode[] = [];
  /** It is here because a server learns Telegram's address when it starts. */
  readonly telegram = new BotApiStandIn();
  postgres: Awaited<ReturnType<typeof startPostgres>> | undefined;
  sqliteFile = '';
  private settings: Settings = {};
  token = '';
  private readonly cleanUps: (() => unknown)[] = [];

  constructor(private readonly cli: string) {}

  /** Returns the first node. Call `stop` even if this throws. */
  async start(database: DatabaseKind): Promise<ServerNode> {
    const folder = await mkdtemp(path.join(tmpdir(), 'crm-chaos-'));
    this.atEnd(() => rm(folder, { recursive: true, force: true }));
    await this.telegram.listen(this.atEnd);
    this.settings = { ...isolatedSettings(folder), TELEGRAM_API_URL: this.telegram.url };
    this.sqliteFile = path.join(folder, 'data', SQLITE_FILE);
    if (database === 'postgres') {
      this.postgres = await startPostgres({ durable: true });
      this.atEnd(this.postgres.remove);
    }

    const node = await this.placeNode();
    const code = await setupCodeOf(await node.start());
    const body = { code, ...ADMIN, displayName: 'Ada Admin', workspaceName: 'Acme' };
    ({ token: this.token } = await new ApiClient(node).call(endpoints.setup, { body }));
    return node;
  }

  async addNode(): Promise<ServerNode> {
    const node = await this.placeNode();
    await node.start();
    return node;
  }

  adminAt(node: ServerNode): ApiClient {
    return new ApiClient(node, this.token);
  }

  readonly atEnd = (cleanUp: () => unknown): void => void this.cleanUps.push(cleanUp);

  async stop(): Promise<void> {
    while (this.cleanUps.length > 0) await this.cleanUps.pop()?.();
  }

  private async placeNode(): Promise<ServerNode> {
    const line = this.postgres ? await DatabaseLine.to(this.postgres.url) : null;
    const node = new ServerNode(this.cli, this.settings, line);
    this.nodes.push(node);
    this.atEnd(() => node.kill().then(() => line?.close()));
    return node;
  }
}
