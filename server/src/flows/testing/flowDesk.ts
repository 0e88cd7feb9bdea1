import { endpoints, type BodyInput, type ChannelType, type FlowStep } from '@live-chat-crm/contract';
import { SECOND } from '../../clock';
import type { ApiClient } from '../../testing/apiClient';
import { eventually } from '../../testing/eventually';
import { startTestServer } from '../../testing/startTestServer';
import type { TestServer } from '../../testing/testServer';

type FlowFields = BodyInput<typeof endpoints.updateFlow>;

export const at = (time: string, day = '2030-03-04') => `${day}T${time}:00.000Z`;
export const send = (text: string): FlowStep => ({ type: 'send', text });
export const wait = (ms: number): FlowStep => ({ type: 'wait', seconds: ms / SECOND });

/** Resolves once no step and no message is due, so that a test can assert that something was not sent. */
export function settle({ services: { database }, clock }: TestServer) {
  return eventually(async () => {
    // One query, since a step and its message hand over to each other in one commit.
    const due = await database.read
      .selectFrom('flowSubscriptions')
      .innerJoin('workspaces', 'workspaces.id', 'workspaceId')
      .select('flowSubscriptions.id')
      .where('flowsSuspended', '=', 0)
      .where('dueAt', '<=', clock.now())
      .unionAll(database.read.selectFrom('messages').select('id').where('nextAttemptAt', '<=', clock.now()))
      .execute();
    return due.length === 0;
  });
}

/** One contact's subscriptions, as a member works them. */
export function subscriber(client: ApiClient, id: string) {
  const list = async () => (await client.call(endpoints.listSubscriptions, { params: { id } })).items;
  return {
    list,
    status: async () => (await list())[0]!,
    subscribe: (flowId: string) => client.call(endpoints.subscribe, { params: { id }, body: { flowId } }),
    restart: (flowId: string) => client.call(endpoints.restartSubscription, { params: { id, flowId } }),
    unsubscribe: (flowId: string) => client.call(endpoints.unsubscribe, { params: { id, flowId } }),
  };
}

/** A server at 10:00 on a clock that stands still, to which Maria has written. */
export async function startFlowDesk(type: ChannelType = 'telegram') {
  const server = await startTestServer({ at: at('10:00') });
  const { admin } = server;
  const gateway = await server.addGateway(type);
  const conversation = await gateway.open('Maria', 'Hello');
  const maria = subscriber(admin, conversation.contactId);
  const createFlow = (steps: FlowStep[], fields: FlowFields = {}) =>
    admin.call(endpoints.createFlow, { body: { name: 'Follow-up', steps, ...fields } });

  return {
    server,
    admin,
    gateway,
    conversation,
    maria,
    createFlow,
    editFlow: (id: string, body: FlowFields) => admin.call(endpoints.updateFlow, { params: { id }, body }),
    setAutomation: (action: 'pause' | 'resume') =>
      admin.call(endpoints.setAutomation, { params: { id: conversation.id }, body: { action } }),
    /** Creates a flow and subscribes Maria to it. */
    async enrol(steps: FlowStep[], fields?: FlowFields) {
      const flow = await createFlow(steps, fields);
      await maria.subscribe(flow.id);
      await settle(server);
      return flow;
    },
    /** All that customers have got by now or, given a time, once the clock has moved there. */
    async received(time?: string) {
      if (time) server.clock.set(time);
      await settle(server);
      return gateway.delivered.map(({ text }) => text);
    },
  };
}
