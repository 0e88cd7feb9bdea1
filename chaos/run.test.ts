import { runChaos } from './run';
import { installationTest as test, skipWithoutPostgres } from './testing/installationTest';

test.concurrent.for(['sqlite', 'postgres'] as const)(
  'a short storm on %s loses, doubles and reorders nothing',
  async (database, { installation, expect, skip }) => {
    if (database === 'postgres') skipWithoutPostgres({ skip });
    const { breaches, counts } = await runChaos(installation, { database, seed: 'short', kills: 2, hangs: false });

    expect(breaches).toEqual([]);
    expect(counts['Fault: kill -9']).toBe(2);
    expect(counts['Fault: database, write lock held']).toBeGreaterThan(0);
    for (const name of ['Inbound: acknowledged', 'Outbound: from agents', 'Outbound: from flows', 'Outcome: sent'])
      expect(counts[name], name).toBeGreaterThan(0);
  },
);
