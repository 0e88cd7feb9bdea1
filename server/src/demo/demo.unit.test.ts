import { CHANNEL_TYPES, endpoints } from '@live-chat-crm/contract';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { ApiClient } from '../testing/apiClient';
import { DEMO_CUSTOMERS } from './cast';
import { startDemo, type Demo } from './demo';

let demo: Demo;
let admin: ApiClient;

beforeAll(async () => {
  demo = await startDemo({ PORT: '0', MODEL_DOWNLOADS: 'off', LOG_LEVEL: 'error' });
  const { token, user } = await new ApiClient(demo).call(endpoints.login, {
    body: { email: demo.team[0].email, password: demo.password },
  });
  admin = new ApiClient(demo, token, user);
});
afterAll(() => demo.stop());

test('the inbox has every customer, on all six channels', async () => {
  const inbox = await admin.inbox();
  expect(inbox).toHaveLength(DEMO_CUSTOMERS.length);
  expect(new Set(inbox.map(({ channelType }) => channelType))).toEqual(new Set(CHANNEL_TYPES));
});

test('a customer confirms a reply and answers back', async () => {
  const customer = DEMO_CUSTOMERS.at(-1)!;
  const { id } = (await admin.inbox()).find(({ contactName }) => contactName === customer.name)!;
  await admin.waitForStatus(await admin.send(id, 'Sí, el jueves.'), 'delivered');
  await expect.poll(async () => (await admin.thread(id)).at(-1)!.text).toBe(customer.answers[0]);
});
