import fc from 'fast-check';

/** None is a web address, so no mutation makes the server fetch anything. */
export const JUNK = [
  ...[undefined, null, true, [], {}, [null], [[]], { id: {} }, { toString: 1 }],
  ...[0, -1, 0.5, 1e300, -1e300, 2 ** 53, '1e300', '-5', '9'.repeat(40)],
  ...['', ' ', '\0', 'a\0b', '\ud83d', '..', '__proto__', 'constructor', "'; --", '你'.repeat(512), 'x'.repeat(20_000)],
];

function pathsIn(value: unknown): string[][] {
  if (typeof value !== 'object' || value === null) return [[]];
  return [[], ...Object.entries(value).flatMap(([key, inner]) => pathsIn(inner).map((path) => [key, ...path]))];
}

function replaced(value: any, [key, ...rest]: string[], junk: unknown): any {
  if (key === undefined) return junk;
  if (typeof value !== 'object' || value === null) return value;
  return Object.assign(Array.isArray(value) ? [...value] : { ...value }, { [key]: replaced(value[key], rest, junk) });
}

/** One of the samples, with up to three of its values replaced. "#" becomes the run's number, so that ids are new. */
export function mutantsOf(samples: object[], junk: unknown[] = JUNK) {
  return fc
    .constantFrom(...samples)
    .chain((sample) =>
      fc
        .array(fc.tuple(fc.constantFrom(...pathsIn(sample)), fc.constantFrom(...junk)), { minLength: 1, maxLength: 3 })
        .map(
          (changes) => (run: number) =>
            changes.reduce(
              (value, [path, junk]) => replaced(value, path, junk),
              JSON.parse(JSON.stringify(sample).replaceAll('#', String(run))),
            ),
        ),
    );
}
