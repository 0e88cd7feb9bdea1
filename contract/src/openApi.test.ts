import { expect, test } from 'vitest';
import { buildOpenApi } from './openApi';

test('docs/openapi.json describes the contract; `npm run openapi` rewrites it', async () => {
  await expect(`${JSON.stringify(buildOpenApi(), null, 2)}\n`).toMatchFileSnapshot('../../docs/openapi.json');
});
