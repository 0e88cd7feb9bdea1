import { ignoreFailure } from './records';

type InTurn = (work: () => Promise<void>) => Promise<void>;

/** Starts each piece of work when the one before it has ended, well or badly. A failure need not be caught. */
export function oneAtATime(): InTurn {
  let last = Promise.resolve();
  return (work) => {
    const done = last.then(work);
    last = done.catch(ignoreFailure);
    return done;
  };
}
