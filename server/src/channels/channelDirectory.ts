import type { Database } from '../db/database';
import type { ChannelRow } from '../db/tables';
import type { Keyring } from '../keyring';
import type { Link, Transport } from './transport';

export interface KnownChannel {
  row: ChannelRow;
  /** Null when it is disconnected, or its settings were sealed with another key. */
  link: Link | null;
}

/** Every channel, in memory and decrypted, so that a webhook finds its own without a query. */
export class ChannelDirectory {
  private channels = new Map<string, KnownChannel>();
  private loading: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly database: Database,
    private readonly keyring: Keyring,
    readonly transports: Transport[],
  ) {}

  get all(): KnownChannel[] {
    return [...this.channels.values()];
  }

  get(id: string): KnownChannel | undefined {
    return this.channels.get(id);
  }

  linksOf<Settings>(transport: Transport<Settings>): Link<Settings>[] {
    return this.all.flatMap(({ link }) => (link?.transport === transport ? [link as Link<Settings>] : []));
  }

  /** Looks in the database too, since another node may have created the channel a moment ago. */
  async findLink<Settings>(transport: Transport<Settings>, id: string): Promise<Link<Settings> | undefined> {
    if (this.database.shared && !this.channels.has(id)) await this.reload();
    const link = this.channels.get(id)?.link;
    return link?.transport === transport ? (link as Link<Settings>) : undefined;
  }

  /** Loads run in turn, so an older one never overwrites a newer. */
  reload(): Promise<void> {
    const loaded = this.loading.then(async () => {
      const rows = await this.database.read.selectFrom('channels').selectAll().execute();
      this.channels = new Map(rows.map((row) => [row.id, this.open(row)]));
    });
    this.loading = loaded.catch(() => {});
    return loaded;
  }

  /** A link stays the same object until its settings change. */
  open(row: ChannelRow): KnownChannel {
    const known = this.channels.get(row.id);
    if (known && known.row.sealedSettings === row.sealedSettings) return { row, link: known.link };
    const transport = this.transports.find(({ name }) => name === row.transport);
    const json = row.sealedSettings && this.keyring.unseal(row.sealedSettings);
    if (!transport || !json) return { row, link: null };
    const settings: unknown = JSON.parse(json);
    const { id, workspaceId, type } = row;
    return {
      row,
      link: {
        id,
        workspaceId,
        type,
        settings,
        transport,
        replyWindowMs: transport.limits(type, settings).replyWindowMs,
      },
    };
  }
}
