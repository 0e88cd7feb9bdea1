/** What changed. The key says where. */
export type Topic =
  | 'events' // a workspace's id
  | 'sessions' // a user's id
  | 'channels' // a channel's id
  | 'outbox' // a channel's id
  | 'channelJobs' // a channel's id
  | 'flows' // a workspace's id
  | 'flowSteps' // a workspace's id
  | 'visitors' // a webchat conversation's id
  | 'bindQuestion' // the key of an SMPP bind
  | 'bindAnswer' // JSON
  | 'presence'; // JSON

export type Signal = [topic: Topic, key: string];

/** The key is null when signals may have been missed, so anything may have changed. */
type SignalListener = (key: string | null) => void;

/** Wakes this node's workers and caches after a commit here or on another node. */
export class Signals {
  private readonly listeners = new Map<Topic, SignalListener[]>();

  on(topic: Topic, listener: SignalListener): void {
    this.listeners.set(topic, [...(this.listeners.get(topic) ?? []), listener]);
  }

  deliver([topic, key]: Signal): void {
    for (const listener of this.listeners.get(topic) ?? []) listener(key);
  }

  reportGap(): void {
    for (const listener of [...this.listeners.values()].flat()) listener(null);
  }
}
