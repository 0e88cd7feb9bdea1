import { pruneOneTimeCodes } from './auth/oneTimeCodes';
import { pruneSessions } from './auth/sessions';
import { HOUR, MINUTE } from './clock';
import { pruneEvents } from './realtime/eventLog';
import type { Feature, Services } from './services';
import { Worker } from './worker';

/** Each hour, removes what has expired: old events, tokens, one-time links and unused uploads. */
export function housekeepingFeature(services: Services): Feature {
  const { database, clock, media } = services;
  let dueAt = clock.now() + MINUTE;

  const worker = new Worker('housekeeping', services, async () => {
    const now = clock.now();
    if (now < dueAt) return dueAt;
    await pruneSessions(database);
    await pruneOneTimeCodes(database);
    for (const { id } of await database.read.selectFrom('workspaces').select('id').execute()) {
      await pruneEvents(database, id);
      await media.pruneUploads(id);
    }
    return (dueAt = now + HOUR);
  });
  return { start: worker.wake, stop: () => worker.stop() };
}
