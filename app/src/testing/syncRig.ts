import { randomUUID } from 'node:crypto';
import { SyncClient, type Device } from '../sync';
import { ManualClock, MemoryShelf, MemoryStorage, Toggle } from './fakeDevice';
import { FakeServer } from './fakeServer';
import { aConversation } from './records';

/** The sync engine on a fake device and server, with no React. Time moves only by `clock.advance`. */
export class SyncRig {
  readonly server: FakeServer;
  readonly images = new MemoryShelf();
  storage = new MemoryStorage();
  clock = new ManualClock();
  network = new Toggle();
  foreground = new Toggle();
  client!: SyncClient;
  tokenEnded = false;

  private constructor(records: Partial<FakeServer>) {
    this.server = new FakeServer({ conversations: [aConversation()], ...records });
  }

  static async start(records: Partial<FakeServer> = {}) {
    const rig = new SyncRig(records);
    await rig.launch();
    await rig.client.inbox.load({ tab: 'all', channels: [], unread: false, closed: false, search: '' });
    return rig;
  }

  get state() {
    return this.client.replica.state;
  }

  async setOnline(online: boolean) {
    this.server.reachable = online;
    this.network.set(online);
    await this.clock.advance();
  }

  /** Kills the app with no warning and starts it again: only what is stored by now survives. */
  async relaunch() {
    const stored = this.storage.values;
    const online = this.network.value;
    this.storage = new MemoryStorage();
    for (const [key, value] of stored) this.storage.values.set(key, value);
    this.network.set(false);
    Object.assign(this, { clock: new ManualClock(), network: new Toggle(), foreground: new Toggle() });
    this.network.value = online;
    await this.launch();
  }

  private async launch() {
    const { storage, images, clock, server } = this;
    const device: Device = {
      ...{ storage, images, clock },
      createCall: () => server.call,
      dial: server.dial,
      newId: randomUUID,
      watchNetwork: this.network.watch,
      watchForeground: this.foreground.watch,
      watchOtherTabs: () => () => {},
    };
    this.client = await SyncClient.start({ serverUrl: 'https://crm.test', token: 'token', user: server.me }, device, {
      onFrame: () => undefined,
      onTokenEnded: () => (this.tokenEnded = true),
    });
    await clock.advance();
  }
}
