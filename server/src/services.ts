import type { ChannelDirectory } from './channels/channelDirectory';
import type { Clock } from './clock';
import type { Config } from './config';
import type { Database } from './db/database';
import type { Network } from './http/network';
import type { Router } from './http/router';
import type { InboxHooks } from './inbox/hooks';
import type { Keyring } from './keyring';
import type { Log } from './log';
import type { MediaStore } from './media/mediaStore';
import type { FrameSource } from './realtime/frameSource';

/** What every subject of the server is given. */
export interface Services {
  config: Config;
  clock: Clock;
  log: Log;
  database: Database;
  keyring: Keyring;
  network: Network;
  media: MediaStore;
  channels: ChannelDirectory;
  /** The features' inbox hooks, in the order of `features.ts`. */
  hooks: InboxHooks[];
  /** An origin with no slash at the end. With PORT=0 it is known only once the server listens. */
  publicUrl(): string;
}

/** What one subject adds to the server. */
export interface Feature {
  routes?(router: Router): void;
  frames?: FrameSource[];
  hooks?: InboxHooks;
  /** Called once the server listens. */
  start?(): Promise<void> | void;
  stop?(): Promise<void> | void;
}
