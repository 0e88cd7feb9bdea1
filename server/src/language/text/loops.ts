const MAX_UNIT = 60;
const LOOP_LENGTH = 24;
const LOOP_REPEATS = 4;

/** How many times in a row the text says one thing, counting only runs long enough to be a loop. */
function mostRepeats(text: string): number {
  const letters = text.toLowerCase().replace(/[\s,.]+/g, ' ');
  let most = 1;
  for (let unit = 1; unit <= MAX_UNIT; unit++) {
    let run = unit;
    for (let index = unit; index < letters.length; index++) {
      run = letters[index] === letters[index - unit] ? run + 1 : unit;
      if (run >= LOOP_LENGTH) most = Math.max(most, Math.round(run / unit));
    }
  }
  return most;
}

/** Whether a model got stuck. A customer's own "no no no no" may be repeated, though not much further. */
export function isLooping(output: string, source = ''): boolean {
  const repeats = mostRepeats(output);
  return repeats >= LOOP_REPEATS && repeats > 2 * mostRepeats(source);
}
