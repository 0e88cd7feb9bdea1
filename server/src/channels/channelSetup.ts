import { CHANNEL_NAMES, type BodyOf, type ChannelType, type endpoints } from '@live-chat-crm/contract';
import { z } from 'zod';
import { SECOND } from '../clock';
import { requireRoom } from '../db/requireRoom';
import type { ChannelRow } from '../db/tables';
import type { Tx } from '../db/tx';
import { ApiError, invalid, parseInput } from '../http/apiError';
import type { Services } from '../services';
import { changeChannel, insertChannel, reportHealth } from './channelRecords';
import { askProvider } from './faults';
import { ProviderError, type Link, type Transport } from './transport';

const CHECK_TIMEOUT_MS = 10 * SECOND;
const MOST_CHANNELS = 500;

function requireTransport({ channels }: Services, name: string, type: ChannelType): Transport {
  const usable = channels.transports.filter((transport) => transport.types.includes(type));
  const transport = usable.find((candidate) => candidate.name === name);
  if (!transport)
    throw invalid(
      'transport',
      `${CHANNEL_NAMES[type]} connects through ${usable.map((other) => other.name).join(' or ')}`,
    );
  return transport;
}

/** Without the spaces around it, and the invisible marks that come along from a web page or a chat. */
function tidied(value: unknown): unknown {
  return typeof value === 'string' ? value.replace(/\p{Cf}/gu, '').trim() : value;
}

/** Errors are named `settings.<key>`. A null or blank setting is one that is not set. */
function parseSettings(transport: Transport, given: Record<string, unknown>): unknown {
  const entries = Object.entries(given).map(([key, value]) => [key, tidied(value)]);
  const settings: unknown = Object.fromEntries(entries.filter(([, value]) => value !== null && value !== ''));
  return parseInput(z.object({ settings: transport.settings }), { settings }).settings;
}

function loginOf({ channels }: Services, row: ChannelRow): string | undefined {
  const { link } = channels.open(row);
  return link?.transport.login?.(link.settings);
}

/** Anyone can enter an account's id, so across workspaces only its credentials count as a claim to it. */
async function requireOwnAccount(services: Services, tx: Tx, row: ChannelRow): Promise<void> {
  const login = loginOf(services, row);
  const others = await tx.db
    .selectFrom('channels')
    .selectAll()
    .where('transport', '=', row.transport)
    .where('type', '=', row.type)
    .where('sealedSettings', 'is not', null)
    .where('id', '!=', row.id)
    .execute();
  const twin = others.find(
    (other) =>
      (row.account !== null && other.account === row.account && other.workspaceId === row.workspaceId) ||
      (login !== undefined && loginOf(services, other) === login),
  );
  if (!twin) return;
  const place = twin.workspaceId === row.workspaceId ? `as "${twin.label}"` : 'in another workspace';
  const harm = login === undefined ? 'each store every message' : 'each get only some of its messages';
  throw new ApiError('conflict', `This account is already connected, ${place}. Two channels would ${harm}`);
}

async function requireRoomForChannel({ db, workspaceId }: Tx): Promise<void> {
  const all = db.selectFrom('channels').where('workspaceId', '=', workspaceId);
  await requireRoom(all.where('sealedSettings', 'is not', null), MOST_CHANNELS, 'connected channels');
}

export async function createChannel(
  services: Services,
  tx: Tx,
  body: BodyOf<typeof endpoints.createChannel>,
): Promise<ChannelRow> {
  const transport = requireTransport(services, body.transport, body.type);
  const settings = parseSettings(transport, body.settings);
  await requireRoomForChannel(tx);
  const row = await insertChannel(services, tx, { ...body, settings, account: transport.account?.(settings) });
  await requireOwnAccount(services, tx, row);
  return row;
}

async function hasConversations({ db, workspaceId }: Tx, channelId: string): Promise<boolean> {
  const any = db
    .selectFrom('conversations')
    .select('id')
    .where('workspaceId', '=', workspaceId)
    .where('channelId', '=', channelId);
  return (await any.limit(1).executeTakeFirst()) !== undefined;
}

export async function editChannel(
  services: Services,
  tx: Tx,
  before: ChannelRow,
  body: BodyOf<typeof endpoints.updateChannel>,
): Promise<ChannelRow> {
  const label = body.label ?? before.label;
  if (!body.settings) return changeChannel(tx, before, { label });
  if (before.sealedSettings === null) await requireRoomForChannel(tx);

  const transport = requireTransport(services, before.transport, before.type);
  const stored = services.channels.open(before).link?.settings as Record<string, unknown> | undefined;
  const settings = parseSettings(transport, { ...stored, ...body.settings });
  const account = transport.account?.(settings) ?? null;
  if (account !== before.account && (await hasConversations(tx, before.id))) {
    throw invalid(
      'settings',
      "These settings are for another account, which does not know this channel's customers. Connect it as a new channel",
    );
  }
  const row = await changeChannel(tx, before, {
    label,
    account,
    sealedSettings: services.keyring.seal(JSON.stringify(settings)),
    lastError: null,
  });
  await requireOwnAccount(services, tx, row);

  const { replyWindowMs } = transport.limits(row.type, settings);
  if (replyWindowMs !== null) {
    const moved = await tx.db
      .updateTable('conversations')
      .set({ replyWindowMs })
      .where('channelId', '=', row.id)
      .where('replyWindowMs', '!=', replyWindowMs)
      .executeTakeFirst();
    if (moved.numUpdatedRows > 0n) tx.emit('reset', tx.workspaceId);
  }
  return row;
}

/** Asks the provider whether the settings work, and stores the answer as the channel's status. */
export async function checkChannel(services: Services, link: Link, stopping?: AbortSignal): Promise<void> {
  const check = async (signal: AbortSignal): Promise<void> => link.transport.check?.(link, services, signal);
  const outcome = await askProvider(link, check, CHECK_TIMEOUT_MS, stopping);
  if (!stopping?.aborted) await reportHealth(services, link, outcome instanceof ProviderError ? outcome.message : null);
}

/** Tells the provider that a channel is gone. Its credentials are erased already, whether or not this works. */
export async function releaseChannel(services: Services, link: Link): Promise<void> {
  const release = async (signal: AbortSignal): Promise<void> => link.transport.release?.(link, services, signal);
  const outcome = await askProvider(link, release, CHECK_TIMEOUT_MS);
  if (outcome instanceof ProviderError)
    services.log.warn({ channelId: link.id, reason: outcome.message }, 'A provider was not told of a disconnection');
}
