import { expect, test } from 'vitest';
import { startTestServer } from '../testing/startTestServer';
import type { Lane } from './writeQueue';

test('writes overtake those in the background, whose lanes keep their order and get their turns in a flood', async () => {
  const { services, admin } = await startTestServer();
  const ran: string[] = [];
  const write = (lane: Lane, count: number) =>
    Array.from({ length: count }, (_, index) =>
      services.database.write(admin.user.workspaceId, async () => ran.push(`${lane} ${index}`), lane),
    );

  await Promise.all([...write('botSends', 20), ...write('flowSteps', 1), ...write('foreground', 300)]);

  expect(ran[0]).toBe('foreground 0');
  expect(ran.indexOf('botSends 0')).toBeLessThan(ran.indexOf('foreground 299'));
  expect(ran.indexOf('flowSteps 0')).toBeLessThan(ran.indexOf('botSends 19'));
  expect(ran.filter((name) => name.startsWith('botSends'))).toEqual(
    Array.from({ length: 20 }, (_, index) => `botSends ${index}`),
  );
});
