import dns from 'node:dns';
import { syncBuiltinESMExports } from 'node:module';
import { Readable } from 'node:stream';
import { endpoints } from '@live-chat-crm/contract';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { MINUTE } from '../../clock';
import { eventually } from '../../testing/eventually';
import { startStandIn, type StandInHandler } from '../../testing/standIn';
import { startMeta } from '../meta/testing/startMeta';
import { whatsappMessage } from '../meta/testing/webhooks';
import { download, plainPng } from '../testing/pictures';
import { waitForMessage } from '../testing/threads';

// Every name resolves to loopback, with no query to any resolver.
beforeAll(() => {
  const { lookup } = dns;
  dns.lookup = (_name, ...rest) => lookup('127.0.0.1', ...rest);
  syncBuiltinESMExports();
  return () => {
    dns.lookup = lookup;
    syncBuiltinESMExports();
  };
});

async function startFileHost(handle: StandInHandler) {
  const requests: { path?: string; authorization?: string }[] = [];
  const host = await startStandIn((request, body, response) => {
    requests.push({ path: request.url, authorization: request.headers.authorization });
    return handle(request, body, response);
  });
  onTestFinished(host.close);
  return { url: host.url, named: (name: string) => host.url.replace('127.0.0.1', name), requests };
}

async function startMessenger(env?: Record<string, string>) {
  const meta = await startMeta('messenger', {}, { env });
  const sendFile = (url: string, type = 'image') =>
    meta.deliver({ message: { mid: url, text: url, attachments: [{ type, payload: { url } }] } });
  /** The customer sends a file; returns the message once its download has ended, one way or the other. */
  async function receive(url: string, type?: string) {
    await sendFile(url, type);
    return waitForMessage(meta.admin, ({ text, attachment }) => text === url && attachment?.state !== 'loading');
  }
  return { ...meta, sendFile, receive };
}

describe('private networks', () => {
  test('a link reaches only what PRIVATE_HOSTS allows, also after a DNS answer or a redirect', async () => {
    const host = await startFileHost(({ url }, _body, response) =>
      url === '/moved' ? response.writeHead(302, { location: `${host.url}/inner` }).end() : response.end('bytes'),
    );
    const { receive } = await startMessenger({ PRIVATE_HOSTS: 'allowed.test' });

    for (const url of [
      `${host.url}/direct`,
      `${host.named('cdn.test')}/named`,
      `${host.named('allowed.test')}/moved`,
      'data:,text',
    ])
      expect((await receive(url)).attachment?.state).toBe('failed');
    expect((await receive(`${host.named('allowed.test')}/file`)).attachment?.state).toBe('ready');
    expect(host.requests.map(({ path }) => path)).toEqual(['/moved', '/file']);
  });

  test("a gateway's address is held to the same rule", async () => {
    const { server, admin } = await startMessenger({ PRIVATE_HOSTS: '' });
    const gateway = await server.addGateway();
    expect(gateway.channel).toMatchObject({ status: 'error', lastError: expect.stringContaining('PRIVATE_HOSTS') });
    const host = await startFileHost((_request, _body, response) => response.end());
    const settings = { deliverUrl: host.named('bridge.test') };
    const edited = await admin.call(endpoints.updateChannel, {
      params: { id: gateway.channel.id },
      body: { settings },
    });
    expect(edited.status).toBe('error');

    const { id } = await gateway.open('Ana', 'Hello');
    expect((await admin.waitForStatus(await admin.send(id, 'Hi'), 'failed')).failureReason).toContain('PRIVATE_HOSTS');
    expect(host.requests).toEqual([]);
  });
});

test("WhatsApp's token goes to no other host, by a link or by a redirect", async () => {
  const foreign = await startFileHost((_request, _body, response) => response.end('bytes'));
  const meta = await startFileHost(({ url }, _body, response) => {
    if (url === '/moved') return response.writeHead(302, { location: foreign.url }).end();
    return response.end(JSON.stringify({ url: url?.endsWith('/linked') ? foreign.url : `${meta.url}/moved` }));
  });
  const { deliver } = await startMeta('whatsapp', {}, { env: { META_API_URL: meta.url } });
  await deliver(...['linked', 'redirected'].map((id) => whatsappMessage({ type: 'document', document: { id } })));

  await expect.poll(() => foreign.requests.map(({ authorization }) => authorization)).toEqual([undefined, undefined]);
  expect(meta.requests.find(({ path }) => path === '/moved')?.authorization).toMatch(/^Bearer /);
});

test('a file over the limit is given up, whether or not it declares its size', async () => {
  const megabyte = Buffer.alloc(1024 * 1024);
  const host = await startFileHost(({ url }, _body, response) =>
    url === '/declared'
      ? response.writeHead(200, { 'content-length': 101 * megabyte.length }).write('x')
      : Readable.from(Array(101).fill(megabyte)).pipe(response),
  );
  const { receive } = await startMessenger();

  for (const path of ['/declared', '/undeclared'])
    expect(await receive(host.url + path, 'video')).toMatchObject({
      attachmentUrl: null,
      attachment: { state: 'failed' },
    });
});

test('a page or an SVG that calls itself an image is only ever a download, by a signed link', async () => {
  const pages = { '/page': 'text/html', '/drawing': 'image/svg+xml' };
  const host = await startFileHost(({ url }, _body, response) =>
    response
      .writeHead(200, { 'content-type': pages[url as keyof typeof pages] })
      .end('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"><script>document.title=1</script></svg>'),
  );
  const { receive } = await startMessenger();

  for (const path of Object.keys(pages)) {
    const link = (await receive(host.url + path)).attachmentUrl!;
    expect(Object.fromEntries((await fetch(link)).headers)).toMatchObject({
      'content-type': 'application/octet-stream',
      'content-disposition': expect.stringMatching(/^attachment/),
      'x-content-type-options': 'nosniff',
    });
    expect((await fetch(link.replace(/type=[^&]+/, 'type=text/html'))).status).toBe(404);
  }
});

test('a download that fails for now is tried again, after a restart too', async () => {
  const png = await plainPng();
  let isUp = false;
  const host = await startFileHost((_request, _body, response) => response.writeHead(isUp ? 200 : 503).end(png));
  const { server, admin, sendFile } = await startMessenger();
  await sendFile(host.url);
  await eventually(() => host.requests.length > 0);
  await server.restart();
  isUp = true;
  server.clock.advance(MINUTE);

  const { attachmentUrl } = await waitForMessage(admin, (message) => message.attachmentUrl);
  expect(await download(attachmentUrl!)).toEqual(png);
});
