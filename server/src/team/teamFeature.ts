import { endpoints } from '@live-chat-crm/contract';
import { issueLink } from '../auth/oneTimeCodes';
import type { Caller } from '../auth/sessions';
import { pageById } from '../db/paging';
import { flag, type Flag, type UserRow } from '../db/tables';
import type { Tx } from '../db/tx';
import { followSuspension } from '../flows/suspension';
import { ApiError } from '../http/apiError';
import type { Router } from '../http/router';
import { storeAvatar } from '../media/images';
import type { Feature, Services } from '../services';
import {
  changeMember,
  emailTaken,
  findMember,
  findMemberByEmail,
  requireFreeSeat,
  requireMember,
  toOwnUser,
  toUser,
} from './members';
import { changeRole, removeMember } from './membership';
import { teamFrames } from './teamFrames';
import { readWorkspace, toWorkspace } from './workspaces';

function optionalFlag(value: boolean | undefined): Flag | undefined {
  return value === undefined ? undefined : flag(value);
}

function asMember<Result>(
  { database }: Services,
  { id, workspaceId }: Caller,
  work: (tx: Tx, me: UserRow) => Promise<Result>,
): Promise<Result> {
  return database.write(workspaceId, async (tx) => work(tx, await requireMember(tx.db, workspaceId, id)));
}

/** Asks again inside the write, so that a request under way cannot give a removed admin a way back in. */
function asAdmin<Result>({ database }: Services, caller: Caller, work: (tx: Tx) => Promise<Result>): Promise<Result> {
  return database.write(caller.workspaceId, async (tx) => {
    if ((await findMember(tx.db, tx.workspaceId, caller.id))?.role !== 'admin')
      throw new ApiError('forbidden', 'You are no longer an admin');
    return work(tx);
  });
}

function profileRoutes(router: Router, services: Services): void {
  const { database, media } = services;

  router.handle(endpoints.getMe, async ({ caller }) =>
    toOwnUser(database.read, media, await requireMember(database.read, caller.workspaceId, caller.id)),
  );

  router.handle(endpoints.updateMe, async ({ caller, body: { avatarId, pushEnabled, ...fields } }) => {
    const avatarHash = avatarId && (await storeAvatar(services, caller, avatarId));
    return asMember(services, caller, async (tx, me) => {
      const changed = await changeMember(tx, me, { ...fields, avatarHash, pushEnabled: optionalFlag(pushEnabled) });
      if (me.avatarHash) await media.eraseIfUnused(tx, me.avatarHash);
      return toOwnUser(tx.db, media, changed);
    });
  });

  router.handle(endpoints.registerPushToken, ({ caller, body }) =>
    asMember(services, caller, async (tx, me) => {
      await tx.db
        .updateTable('sessions')
        .set({ pushToken: body.token })
        .where('tokenHash', '=', caller.tokenHash)
        .execute();
      return toOwnUser(tx.db, media, me);
    }),
  );
}

function workspaceRoutes(router: Router, { database }: Services): void {
  router.handle(endpoints.getWorkspace, async ({ caller }) =>
    toWorkspace(await readWorkspace(database.read, caller.workspaceId)),
  );

  router.handle(endpoints.updateWorkspace, ({ caller, body }) =>
    database.write(caller.workspaceId, async (tx) => {
      const before = await readWorkspace(tx.db, tx.workspaceId);
      const after = await tx.db
        .updateTable('workspaces')
        .set({
          name: before.name,
          ...body,
          agentsSeeAll: optionalFlag(body.agentsSeeAll),
          flowsSuspended: optionalFlag(body.flowsSuspended),
        })
        .where('id', '=', tx.workspaceId)
        .returningAll()
        .executeTakeFirstOrThrow();
      tx.emit('workspace.updated', after.id);
      if (after.agentsSeeAll !== before.agentsSeeAll) tx.emit('reset', after.id);
      if (after.flowsSuspended !== before.flowsSuspended) await followSuspension(tx);
      return toWorkspace(after);
    }),
  );
}

function memberRoutes(router: Router, services: Services): void {
  const { database, media, publicUrl } = services;
  const teammate = (tx: Tx, id: string): Promise<UserRow> => requireMember(tx.db, tx.workspaceId, id);

  router.handle(endpoints.listUsers, ({ caller, query }) => {
    const members = database.read
      .selectFrom('users')
      .selectAll()
      .where('workspaceId', '=', caller.workspaceId)
      .where('removedAt', 'is', null);
    return pageById(members, query, (row) => toUser(media, row));
  });

  router.handle(endpoints.createInvite, ({ caller, body }) =>
    asAdmin(services, caller, async (tx) => {
      if (await findMemberByEmail(tx.db, body.email)) throw emailTaken();
      await requireFreeSeat(tx);
      return issueLink(tx, publicUrl(), { purpose: 'invite', ...body, issuedBy: caller.id });
    }),
  );

  router.handle(endpoints.createResetLink, ({ caller, params }) =>
    asAdmin(services, caller, async (tx) => {
      const { email } = await teammate(tx, params.id);
      return issueLink(tx, publicUrl(), { purpose: 'reset', email, issuedBy: caller.id });
    }),
  );

  router.handle(endpoints.changeRole, ({ caller, params, body }) =>
    asAdmin(services, caller, async (tx) =>
      toUser(media, await changeRole(tx, await teammate(tx, params.id), body.role)),
    ),
  );

  router.handle(endpoints.removeUser, ({ caller, params }) =>
    asAdmin(services, caller, async (tx) => removeMember(tx, await teammate(tx, params.id), caller)),
  );
}

export function teamFeature(services: Services): Feature {
  return {
    frames: teamFrames(services),
    routes(router) {
      profileRoutes(router, services);
      workspaceRoutes(router, services);
      memberRoutes(router, services);
    },
  };
}
