import { expect, test } from 'vitest';
import { toGraphFault } from './graphErrors';

test.each([
  [10, 2018278, 400, 'permanent'],
  [10, 2534022, 400, 'permanent'],
  [10, undefined, 403, 'credentials'],
  [200, 1545041, 400, 'permanent'],
  [200, undefined, 403, 'credentials'],
  [0, undefined, 401, 'credentials'],
  [190, 463, 400, 'credentials'],
  [131047, undefined, 400, 'permanent'],
  [131026, undefined, 500, 'permanent'],
  [130429, undefined, 400, 'temporary'],
  [613, undefined, 400, 'temporary'],
  [1200, undefined, 400, 'temporary'],
  [1, 1357046, 500, 'unknown'],
  [undefined, undefined, 504, 'unknown'],
  [987654, undefined, 400, 'permanent'],
  [987654, undefined, 500, 'temporary'],
  [undefined, undefined, 429, 'temporary'],
])('code %s, subcode %s and status %s is %s', (code, error_subcode, status, kind) => {
  expect(toGraphFault({ code, error_subcode }, status).kind).toBe(kind);
});
