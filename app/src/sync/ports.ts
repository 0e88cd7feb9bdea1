import type { Call, UploadFile } from '../api';

/** The part of AsyncStorage that the cache, the outbox and the drafts use. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface LocalImage {
  uri: string;
  mimeType: string;
  width: number;
  height: number;
}

/** Keeps an unsent image, under its message's or draft's id, where the system will not clear it. */
export interface ImageShelf {
  keep(id: string, image: LocalImage): Promise<void>;
  /** An address to show it from. Rejects, as `read` does, if the image is gone. */
  locate(id: string): Promise<string>;
  read(id: string, mimeType: string): Promise<UploadFile>;
  drop(id: string): Promise<void>;
}

export interface SocketHandlers {
  onText(text: string): void;
  onClose(code: number): void;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

export type Dial = (url: string, token: string, handlers: SocketHandlers) => Socket;

export type Cancel = () => void;

export interface Clock {
  now(): number;
  after(ms: number, run: () => void): Cancel;
  /** From 0 to 1, for jitter. */
  random(): number;
}

/** Reports a yes-or-no state of the device, now or as soon as it is known, and then each change. */
export type Watch = (listener: (value: boolean) => void) => Cancel;

/** All that sync needs from the device, passed in so that it runs anywhere. */
export interface Device {
  storage: KeyValueStorage;
  images: ImageShelf;
  clock: Clock;
  createCall(serverUrl: string, token?: string): Call;
  dial: Dial;
  newId(): string;
  watchNetwork: Watch;
  watchForeground: Watch;
  /** Reports each key of `storage` that another tab of the browser changes. */
  watchOtherTabs(listener: (key: string) => void): Cancel;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  random: () => Math.random(),
  after(ms, run) {
    const timer = setTimeout(run, ms);
    return () => clearTimeout(timer);
  },
};
