import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { endpoints } from '@live-chat-crm/contract';
import { expect, onTestFinished, test } from 'vitest';
import { eventually } from '../testing/eventually';
import { startHubStandIn } from './testing/hubStandIn';
import { scratchFolder } from './testing/scratchFolder';
import { startInbox } from './testing/startInbox';
import { toyModelFiles } from './testing/toyModel';

const SPANISH = 'hola amigo 😊\nquiero dos camisas. mira https://example.com/a?b=1';
const ENGLISH = 'hello friend 😊\nwant two shirts. look https://example.com/a?b=1';

async function startHub() {
  const hub = await startHubStandIn({
    'Xenova/opus-mt-es-en': toyModelFiles({
      hola: 'hello',
      amigo: 'friend',
      quiero: 'want',
      dos: 'two',
      camisas: 'shirts',
      mira: 'look',
    }),
    'Xenova/opus-mt-en-ROMANCE': toyModelFiles({ '>>pt_br<<': '(br)', want: 'quero', two: 'duas', shirts: 'camisas' }),
  });
  onTestFinished(() => hub.close());
  return hub;
}

test('downloads a model on first need, with progress, then translates, pivots and works ahead', async () => {
  const hub = await startHub();
  let finishDownload = () => {};
  hub.midway = new Promise<void>((resolve) => (finishDownload = resolve));
  const { admin, receive, translate, stored } = await startInbox({ MODEL_DOWNLOADS: 'on', HF_ENDPOINT: hub.url });
  const translated = (...args: Parameters<typeof translate>) =>
    eventually(async () => (await translate(...args)).body.text);
  const message = await receive(SPANISH);

  await eventually(async () => (await translate(message)).body.progress > 0.2);
  expect(await translate(message)).toMatchObject({
    status: 503,
    body: { error: { code: 'model_loading', message: 'Downloading the model for Spanish to English' } },
  });
  finishDownload();
  expect(await translated(message)).toBe(ENGLISH);
  expect(await translated(await receive('quiero dos camisas'), { targetLang: 'pt-BR' })).toBe(
    '(br) quero duas camisas',
  );

  await admin.call(endpoints.updateMe, { body: { availability: 'online' } });
  const next = await receive('quiero dos');
  expect(await eventually(async () => (await stored(next)).translations.en)).toBe('want two');
});

test('tells a model that writes several languages which one to write', async () => {
  const hub = await startHubStandIn({
    'Xenova/opus-mt-en-vi': toyModelFiles({ '>>vie<<': '(vi)', thanks: 'cảm-ơn' }),
    'Xenova/opus-mt-en-mul': toyModelFiles({ '>>tur<<': '(tr)', '>>pol<<': '(pl)', thanks: 'ok' }),
  });
  onTestFinished(() => hub.close());
  const { receive, translate } = await startInbox({ MODEL_DOWNLOADS: 'on', HF_ENDPOINT: hub.url });
  const message = await receive('thanks');
  const into = (targetLang: string) => eventually(async () => (await translate(message, { targetLang })).body.text);

  expect([await into('vi'), await into('tr'), await into('pl')]).toEqual(['(vi) cảm-ơn', '(tr) ok', '(pl) ok']);
});

test('names a pair that has no model, or whose model the hub lacks', async () => {
  const hub = await startHub();
  const { receive, translate } = await startInbox({ MODEL_DOWNLOADS: 'on', HF_ENDPOINT: hub.url });
  const errorOf = async (text: string, targetLang: string) =>
    (await translate(await receive(text), { targetLang })).body.error;

  expect(await errorOf('Πού είναι η παραγγελία μου;', 'en')).toEqual({
    code: 'model_missing',
    message: 'There is no model for Greek to English',
  });
  expect((await errorOf(SPANISH, 'ja')).message).toBe('There is no model for Spanish to Japanese');
  await expect
    .poll(() => errorOf('Wo bleibt meine Bestellung?', 'en'))
    .toEqual({
      code: 'model_missing',
      message: "The model for German to English couldn't be downloaded: the model hub answered 404",
    });
  expect(hub.downloads).toEqual([]);
});

test('"models pull" prepares a server that downloads nothing', async () => {
  const hub = await startHub();
  const MODELS_DIR = scratchFolder();
  const models = (...args: string[]) =>
    promisify(execFile)(
      process.execPath,
      ['--import', 'tsx', `${import.meta.dirname}/../cli/main.ts`, 'models', ...args],
      {
        env: { MODELS_DIR, HF_ENDPOINT: hub.url },
      },
    );
  const { receive, translate } = await startInbox({ MODELS_DIR });
  const message = await receive(SPANISH);
  expect((await translate(message)).body.error.message).toBe(
    "The model for Spanish to English isn't installed on the server",
  );

  await expect(models('pull', 'Spanish')).rejects.toMatchObject({
    stdout: expect.stringContaining('es-en: ready'),
    stderr: "Couldn't download Xenova/opus-mt-en-es (the model hub answered 404)\n",
  });
  expect((await models('list')).stdout).toMatch(/es-en .* 1 MB\nen-es .* not downloaded/);
  expect((await translate(message)).body.text).toBe(ENGLISH);
});
