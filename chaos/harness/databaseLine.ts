import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** COMMIT as PostgreSQL confirms it: a CommandComplete message. */
const COMMITTED = Buffer.from('C\0\0\0\x0bCOMMIT\0', 'latin1');

/** The network between one node and PostgreSQL: a relay on loopback that can break in the ways that networks do. */
export class DatabaseLine {
  url = '';
  private readonly server = createServer((socket) => this.relay(socket));
  private readonly open = new Set<Socket>();
  private readonly hung = new WeakSet<Socket>();
  private isDown = false;
  private doomedText: string | null = null;

  private constructor(private readonly target: URL) {}

  static async to(postgresUrl: string): Promise<DatabaseLine> {
    const line = new DatabaseLine(new URL(postgresUrl));
    await once(line.server.listen(0, '127.0.0.1'), 'listening');
    line.url = Object.assign(new URL(postgresUrl), { port: (line.server.address() as AddressInfo).port }).href;
    return line;
  }

  /** Drops every connection, and refuses new ones until `mend`. */
  cut(): void {
    this.isDown = true;
    for (const socket of this.open) socket.destroy();
  }

  mend(): void {
    this.isDown = false;
  }

  /** The connections of this moment pass nothing more, not even their end. New ones work, as after a failover. */
  hang(): void {
    for (const socket of this.open) this.hung.add(socket);
  }

  /** The next transaction that carries this text commits, and its connection drops before the node hears so. */
  loseCommitOf(text: string): void {
    this.doomedText = text;
  }

  async close(): Promise<void> {
    this.cut();
    await new Promise((resolve) => this.server.close(resolve));
  }

  private relay(node: Socket): void {
    if (this.isDown) return void node.destroy();
    const postgres = connect(Number(this.target.port), this.target.hostname);
    node.on('data', (sent: Buffer) => {
      if (this.doomedText === null || !sent.includes(this.doomedText)) return;
      this.doomedText = null;
      postgres.prependListener('data', (answer: Buffer) => answer.includes(COMMITTED) && node.destroy());
    });
    this.forward(node, postgres);
    this.forward(postgres, node);
  }

  private forward(from: Socket, to: Socket): void {
    this.open.add(from.setNoDelay());
    from.on('error', () => {});
    from.on('data', (bytes) => this.hung.has(from) || to.write(bytes));
    from.on('close', () => {
      this.open.delete(from);
      if (!this.hung.has(from)) to.end();
    });
  }
}
