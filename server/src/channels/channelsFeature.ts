import { endpoints, type Channel } from '@live-chat-crm/contract';
import type { Caller } from '../auth/sessions';
import { requireContact } from '../contacts/contacts';
import { pageById, wholeList } from '../db/paging';
import type { ChannelRow } from '../db/tables';
import type { Tx } from '../db/tx';
import type { Router } from '../http/router';
import { conversationsOfContact, toConversation } from '../inbox/conversations';
import { recordFrames } from '../realtime/frameSource';
import type { Feature, Services } from '../services';
import { changeChannel, requireChannel, toChannel } from './channelRecords';
import { checkChannel, createChannel, editChannel, releaseChannel } from './channelSetup';
import { ChannelSupervisor } from './channelSupervisor';
import { linksThatReach, startConversation } from './firstContact';

function settingsRoutes(router: Router, services: Services): void {
  const { database, channels } = services;

  /** Applies an admin's change, then asks the provider, outside the transaction, whether the channel works. */
  async function saveAndCheck(admin: Caller, save: (tx: Tx) => Promise<ChannelRow>): Promise<Channel> {
    const { id } = await database.write(admin.workspaceId, save);
    await channels.reload();
    const link = channels.get(id)?.link;
    if (link) await checkChannel(services, link);
    return toChannel(services, channels.open(await requireChannel(database.read, admin.workspaceId, id)), admin.role);
  }
  const stored = (tx: Tx, id: string): Promise<ChannelRow> => requireChannel(tx.db, tx.workspaceId, id);

  router.handle(endpoints.listTransports, () =>
    wholeList(
      channels.transports.map(({ name, label, description, types, fields }) => ({
        name,
        label,
        description,
        types: [...types],
        fields,
      })),
    ),
  );
  router.handle(endpoints.listChannels, ({ caller, query }) => {
    const rows = database.read.selectFrom('channels').selectAll().where('workspaceId', '=', caller.workspaceId);
    return pageById(rows, query, (row) => toChannel(services, channels.open(row), caller.role));
  });
  router.handle(endpoints.createChannel, ({ caller, body }) =>
    saveAndCheck(caller, (tx) => createChannel(services, tx, body)),
  );
  router.handle(endpoints.updateChannel, ({ caller, params, body }) =>
    saveAndCheck(caller, async (tx) => editChannel(services, tx, await stored(tx, params.id), body)),
  );
  router.handle(endpoints.testChannel, ({ caller, params }) => saveAndCheck(caller, (tx) => stored(tx, params.id)));
  router.handle(endpoints.disconnectChannel, async ({ caller, params }) => {
    const { link } = channels.open(await requireChannel(database.read, caller.workspaceId, params.id));
    const channel = await saveAndCheck(caller, async (tx) =>
      changeChannel(tx, await stored(tx, params.id), { sealedSettings: null, lastError: null }),
    );
    if (link) await releaseChannel(services, link);
    return channel;
  });
}

function firstContactRoutes(router: Router, services: Services): void {
  const { database } = services;

  router.handle(endpoints.listReachableChannels, async ({ caller, params }) => {
    const contact = await requireContact(database.read, caller.workspaceId, params.id);
    const begun = await conversationsOfContact(database.read, contact.id);
    const isBegun = (channelId: string): boolean =>
      begun.some((row) => row.channelId === channelId && row.address.replace(/^\+?/, '+') === contact.phone);
    return wholeList(linksThatReach(services, contact).flatMap(({ id }) => (isBegun(id) ? [] : [{ channelId: id }])));
  });
  router.handle(endpoints.startConversation, ({ caller, params, body }) =>
    database.write(caller.workspaceId, async (tx) => {
      const contact = await requireContact(tx.db, tx.workspaceId, params.id);
      return toConversation(await startConversation(services, tx, caller, contact, body.channelId));
    }),
  );
}

export function channelsFeature(services: Services): Feature {
  const { database, channels } = services;
  const supervisor = new ChannelSupervisor(services);
  return {
    routes(router) {
      settingsRoutes(router, services);
      firstContactRoutes(router, services);
      for (const transport of channels.transports)
        void router.http.register(async (scope) => transport.routes?.(scope, services));
    },
    frames: [
      recordFrames(
        'channel.updated',
        (ids) => database.read.selectFrom('channels').selectAll().where('id', 'in', ids).execute(),
        (row, seq, viewer) => ({
          type: 'channel.updated',
          seq,
          channel: toChannel(services, channels.open(row), viewer.role),
        }),
      ),
    ],
    start: () => supervisor.start(),
    stop: () => supervisor.stop(),
  };
}
