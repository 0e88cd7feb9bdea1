import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { WebSocket } from 'ws';
import { createCall, RequestError, type AnyCall, type Call } from '../../app/src/api';
import { ignoreFailure, SyncClient, systemClock, type Device, type Dial, type InboxView } from '../../app/src/sync';
import { MemoryShelf, MemoryStorage, Toggle } from '../../app/src/testing/fakeDevice';
import type { ApiClient } from '../../server/src/testing/apiClient';

export type Fault = 'loseRequest' | 'loseReply' | 'slowReply';

const OPEN: InboxView = { tab: 'all', channels: [], unread: false, closed: false, search: '' };
/** Shorter waits are sped up. Longer ones, which find dead sockets, are not: a busy machine would trip them. */
const LONG_WAIT_MS = 5000;

/** The app's real sync code on a simulated phone, whose network the test can spoil. */
export class Phone {
  client!: SyncClient;
  /** Each befalls one of the next requests. */
  readonly faults: Fault[] = [];
  private network = new Toggle();
  private storage = new MemoryStorage();
  private socket?: WebSocket;
  private resetsLoaded = -1;
  private kill = () => {};

  constructor(
    private readonly serverUrl: string,
    readonly member: ApiClient,
  ) {}

  get state() {
    return this.client.replica.state;
  }

  /** Starts the app, after killing it if it runs: only what it had stored survives. */
  async launch() {
    const online = this.network.value;
    const stored = [...this.storage.values];
    this.stop();
    this.storage = new MemoryStorage();
    for (const [key, value] of stored) this.storage.values.set(key, value);
    this.network = new Toggle();
    this.network.value = online;
    this.resetsLoaded = -1;

    const { token, user } = this.member;
    const client = await SyncClient.start({ serverUrl: this.serverUrl, token, user }, this.device(), {
      onFrame: () => {},
      onTokenEnded: () => {
        throw new Error('A valid token was taken for an ended one');
      },
    });
    const network = this.network;
    this.client = client;
    this.kill = () => {
      network.set(false);
      void client.suspend();
    };
  }

  stop() {
    this.kill();
  }

  /** Reads the lists when the Inbox screen would: once a run, and after a reset. From then on only events feed them. */
  async showInbox() {
    const { resets } = this.state;
    if (resets === this.resetsLoaded) return;
    const { client } = this;
    await Promise.all([client.inbox.load(OPEN), client.inbox.load({ ...OPEN, closed: true })]).then(() => {
      if (client === this.client) this.resetsLoaded = resets;
    }, ignoreFailure);
  }

  setOnline(online: boolean) {
    this.network.set(online);
  }

  dropSocket() {
    this.socket?.terminate();
  }

  /** Frames pile up unread, so that replies overtake them. */
  setSocketLagging(lagging: boolean) {
    if (this.socket?.readyState === WebSocket.OPEN) this.socket[lagging ? 'pause' : 'resume']();
  }

  private device(): Device {
    const { network, faults } = this;
    const unreliable =
      (call: AnyCall): AnyCall =>
      async (endpoint, options) => {
        const fault = faults.shift();
        if (!network.value || fault === 'loseRequest') throw new RequestError(0);
        const reply = await call(endpoint, options);
        if (fault === 'slowReply') await sleep(80);
        if (!network.value || fault === 'loseReply') throw new RequestError(0);
        return reply;
      };
    return {
      storage: this.storage,
      images: new MemoryShelf(),
      clock: { ...systemClock, after: (ms, run) => systemClock.after(ms < LONG_WAIT_MS ? ms / 40 : ms, run) },
      createCall: (serverUrl, token) => unreliable(createCall(serverUrl, token) as AnyCall) as Call,
      dial: this.dial,
      newId: randomUUID,
      watchNetwork: network.watch,
      watchForeground: new Toggle().watch,
      watchOtherTabs: () => () => {},
    };
  }

  private readonly dial: Dial = (url, token, { onText, onClose }) => {
    const socket = new WebSocket(url, { headers: { authorization: `Bearer ${token}` } });
    socket.on('message', (data) => onText(String(data)));
    socket.on('close', onClose).on('error', ignoreFailure);
    this.socket = socket;
    return { send: (text) => socket.send(text), close: () => socket.terminate() };
  };
}
