import { endpoints, type Endpoint } from '@live-chat-crm/contract';
import { plainPng } from '../../channels/testing/pictures';
import { findWebchat, TestVisitor } from '../../channels/webchat/testing/testVisitor';
import { startLlmStandIn } from '../../language/testing/llmStandIn';
import { fileForm, type ApiClient } from '../../testing/apiClient';
import { PASSWORD, TestServer } from '../../testing/testServer';

export type RouteName = keyof typeof endpoints;
export const ROUTE_NAMES = Object.keys(endpoints) as RouteName[];
export const PICTURE = await plainPng();

/** A server whose translations and drafts come from a stand-in, which also answers Meta's and Telegram's calls with 404. */
export async function startWalk() {
  const llm = await startLlmStandIn();
  const providers = { META_API_URL: llm.url, INSTAGRAM_API_URL: llm.url, TELEGRAM_API_URL: llm.url };
  const server = await TestServer.start({ env: { ...providers, LLM_URL: llm.url, TRANSLATOR: 'llm' } });
  return { llm, server, stop: () => Promise.all([server.stop(), llm.close()]) };
}

/** One record of each kind, named by `word`. The conversation is the admin's, and so out of an agent's sight. */
export async function createRecords(server: TestServer, admin: ApiClient, word: string) {
  const gateway = await server.addGateway('sms', admin);
  const { id, contactId, channelId } = await gateway.open(word, `${word} text`);
  const [message] = await admin.thread(id);
  await admin.assign(id, admin.user.id);
  await admin.call(endpoints.updateWorkspace, { body: { businessDescription: word } });
  const tag = await admin.call(endpoints.createTag, { body: { name: word } });
  const flow = await admin.call(endpoints.createFlow, { body: { name: word } });
  const twin = { name: `${word} twin`, customFields: { [word]: word } };
  const source = await admin.call(endpoints.createContact, { body: twin });
  // A path's first segment picks its `:id`.
  return {
    conversations: id,
    contacts: contactId,
    channels: channelId,
    users: admin.user.id,
    tags: tag.id,
    flows: flow.id,
    messageId: message!.id,
    sourceId: source.id,
    uploadId: await admin.upload(PICTURE),
  };
}
export type Records = Awaited<ReturnType<typeof createRecords>>;

/** A webchat visitor who has written `text`. */
export async function addVisitor(server: TestServer, admin: ApiClient, text: string) {
  const channelId = (await findWebchat(admin)).id;
  const visitor = new TestVisitor(server, channelId);
  await visitor.write(text);
  return { channelId, visitor };
}

/** A valid request for a route, aimed at the records. Each schema takes the fields that it knows. */
export function sampleRequest(name: RouteName, records: Records, fields: object = {}) {
  const endpoint: Endpoint = endpoints[name];
  const { tags: tagId, flows: flowId, channels: channelId, messageId, sourceId } = records;
  const ids = { id: records[endpoint.path.split('/')[1] as keyof Records], tagId, flowId, messageId };
  const everyField = {
    ...ids,
    id: endpoint.path.startsWith('/conversations') ? `walk-${name}-#` : undefined,
    channelId,
    sourceId,
    text: 'Hello, how can we help you today?',
    name: 'Renamed',
    role: 'admin',
    action: 'pause',
    updatedAt: new Date().toISOString(),
    code: 'unknown',
    email: 'new@example.com',
    password: PASSWORD,
    displayName: 'New',
    workspaceName: 'New',
    currentPassword: PASSWORD,
    token: 'device',
    type: 'webchat',
    label: 'New',
    transport: 'widget',
    targetLang: 'es',
    contactName: 'Kim',
    messages: [{ direction: 'in', text: 'Where is my order?' }],
    ...fields,
  };
  const known = (shape: object = {}) => Object.fromEntries(Object.entries(everyField).filter(([key]) => key in shape));
  return {
    params: Object.fromEntries(Object.entries(ids).filter(([key]) => endpoint.path.includes(`:${key}`))),
    query: known(endpoint.query?.shape),
    body: endpoint.body && known((endpoint.body as { shape?: object }).shape),
  };
}

export function visit(client: ApiClient, name: RouteName, records: Records, fields?: object) {
  const endpoint: Endpoint = endpoints[name];
  const request = sampleRequest(name, records, fields);
  return client.attempt(endpoint, { ...request, ...(endpoint.upload && { body: fileForm(PICTURE) }) } as never);
}
