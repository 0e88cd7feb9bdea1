/** The keys whose values differ, and those that only one side has. */
export function differingKeys<Key>(a: Map<Key, string>, b: Map<Key, string>): Key[] {
  return [...new Set([...a.keys(), ...b.keys()])].filter((key) => a.get(key) !== b.get(key));
}

export function pick<Fields extends object>(fields: Fields, keys: readonly string[]): Partial<Fields> {
  return Object.fromEntries(Object.entries(fields).filter(([key]) => keys.includes(key))) as Partial<Fields>;
}
