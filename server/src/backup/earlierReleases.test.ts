import { rm } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { download } from '../channels/testing/pictures';
import { ApiClient } from '../testing/apiClient';
import { createTestDatabase } from '../testing/postgres';
import { startTestServer } from '../testing/startTestServer';
import { restoreBackup } from './restore';
import release from './testing/release-0.1.0.json';

// That release wrote both files: its backup, and what its API answered just before. Never make them again.
test('what release 0.1.0 stored opens whole', async () => {
  const server = await startTestServer({ at: release.at, skipSetup: true });
  await server.halt();
  await rm(server.config.dataDir, { recursive: true });
  if (process.env.TEST_POSTGRES_URL) {
    const { url, drop } = await createTestDatabase(process.env.TEST_POSTGRES_URL);
    server.config.databaseUrl = url;
    onTestFinished(() => server.halt().then(drop));
  }
  await restoreBackup(server.config, path.join(import.meta.dirname, 'testing/release-0.1.0.tar.gz'));
  await server.resume();

  const admin = new ApiClient(server, release.token);
  for (const [url, reply] of Object.entries(release.replies))
    expect((await admin.request('GET', url)).body, url).toMatchObject(reply);
  const { attachmentUrl } = (await admin.thread(release.illustratedId)).find((each) => each.attachment)!;
  expect(await sharp(await download(attachmentUrl!)).metadata()).toMatchObject({ width: 40, height: 30 });
});
