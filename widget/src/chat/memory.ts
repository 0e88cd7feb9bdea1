/** A message that the server has not yet confirmed. */
export interface Unsent {
  id: string;
  text: string;
  /** Why the server will not take it. */
  refusal?: string;
}

interface Remembered {
  secret: string;
  unsent: Unsent[];
  lastSeenReplyId: string;
  detailsAsked: boolean;
  draft: string;
}

export function randomHex(bytes: number): string {
  return Array.from(crypto.getRandomValues(new Uint8Array(bytes)), (byte) => byte.toString(16).padStart(2, '0')).join(
    '',
  );
}

/** What the browser keeps for the visitor, shared by their tabs. Where storage is blocked or full, it lasts one page. */
export class Memory {
  private readonly prefix: string;
  private readonly unstored: Partial<Remembered> = {};

  constructor(channelId: string) {
    this.prefix = `live-chat:${channelId}:`;
  }

  get<Key extends keyof Remembered>(key: Key): Remembered[Key] | undefined {
    if (key in this.unstored) return this.unstored[key];
    try {
      return (JSON.parse(localStorage.getItem(this.prefix + key) ?? 'null') as Remembered[Key] | null) ?? undefined;
    } catch {
      return undefined;
    }
  }

  set<Key extends keyof Remembered>(key: Key, value: Remembered[Key]): void {
    try {
      localStorage.setItem(this.prefix + key, JSON.stringify(value));
    } catch {
      this.unstored[key] = value;
    }
  }

  /** The key is null when the site's storage was cleared. */
  onChangeInOtherTab(listener: (key: keyof Remembered | null) => void): void {
    addEventListener('storage', ({ key }) => {
      if (key === null) listener(null);
      else if (key.startsWith(this.prefix)) listener(key.slice(this.prefix.length) as keyof Remembered);
    });
  }
}
