import { randomBytes } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { LANGUAGE_NAMES } from '@live-chat-crm/contract';
import { describe, expect, onTestFinished, test } from 'vitest';
import { startHubStandIn } from '../testing/hubStandIn';
import { scratchFolder } from '../testing/scratchFolder';
import { Catalogue } from './catalogue';
import { ModelStore } from './store';

const MODEL = { id: 'acme/tiny', files: ['config.json', 'onnx/model.onnx'] };
const BYTES = 200_000;

async function setUp(modelDownloads = true) {
  const files = { 'config.json': Buffer.from('{}'), 'onnx/model.onnx': randomBytes(BYTES) };
  const hub = await startHubStandIn({ [MODEL.id]: files });
  const modelsDir = scratchFolder();
  const open = () => new ModelStore({ modelsDir, modelDownloads, modelHubUrl: hub.url });
  onTestFinished(() => hub.close());
  const isIntact = () => readFileSync(join(modelsDir, MODEL.id, 'onnx/model.onnx')).equals(files['onnx/model.onnx']);

  /** Stops a download halfway, as a restart of the server would. */
  async function interrupt() {
    hub.midway = new Promise(() => {});
    const store = open();
    await expect(store.pull(MODEL, (fraction) => fraction >= 0.5 && store.close())).rejects.toThrow();
    expect(store.has(MODEL)).toBe(false);
    hub.midway = 'go on';
  }
  return { hub, files, open, isIntact, interrupt };
}

describe('downloads', () => {
  test('an interrupted one resumes where it stopped', async () => {
    const { hub, open, isIntact, interrupt } = await setUp();
    await interrupt();
    await open().pull(MODEL, () => {});
    expect(hub.downloads.map(({ from }) => from)).toEqual([0, 0, BYTES / 2]);
    expect(isIntact()).toBe(true);
  });

  test('starts over when the hub ignores ranges', async () => {
    const { hub, open, isIntact, interrupt } = await setUp();
    await interrupt();
    hub.honoursRanges = false;
    await open().pull(MODEL, () => {});
    expect(isIntact()).toBe(true);
  });

  test('never joins the halves of two versions', async () => {
    const { files, open, isIntact, interrupt } = await setUp();
    await interrupt();
    files['onnx/model.onnx'] = randomBytes(BYTES);
    await open().pull(MODEL, () => {});
    expect(isIntact()).toBe(true);
  });

  test('recovers by itself from a dropped connection', async () => {
    const { hub, open, isIntact } = await setUp();
    hub.midway = 'hang up once';
    await open().pull(MODEL, () => {});
    expect(hub.downloads.filter(({ file }) => file.endsWith('.onnx'))).toHaveLength(2);
    expect(isIntact()).toBe(true);
  });

  test('two processes may fetch one model at once', async () => {
    const { open, isIntact } = await setUp();
    await Promise.all([open().pull(MODEL, () => {}), open().pull(MODEL, () => {})]);
    expect(isIntact()).toBe(true);
  });

  test('MODEL_DOWNLOADS=off uses only what is on disk', async () => {
    const { hub, open } = await setUp(false);
    await expect(open().require([MODEL], 'tests')).rejects.toMatchObject({ code: 'model_missing' });
    expect(hub.downloads).toEqual([]);
    await open().pull(MODEL, () => {});
    await expect(open().require([MODEL], 'tests')).resolves.toBeUndefined();
  });
});

describe('the catalogue', () => {
  const idsOf = (catalogue: Catalogue, source: string, target: string) =>
    catalogue.route(source, target)?.map(({ model }) => model.id);

  test('reads every language that the app offers, and writes all but four', () => {
    const catalogue = new Catalogue(scratchFolder());
    const foreign = Object.keys(LANGUAGE_NAMES).filter((lang) => lang !== 'en');
    expect(foreign.filter((lang) => !catalogue.route(lang, 'en'))).toEqual([]);
    expect(foreign.filter((lang) => !catalogue.route('en', lang))).toEqual(['et', 'ja', 'ko', 'th']);
    expect(idsOf(catalogue, 'ja', 'de')).toEqual(['Xenova/opus-mt-ja-en', 'Xenova/opus-mt-en-de']);
  });

  test("takes the operator's choices from models.json, and names a fault in it", () => {
    const folder = scratchFolder();
    const choose = (model: string) =>
      writeFileSync(join(folder, 'models.json'), JSON.stringify({ pairs: { 'es-de': { model } } }));
    choose('acme/es-de');
    expect(idsOf(new Catalogue(folder), 'es', 'de')).toEqual(['acme/es-de']);
    choose('es-de');
    expect(() => new Catalogue(folder)).toThrow(/models\.json is not valid.*owner\/name/);
  });
});
