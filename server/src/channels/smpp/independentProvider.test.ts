import { spawn, spawnSync } from 'node:child_process';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { GSM_ALPHABET, GSM_EXTENSION } from '@live-chat-crm/contract';
import { expect, onTestFinished, test } from 'vitest';
import { eventually } from '../../testing/eventually';
import { startTestServer } from '../../testing/startTestServer';
import { waitForMessage } from '../testing/threads';
import { ACCOUNT, CUSTOMER } from './testing/smscStandIn';
import { connectSmpp } from './testing/startSms';

const NOT_INSTALLED = 'Net::SMPP is not installed: apt-get install libnet-smpp-perl';
const EVERY_GSM_CHARACTER = GSM_ALPHABET.replace('\x1b', '') + [...GSM_EXTENSION.keys()].join('');

function startPerlProvider() {
  const provider = spawn('perl', [path.join(import.meta.dirname, 'testing/provider.pl')], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  onTestFinished(() => void provider.kill());
  const reports: Record<string, unknown>[] = [];
  createInterface(provider.stdout).on('line', (line) => reports.push(JSON.parse(line)));
  return reports;
}

test('texts and receipts pass both ways through an independent implementation, Net::SMPP', async ({ skip }) => {
  if (spawnSync('perl', ['-MNet::SMPP', '-e1']).status !== 0) {
    if (process.env.CI === 'true') throw new Error(NOT_INSTALLED);
    skip(NOT_INSTALLED);
  }
  const reports = startPerlProvider();
  const server = await startTestServer();
  const { admin } = server;
  const channel = await connectSmpp(admin, await eventually(() => reports[0]?.port as number));
  expect(channel.status).toBe('connected');
  const { conversationId } = await waitForMessage(admin, '¿Cuesta 5€? a_b@c');

  const sent = [
    { text: EVERY_GSM_CHARACTER, parts: 1 },
    { text: EVERY_GSM_CHARACTER.repeat(3), parts: 3 },
    { text: 'Привет 你好', parts: 1 },
    { text: `Да ${'😀'.repeat(50)}`, parts: 2 },
  ];
  for (const { text } of sent) {
    await admin.waitForStatus(await admin.send(conversationId, text), 'delivered');
    await waitForMessage(admin, `Re: ${text}`);
  }
  await server.halt();

  await expect
    .poll(() => reports.slice(1))
    .toEqual([
      { bind: ACCOUNT.systemId, password: ACCOUNT.password, version: 0x34 },
      ...sent.map((text) => ({ ...text, from: '14155550100', to: CUSTOMER })),
      { unbound: true },
    ]);
});
