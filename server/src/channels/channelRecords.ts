import type { Channel, Role } from '@live-chat-crm/contract';
import { newId } from '../db/ids';
import type { ChannelRow, Db } from '../db/tables';
import type { Tx } from '../db/tx';
import { notFound } from '../http/apiError';
import type { Services } from '../services';
import type { KnownChannel } from './channelDirectory';
import { asReason } from './faults';
import type { Link } from './transport';

export const DISCONNECTED_NOTICE = 'This channel is disconnected';
const UNREADABLE_NOTICE =
  "The channel's credentials cannot be read. Restore the server's SECRET_KEY, or enter them again";

function shownSettings({ transport, settings }: Link): Record<string, unknown> {
  const shown = transport.fields.filter((field) => field.kind !== 'secret');
  return Object.fromEntries(shown.map(({ key }) => [key, (settings as Record<string, unknown>)[key] ?? null]));
}

export function toChannel({ publicUrl }: Services, { row, link }: KnownChannel, readerRole: Role): Channel {
  const disconnected = row.sealedSettings === null;
  const lastError = link ? row.lastError : disconnected ? DISCONNECTED_NOTICE : UNREADABLE_NOTICE;
  return {
    id: row.id,
    workspaceId: row.workspaceId,
    type: row.type,
    label: row.label,
    status: lastError === null ? 'connected' : 'error',
    transport: row.transport,
    disconnected,
    lastError,
    settings: link && readerRole === 'admin' ? shownSettings(link) : {},
    links: link?.transport.links?.(link, publicUrl()) ?? [],
  };
}

export async function requireChannel(db: Db, workspaceId: string, id: string): Promise<ChannelRow> {
  const row = await db
    .selectFrom('channels')
    .selectAll()
    .where('id', '=', id)
    .where('workspaceId', '=', workspaceId)
    .executeTakeFirst();
  if (!row) throw notFound('The channel');
  return row;
}

function announce(tx: Tx, channelId: string): void {
  tx.emit('channel.updated', channelId);
  tx.signal('channels', channelId);
}

type NewChannel = Pick<ChannelRow, 'type' | 'label' | 'transport'> & { settings: unknown; account?: string | null };

export async function insertChannel(
  { keyring }: Services,
  tx: Tx,
  { settings, account = null, ...fields }: NewChannel,
): Promise<ChannelRow> {
  const row: ChannelRow = {
    ...fields,
    account,
    id: newId(),
    workspaceId: tx.workspaceId,
    sealedSettings: keyring.seal(JSON.stringify(settings)),
    lastError: null,
  };
  await tx.db.insertInto('channels').values(row).execute();
  announce(tx, row.id);
  return row;
}

export async function changeChannel(tx: Tx, before: ChannelRow, changes: Partial<ChannelRow>): Promise<ChannelRow> {
  await tx.db.updateTable('channels').set(changes).where('id', '=', before.id).execute();
  announce(tx, before.id);
  return { ...before, ...changes };
}

/** Changes a channel, unless an admin has changed its settings since `link` was made: news of the old ones is stale. */
async function changeIfCurrent(
  services: Services,
  link: Link,
  changesFor: (row: ChannelRow) => Partial<ChannelRow> | null,
): Promise<void> {
  await services.database.write(link.workspaceId, async (tx) => {
    const row = await requireChannel(tx.db, link.workspaceId, link.id);
    const isCurrent = JSON.stringify(services.channels.open(row).link?.settings) === JSON.stringify(link.settings);
    const changes = isCurrent && changesFor(row);
    if (changes) await changeChannel(tx, row, changes);
  });
  await services.channels.reload();
}

/** Puts a channel in error, or with null takes it out. It costs nothing when that is no news. */
export async function reportHealth(services: Services, link: Link, problem: string | null): Promise<void> {
  const lastError = problem === null ? null : asReason(problem);
  if (services.channels.get(link.id)?.row.lastError === lastError) return;
  await changeIfCurrent(services, link, (row) => (row.lastError === lastError ? null : { lastError }));
}

/** For a transport that renews its own credentials. The channel then connects again, with the new ones. */
export function storeSettings<Settings>(services: Services, link: Link<Settings>, settings: Settings): Promise<void> {
  return changeIfCurrent(services, link, () => ({ sealedSettings: services.keyring.seal(JSON.stringify(settings)) }));
}
