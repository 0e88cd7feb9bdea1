import type { Clock, ImageShelf, KeyValueStorage, LocalImage, Watch } from '../sync';

/** A yes-or-no state of the device that a test flips: the network, or being in the foreground. */
export class Toggle {
  value = true;
  private readonly listeners = new Set<(value: boolean) => void>();

  readonly watch: Watch = (listener) => {
    this.listeners.add(listener);
    listener(this.value);
    return () => void this.listeners.delete(listener);
  };

  set(value: boolean) {
    this.value = value;
    for (const listener of this.listeners) listener(value);
  }
}

export class MemoryStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  /** In characters. */
  capacity = Infinity;

  get used() {
    return [...this.values.values()].join('').length;
  }

  getItem = async (key: string) => this.values.get(key) ?? null;
  getAllKeys = async () => [...this.values.keys()];
  removeItem = async (key: string) => void this.values.delete(key);
  setItem = async (key: string, value: string) => {
    if (this.used - (this.values.get(key)?.length ?? 0) + value.length > this.capacity) throw new Error('Disk full');
    this.values.set(key, value);
  };
}

export class MemoryShelf implements ImageShelf {
  readonly kept = new Map<string, string>();

  keep = async (id: string, { uri }: LocalImage) => void this.kept.set(id, uri);
  drop = async (id: string) => void this.kept.delete(id);
  locate = async (id: string) => this.kept.get(id) ?? Promise.reject(new Error('No such image'));
  read = async (id: string, type: string) => ({ uri: await this.locate(id), name: 'image', type });
}

/** Lets everything that waits only on promises run. */
const settle = () => new Promise((resolve) => setImmediate(resolve));

export class ManualClock implements Clock {
  private time = Date.parse('2026-03-02T10:00:00Z');
  private readonly timers = new Set<{ at: number; run: () => void }>();

  now = () => this.time;
  random = () => 1;

  after(ms: number, run: () => void) {
    const timer = { at: this.time + ms, run };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  }

  async advance(ms = 0) {
    const end = this.time + ms;
    for (;;) {
      await settle();
      const [next] = [...this.timers].sort((a, b) => a.at - b.at);
      if (!next || next.at > end) break;
      this.timers.delete(next);
      this.time = next.at;
      next.run();
    }
    this.time = end;
  }
}
