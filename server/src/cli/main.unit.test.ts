import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { endpoints } from '@live-chat-crm/contract';
import { Agent, fetch } from 'undici';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { ApiClient } from '../testing/apiClient';
import { startStandIn } from '../testing/standIn';
import { PASSWORD } from '../testing/testServer';
import { codeIn } from '../testing/serverProcess';
import { buildServer } from '../testing/buildServer';
import { commandLine } from './testing/commandLine';

const build = await buildServer();
afterAll(build.remove);

const refusal = (reason: string) => ({ code: 1, stderr: expect.stringMatching(new RegExp(`^${reason}.*\\n$`)) });

function setUp(server: { url: string }, code: string, email: string) {
  const body = { code, email, displayName: 'Ada', workspaceName: 'Acme', password: PASSWORD };
  return new ApiClient(server).call(endpoints.setup, { body });
}

test('--help names every command', async () => {
  const { code, stdout } = await commandLine(build.cli).run(['--help']);

  expect(code).toBe(0);
  for (const name of ['serve', 'demo', 'backup', 'restore', 'move-to-postgres', 'setup-link', 'reset-link', 'models'])
    expect(stdout).toContain(`\n  ${name} `);
});

test.each([
  [{ PORT: 'eighty' }, 'PORT must be a number'],
  [{ DATA_DIR: import.meta.filename }, 'EEXIST: file already exists, mkdir'],
  [{ HOST: '0.0.0.0' }, 'HOST=0.0.0.0 would serve plain HTTP to the network: set TLS_CERT'],
  [{ TLS_CERT: 'missing.pem', TLS_KEY: 'missing.key' }, 'TLS_CERT and TLS_KEY must name a PEM certificate'],
])('serve with %o gets one clear line', async (settings, reason) => {
  expect(await commandLine(build.cli).run(['serve'], settings)).toMatchObject(refusal(reason));
});

test('a taken port gets one clear line', async () => {
  const other = await startStandIn(() => {});
  onTestFinished(other.close);
  const { port } = new URL(other.url);

  expect(await commandLine(build.cli).run(['serve'], { PORT: port })).toMatchObject(refusal(`Port ${port} is in use`));
});

test('a second server on one SQLite file is refused, and SIGTERM ends the first cleanly', async () => {
  const cli = commandLine(build.cli);
  const server = await cli.serve();
  const { token } = await setUp(server, await server.setupCode(), 'ada@example.com');
  const socket = await new ApiClient(server, token).connect();

  expect(await cli.run(['serve'])).toMatchObject(refusal('Another server is using'));

  const ended = await server.stop('SIGTERM');
  expect(ended).toMatchObject({ code: 0, stderr: '' });
  expect(ended.stdout).not.toContain(token);
  expect(await socket.closed, 'the code of a dropped connection').not.toBe(1006);
});

test('TLS_CERT and TLS_KEY turn on HTTPS', async () => {
  const cli = commandLine(build.cli);
  const tls = { TLS_CERT: path.join(cli.folder, 'cert.pem'), TLS_KEY: path.join(cli.folder, 'key.pem') };
  const request = 'req -x509 -newkey rsa:2048 -nodes -subj /CN=crm -addext subjectAltName=IP:127.0.0.1'.split(' ');
  execFileSync('openssl', [...request, '-out', tls.TLS_CERT, '-keyout', tls.TLS_KEY], { stdio: 'ignore' });
  const dispatcher = new Agent({ connect: { ca: readFileSync(tls.TLS_CERT) } });
  onTestFinished(() => dispatcher.destroy());

  const { url } = await cli.serve(tls);
  const response = await fetch(url + endpoints.getMe.path, { dispatcher });

  expect(url).toMatch(/^https:/);
  expect(response.status).toBe(401);
  expect(response.headers.get('strict-transport-security')).toContain('max-age');
});

test('setup-link and reset-link print links that work on the running server', async () => {
  const cli = commandLine(build.cli);
  const server = await cli.serve();
  const nobody = new ApiClient(server);
  await setUp(server, await server.setupCode(), 'ada@example.com');

  const { user } = await setUp(server, codeIn((await cli.run(['setup-link'])).stdout), 'bo@example.com');
  const code = codeIn((await cli.run(['reset-link', ' Bo@Example.com '])).stdout);
  const password = 'a fresh long password';
  await nobody.call(endpoints.resetPassword, { body: { code, password } });

  expect((await nobody.call(endpoints.login, { body: { email: 'bo@example.com', password } })).user.id).toBe(user.id);
  expect(await cli.run(['reset-link', 'cy@example.com'])).toMatchObject(refusal('No member has the email'));
});

test('a link is refused where there is no database, since it would be dead', async () => {
  expect(await commandLine(build.cli).run(['setup-link'])).toMatchObject(refusal('There is no database in'));
});

test('backup runs beside the server, and restore brings the workspace up in another DATA_DIR', async () => {
  const [first, second] = [commandLine(build.cli), commandLine(build.cli)];
  const server = await first.serve();
  const { token, user } = await setUp(server, await server.setupCode(), 'ada@example.com');
  const file = path.join(first.folder, 'backup.tar.gz');

  expect(await first.run(['backup', first.folder])).toMatchObject(refusal('.* is a folder'));
  expect(await first.run(['backup', file])).toMatchObject({ code: 0, stderr: '' });
  expect(await second.run(['restore', file])).toMatchObject({ code: 0, stderr: '' });

  expect((await new ApiClient(await second.serve(), token).call(endpoints.getMe)).id).toBe(user.id);
});
