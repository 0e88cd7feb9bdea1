import { setTimeout as sleep } from 'node:timers/promises';
import { eventually } from '../server/src/testing/eventually';
import { databaseFaults } from './databaseFaults';
import type { Listener } from './listener';
import type { Phones } from './phones';
import type { Stage } from './stage';

export interface Weather {
  kills: number;
  /** A hung connection takes ten seconds to notice, which a short run cannot spare. */
  hangs: boolean;
}

const RESTART_WITHIN_MS = 120_000;

async function killNodes(stage: Stage, phones: Phones, kills: number): Promise<void> {
  const dice = stage.dice.fork('kills');
  for (let done = 0; done < kills; done++) {
    const node = dice.pick(stage.installation.nodes);
    await phones.awaitOffers(10 + dice.below(70));
    if (dice.below(2) === 0) await dice.pauseUpTo(100);
    await node.kill();
    stage.count('Fault: kill -9');
    // Like a supervisor, it tries again: a node does not start while its database is down.
    await eventually(async () => stage.over.aborted || node.start(), RESTART_WITHIN_MS);
  }
}

/** Goes round the database's faults in a drawn order: all of them once, and on until `isDone`. */
async function breakDatabase(stage: Stage, phones: Phones, hangs: boolean, isDone: () => boolean): Promise<void> {
  const dice = stage.dice.fork('database');
  const faults = Object.entries(databaseFaults(stage.installation, dice, hangs));
  for (let round = 0; ; round++) {
    for (const [name, fault] of dice.shuffle(faults)) {
      if (round > 0 && isDone()) return;
      await phones.awaitOffers(1 + dice.below(40));
      await fault(() => sleep(200 + dice.below(1000), undefined, { signal: stage.over }));
      stage.count(`Fault: database, ${name}`);
    }
  }
}

async function cutSockets(stage: Stage, listeners: Listener[]): Promise<void> {
  const dice = stage.dice.fork('sockets');
  await stage.whileStormy(async () => {
    await dice.pauseUpTo(1000);
    dice.pick(listeners).cut();
    stage.count('Fault: socket cut');
  });
}

/** Rages until the kills are done and the database has had each of its faults, and leaves all of it mended. */
export async function rage(
  stage: Stage,
  phones: Phones,
  listeners: Listener[],
  { kills, hangs }: Weather,
): Promise<void> {
  let hasKilled = false;
  await Promise.all([
    killNodes(stage, phones, kills).then(() => (hasKilled = true)),
    breakDatabase(stage, phones, hangs, () => hasKilled).then(() => (stage.isStormy = false)),
    cutSockets(stage, listeners),
  ]);
}
