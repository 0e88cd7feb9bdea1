import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { endpoints, type ChannelType, type Role } from '@live-chat-crm/contract';
import { issueLink } from '../auth/oneTimeCodes';
import { readConfig, type Config } from '../config';
import { INSTALLATION } from '../db/engine';
import { createLog } from '../log';
import { startServer, type RunningServer } from '../server';
import { ApiClient } from './apiClient';
import { GatewayStandIn } from './gatewayStandIn';
import { createTestDatabase } from './postgres';
import { isolatedSettings } from './serverProcess';
import { TestClock } from './testClock';

export const PASSWORD = 'correct horse battery';

export interface TestServerOptions {
  /** Freezes the clock at this time. Without it the clock runs, and can still be advanced. */
  at?: string;
  env?: Record<string, string>;
  /** Holds `web/` and `widget.js`. */
  assetsDir?: string;
  /** Leaves the server as at its first run, with no workspace. */
  skipSetup?: boolean;
}

/** The real server, in this process, on a free port and an empty database: PostgreSQL if TEST_POSTGRES_URL is set. */
export class TestServer {
  url = '';
  running!: RunningServer;
  admin!: ApiClient;
  readonly nobody = new ApiClient(this);
  readonly logLines: string[] = [];
  private readonly cleanUps: (() => unknown)[] = [];
  private isUp = false;

  private constructor(
    readonly env: Record<string, string>,
    readonly config: Config,
    readonly clock: TestClock,
  ) {}

  static async start({ at, env, assetsDir, skipSetup }: TestServerOptions = {}) {
    const folder = mkdtempSync(path.join(tmpdir(), 'crm-test-'));
    const postgres =
      process.env.TEST_POSTGRES_URL && !env?.DATABASE_URL
        ? await createTestDatabase(process.env.TEST_POSTGRES_URL, process.env.TEST_POSTGRES_TEMPLATE)
        : undefined;
    const settings = {
      ...isolatedSettings(folder),
      ...(postgres && { DATABASE_URL: postgres.url }),
      ...env,
    };
    const server = new TestServer(
      settings,
      { ...readConfig(settings), assetsDir: assetsDir ?? path.resolve(import.meta.dirname, '../../../dist') },
      new TestClock(at),
    );
    server.cleanUps.push(
      () => postgres?.drop(),
      () => rmSync(folder, { recursive: true, force: true }),
    );
    await server.resume();
    if (!skipSetup) server.admin = await server.setUp(server.running.setupCode!, 'admin@example.com', 'Ada Admin');
    return server;
  }

  get services() {
    return this.running.services;
  }

  /** Starts again after `halt`, on the same port and data. */
  async resume() {
    const log = createLog('debug', { write: (line) => this.record(line) });
    this.running = await startServer(this.config, this.clock, log);
    this.config.port = this.running.port;
    this.url = `http://127.0.0.1:${this.running.port}`;
    this.isUp = true;
  }

  async halt() {
    if (this.isUp) await this.running.stop();
    this.isUp = false;
  }

  async restart() {
    await this.halt();
    await this.resume();
  }

  /** Signs in as `<first name>@example.com`, in lower case, with PASSWORD. */
  async addMember(displayName: string, role: Role = 'agent', admin = this.admin) {
    const email = `${displayName.split(' ')[0]!.toLowerCase()}@example.com`;
    const { code } = await admin.call(endpoints.createInvite, { body: { email, role } });
    const { token, user } = await this.nobody.call(endpoints.acceptInvite, {
      body: { code, displayName, password: PASSWORD },
    });
    return new ApiClient(this, token, user);
  }

  /** Returns the admin of a further workspace. */
  async addWorkspace() {
    const { code } = await this.services.database.write(INSTALLATION, (tx) =>
      issueLink(tx, this.url, { purpose: 'setup' }),
    );
    return this.setUp(code, `${randomUUID()}@example.com`, 'Other Admin');
  }

  async addGateway(type: ChannelType = 'telegram', admin = this.admin) {
    const gateway = await GatewayStandIn.connect(this, admin, type);
    this.cleanUps.unshift(() => gateway.close());
    return gateway;
  }

  async stop() {
    await this.halt();
    for (const cleanUp of this.cleanUps) await cleanUp();
  }

  private async setUp(code: string, email: string, displayName: string) {
    const { token, user } = await this.nobody.call(endpoints.setup, {
      body: { code, email, displayName, workspaceName: 'Acme', password: PASSWORD },
    });
    return new ApiClient(this, token, user);
  }

  private record(line: string) {
    this.logLines.push(line);
    if (JSON.parse(line).level >= 50) process.stderr.write(line);
  }
}
