import { endpoints, type FlowSubscription } from '@live-chat-crm/contract';
import type { Caller } from '../auth/sessions';
import { requireContact } from '../contacts/contacts';
import { pageById, readCursor, textCursor, toPage } from '../db/paging';
import { ApiError, notFound } from '../http/apiError';
import type { Router } from '../http/router';
import { idFrames, recordFrames } from '../realtime/frameSource';
import type { Feature, Services } from '../services';
import { changeFlow, createFlow } from './editing';
import { flowHooks } from './flowHooks';
import { requireFlow, toSmartFlow } from './flows';
import { describeSubscription } from './outlook';
import type { SubscriptionRow } from './rows';
import { createFlowRunner } from './runner';
import { deleteSubscription, findSubscription, startSubscription } from './subscriptions';
import { Triggers } from './triggers';

function flowRoutes(router: Router, { database }: Services): void {
  router.handle(endpoints.listFlows, ({ caller, query }) =>
    pageById(
      database.read.selectFrom('flows').selectAll().where('workspaceId', '=', caller.workspaceId),
      query,
      toSmartFlow,
    ),
  );
  router.handle(endpoints.createFlow, ({ caller, body }) =>
    database.write(caller.workspaceId, (tx) => createFlow(tx, body)),
  );
  router.handle(endpoints.updateFlow, ({ caller, params, body }) =>
    database.write(caller.workspaceId, async (tx) =>
      changeFlow(tx, await requireFlow(tx.db, tx.workspaceId, params.id), body),
    ),
  );
}

function refuseIfSubscribed(earlier: SubscriptionRow | undefined): void {
  if (!earlier) return;
  const message = earlier.finishReason ? 'has had this flow. Restart it instead' : 'is already in this flow';
  throw new ApiError('conflict', `This contact ${message}`);
}

function refuseUnlessFinished(earlier: SubscriptionRow | undefined): void {
  if (!earlier) throw notFound('The subscription');
  if (!earlier.finishReason) throw new ApiError('conflict', 'This flow is still running for the contact');
}

function subscriptionRoutes(router: Router, { database, clock }: Services): void {
  function startRun(
    caller: Caller,
    contactId: string,
    flowId: string,
    checkEarlier: (earlier: SubscriptionRow | undefined) => void,
  ): Promise<FlowSubscription> {
    return database.write(caller.workspaceId, async (tx) => {
      const contact = await requireContact(tx.db, tx.workspaceId, contactId);
      const flow = await requireFlow(tx.db, tx.workspaceId, flowId);
      const earlier = await findSubscription(tx.db, contact.id, flow.id);
      checkEarlier(earlier);
      if (!flow.active) throw new ApiError('conflict', 'This flow is switched off');
      if (earlier) await deleteSubscription(tx, earlier);
      return describeSubscription(tx.db, caller, await startSubscription(tx, flow, contact.id), tx.now);
    });
  }

  router.handle(endpoints.listSubscriptions, async ({ caller, params, query }) => {
    const { read } = database;
    const contact = await requireContact(read, caller.workspaceId, params.id);
    const rows = await read
      .selectFrom('flowSubscriptions')
      .selectAll()
      .where('contactId', '=', contact.id)
      .where('flowId', '>', readCursor(query.cursor, textCursor) ?? '')
      .orderBy('flowId')
      .limit(query.limit + 1)
      .execute();
    const page = toPage(
      rows,
      query.limit,
      (row) => row.flowId,
      (row) => describeSubscription(read, caller, row, clock.now()),
    );
    return { ...page, items: await Promise.all(page.items) };
  });
  router.handle(endpoints.subscribe, ({ caller, params, body }) =>
    startRun(caller, params.id, body.flowId, refuseIfSubscribed),
  );
  router.handle(endpoints.restartSubscription, ({ caller, params }) =>
    startRun(caller, params.id, params.flowId, refuseUnlessFinished),
  );
  router.handle(endpoints.unsubscribe, ({ caller, params }) =>
    database.write(caller.workspaceId, async (tx) => {
      const contact = await requireContact(tx.db, tx.workspaceId, params.id);
      const subscription = await findSubscription(tx.db, contact.id, params.flowId);
      if (subscription) await deleteSubscription(tx, subscription);
    }),
  );
}

export function flowsFeature(services: Services): Feature {
  const { read, signals } = services.database;
  const runner = createFlowRunner(services);
  return {
    routes(router) {
      flowRoutes(router, services);
      subscriptionRoutes(router, services);
    },
    frames: [
      recordFrames(
        'flow.updated',
        async (ids) => (await read.selectFrom('flows').selectAll().where('id', 'in', ids).execute()).map(toSmartFlow),
        (flow, seq) => ({ type: 'flow.updated', seq, flow }),
      ),
      idFrames('subscriptions.changed', (contactId, seq) => ({ type: 'subscriptions.changed', seq, contactId })),
    ],
    hooks: flowHooks(new Triggers(signals)),
    start: runner.wake,
    stop: () => runner.stop(),
  };
}
