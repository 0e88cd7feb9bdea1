import { endpoints, tidyEmail, type SignedIn } from '@live-chat-crm/contract';
import type { FastifyRequest } from 'fastify';
import { newId } from '../db/ids';
import type { OneTimeCodeRow, UserRow } from '../db/tables';
import type { Tx } from '../db/tx';
import { ApiError, invalid } from '../http/apiError';
import type { Router } from '../http/router';
import type { Feature, Services } from '../services';
import { addMember, findAccount, findMember, findMemberByEmail, requireMember, toOwnUser } from '../team/members';
import { createWorkspace } from '../team/workspaces';
import { GuessThrottle } from './guessThrottle';
import { deadLink, findCode, revokeLinksFor, spendCode, type LinkPage } from './oneTimeCodes';
import { hashPassword, passwordMatches } from './passwords';
import { endSessions, startSession } from './sessions';

function wrongPassword(): ApiError {
  return new ApiError('unauthorized', 'Wrong email or password');
}

async function signIn(services: Services, tx: Tx, user: UserRow): Promise<SignedIn> {
  return { token: await startSession(tx, user.id), user: await toOwnUser(tx.db, services.media, user) };
}

async function setPassword(tx: Tx, user: UserRow, passwordHash: string, keptTokenHash?: string): Promise<void> {
  await tx.db.updateTable('users').set({ passwordHash }).where('id', '=', user.id).execute();
  await endSessions(tx, user.id, { except: keptTokenHash });
  await revokeLinksFor(tx, user.email);
}

function passwordRoutes(router: Router, services: Services, throttle: GuessThrottle): void {
  const { database } = services;

  router.handle(endpoints.login, async ({ body, request }) => {
    const user = await throttle.attempt(request.ip, tidyEmail(body.email), async () => {
      const found = await findAccount(database.read, body.email);
      return (await passwordMatches(body.password, found?.passwordHash)) ? found : undefined;
    });
    if (!user) throw wrongPassword();
    return database.write(user.workspaceId, async (tx) => {
      const member = await findMember(tx.db, user.workspaceId, user.id);
      if (!member) throw new ApiError('no_membership', 'Ask your admin for an invite');
      // A change of password while this one was being checked must end this sign-in too.
      if (member.passwordHash !== user.passwordHash) throw wrongPassword();
      return signIn(services, tx, member);
    });
  });

  router.handle(endpoints.logout, ({ caller }) =>
    database.write(caller.workspaceId, (tx) => endSessions(tx, caller.id, { only: caller.tokenHash })),
  );

  router.handle(endpoints.changePassword, async ({ caller, body, request }) => {
    const user = await throttle.attempt(request.ip, caller.id, async () => {
      const member = await requireMember(database.read, caller.workspaceId, caller.id);
      return (await passwordMatches(body.currentPassword, member.passwordHash)) ? member : undefined;
    });
    if (!user) throw invalid('currentPassword', 'This is not your current password');
    const passwordHash = await hashPassword(body.password);
    await database.write(user.workspaceId, (tx) => setPassword(tx, user, passwordHash, caller.tokenHash));
  });
}

function linkRoutes(router: Router, services: Services, throttle: GuessThrottle): void {
  const { database, clock } = services;

  /** Spends a link, and signs in the user that `admit` makes of it. */
  async function redeem(
    page: LinkPage,
    request: FastifyRequest,
    { code, password }: { code: string; password: string },
    admit: (tx: Tx, grant: OneTimeCodeRow, passwordHash: string) => Promise<UserRow>,
  ): Promise<SignedIn> {
    const grant = await throttle.attempt(request.ip, code, () => findCode(database.read, page, code, clock.now()));
    if (!grant) throw deadLink();
    const passwordHash = await hashPassword(password);
    return database.write(grant.workspaceId ?? newId(), async (tx) => {
      await spendCode(tx, grant);
      return signIn(services, tx, await admit(tx, grant, passwordHash));
    });
  }

  router.handle(endpoints.setup, ({ body, request }) =>
    redeem('setup', request, body, async (tx, _grant, passwordHash) => {
      await createWorkspace(services, tx, body.workspaceName);
      return addMember(tx, { ...body, role: 'admin', passwordHash });
    }),
  );

  router.handle(endpoints.acceptInvite, ({ body, request }) =>
    redeem('invite', request, body, (tx, { email, role }, passwordHash) => {
      if (!email || !role) throw deadLink();
      return addMember(tx, { ...body, email, role, passwordHash });
    }),
  );

  router.handle(endpoints.resetPassword, ({ body, request }) =>
    redeem('reset', request, body, async (tx, { email }, passwordHash) => {
      const user = email && (await findMemberByEmail(tx.db, email));
      if (!user || user.workspaceId !== tx.workspaceId) throw deadLink();
      await setPassword(tx, user, passwordHash);
      return user;
    }),
  );
}

export function authFeature(services: Services): Feature {
  const throttle = new GuessThrottle(services.clock);
  return {
    routes(router) {
      router.handle(endpoints.health, async () => {
        const workspace = await services.database.read
          .selectFrom('workspaces')
          .select('id')
          .limit(1)
          .executeTakeFirst();
        return { product: 'live-chat-crm', awaitsSetup: workspace ? undefined : true } as const;
      });
      passwordRoutes(router, services, throttle);
      linkRoutes(router, services, throttle);
    },
  };
}
