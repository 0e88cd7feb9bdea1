import { endpoints } from '@live-chat-crm/contract';
import { expect, onTestFinished, test } from 'vitest';
import { createCall, readAllPages } from '../app/src/api';
import { startStandIn, type StandInHandler } from '../server/src/testing/standIn';
import { startTestServer } from '../server/src/testing/startTestServer';

async function callTo(handle: StandInHandler) {
  const standIn = await startStandIn(handle);
  onTestFinished(standIn.close);
  return createCall(standIn.url);
}

test("the app's call reads every page, and tells a refusal's code and fields", async () => {
  const server = await startTestServer();
  const call = createCall(server.url, server.admin.token);
  await Promise.all(Array.from({ length: 101 }, (_, n) => call(endpoints.createTag, { body: { name: `tag ${n}` } })));
  expect(await readAllPages((query) => call(endpoints.listTags, { query }))).toHaveLength(101);

  await expect(call(endpoints.createTag, { body: { name: ' ' } })).rejects.toMatchObject({
    status: 400,
    code: 'invalid',
    fields: { name: 'Tag name is required' },
  });
  await call(endpoints.logout);
  await expect(call(endpoints.getMe)).rejects.toMatchObject({ status: 401, code: 'unauthorized' });
});

test.each<[string, StandInHandler]>([
  ['a Wi-Fi sign-in page', (_request, _body, response) => response.end('<html>Accept our terms</html>')],
  ['a dropped connection', (_request, _body, response) => response.destroy()],
  ['no answer', () => {}],
])('%s counts as no connection', async (_name, handle) => {
  const call = await callTo(handle);
  await expect(call(endpoints.health, { timeoutMs: 500 })).rejects.toMatchObject({
    code: 'network',
    message: 'No connection, try again',
  });
});

test("a proxy's error page keeps its status and gets a readable message", async () => {
  const call = await callTo((_request, _body, response) => response.writeHead(502).end('<h1>Bad Gateway</h1>'));
  await expect(call(endpoints.health)).rejects.toMatchObject({
    status: 502,
    message: 'Something went wrong, try again',
  });
});
