export function without<Value>(record: Record<string, Value>, key: string): Record<string, Value> {
  return key in record ? Object.fromEntries(Object.entries(record).filter(([held]) => held !== key)) : record;
}

/** An empty value removes the key. */
export function withValue<Value>(record: Record<string, Value>, key: string, value?: Value): Record<string, Value> {
  return value ? { ...record, [key]: value } : without(record, key);
}

export function only<Value>(record: Record<string, Value>, keys: readonly string[]): Record<string, Value> {
  return Object.fromEntries(keys.flatMap((key) => (record[key] === undefined ? [] : [[key, record[key]]])));
}

export function mapValues<From, To>(record: Record<string, From>, change: (value: From) => To): Record<string, To> {
  return Object.fromEntries(Object.entries(record).map(([key, value]) => [key, change(value)]));
}

export function upsert<Item extends { id: string }>(items: Item[], item: Item): Item[] {
  return items.some(({ id }) => id === item.id)
    ? items.map((held) => (held.id === item.id ? item : held))
    : [...items, item];
}

export function isNewer(copy: { revision: number }, held: { revision: number } | undefined): boolean {
  return !held || copy.revision > held.revision;
}

export function parseJson(text: string | null): unknown {
  try {
    return JSON.parse(text ?? '');
  } catch {
    return undefined;
  }
}

/** For work that is tried again later, and whose failure the connection state already shows. */
export function ignoreFailure(): void {}
