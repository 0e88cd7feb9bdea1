import { endpoints, type EventFrame, type ServerFrame, type User } from '@live-chat-crm/contract';
import { hasStatus, realtimeUrl, type AnyCall, type Call } from '../api';
import { AccountStorage, CACHE_KEY } from './accountStorage';
import { cacheDiffers, loadCache, saveCache } from './cache';
import { Chores } from './chores';
import { Connection } from './connection';
import { loadSubscriptions } from './contacts';
import { loadDirectory } from './directory';
import { DraftImages } from './draftImages';
import { Drafts } from './drafts';
import { Inbox } from './inbox';
import { Outbox } from './outbox';
import type { Cancel, Device } from './ports';
import { noteLook } from './reading';
import { ignoreFailure } from './records';
import { Replica } from './replica';
import { initialState, type Cache, type ConnectionState, type SyncState } from './state';

/** A kill loses nothing by this wait: the next start replays from the `seq` that was saved. */
const SAVE_DELAY_MS = 3000;
const RECOUNT_DELAY_MS = 400;

export interface Account {
  serverUrl: string;
  token: string;
  user: User;
}

interface SyncListeners {
  /** Each frame, after it has been applied. */
  onFrame(frame: ServerFrame): void;
  onTokenEnded(): void;
}

/** One signed-in user's view of the workspace: read from the device first, then kept current. */
export class SyncClient {
  readonly replica: Replica;
  readonly inbox: Inbox;
  readonly outbox: Outbox;
  readonly drafts: Drafts;
  readonly draftImages: DraftImages;
  private readonly storage: AccountStorage;
  private readonly listeners: SyncListeners;
  private readonly connection: Connection;
  private readonly chores: Chores;
  private readonly subscriptions: Cancel[] = [];
  private inForeground = true;

  static async start(account: Account, device: Device, listeners: SyncListeners): Promise<SyncClient> {
    const storage = new AccountStorage(device.storage, account.serverUrl, account.user.id);
    const client = new SyncClient(account, device, listeners, storage, await loadCache(storage, account.user));
    await Promise.all([client.outbox.restore(), client.drafts.restore(), client.draftImages.restore()]);
    client.subscriptions.push(
      client.replica.store.subscribe((state, before) => client.changed(state, before)),
      device.watchNetwork((hasNetwork) => client.connection.setNetwork(hasNetwork)),
      device.watchForeground((inForeground) => client.setForeground(inForeground)),
      device.watchOtherTabs((key) => client.followOtherTab(storage.ownKey(key))),
    );
    client.refresh();
    return client;
  }

  private constructor(
    account: Account,
    device: Device,
    listeners: SyncListeners,
    storage: AccountStorage,
    cache: Cache,
  ) {
    const { serverUrl, token } = account;
    const send = device.createCall(serverUrl, token) as AnyCall;
    const request: AnyCall = (endpoint, options) =>
      send(endpoint, options).catch((error: unknown) => {
        if (hasStatus(error, 401) && error.code === 'unauthorized') listeners.onTokenEnded();
        throw error;
      });

    this.storage = storage;
    this.listeners = listeners;
    this.replica = new Replica(initialState(cache), request as Call);
    this.inbox = new Inbox(this.replica);
    this.outbox = new Outbox(this.replica, storage, device);
    this.drafts = new Drafts(this.replica, storage);
    this.draftImages = new DraftImages(this.replica, storage, device);
    this.chores = new Chores(device.clock);
    this.connection = new Connection({
      clock: device.clock,
      resumePoint: () => this.replica.position(),
      dial: (after, handlers) => device.dial(realtimeUrl(serverUrl, after), token, handlers),
      onFrames: (frames) => this.receive(frames),
      onState: (state) => this.setConnection(state),
      onRefused: () => void request(endpoints.getMe).catch(ignoreFailure),
      onSignedOut: () => listeners.onTokenEnded(),
    });
  }

  /** Checks the socket, sends what waits, and reads the directory and the counts again. */
  refresh(): void {
    this.chores.ask('directory', 0, () => loadDirectory(this.replica));
    this.recount(0);
    this.catchUp();
  }

  /** Says which conversation the user is looking at: it is marked read, and teammates see who has it open. */
  setOnScreen(conversationId: string | null): void {
    this.replica.update(() => ({ onScreenId: conversationId, viewerIds: [] }));
    this.announceViewing();
  }

  /** Stops all work and drops the cache. The outbox and the drafts wait for this user's next sign-in. */
  async suspend(): Promise<void> {
    for (const cancel of this.subscriptions) cancel();
    this.chores.stop();
    this.connection.stop();
    await this.outbox.stop();
    await this.draftImages.settle();
    await this.storage.close();
    await this.storage.remove(CACHE_KEY);
  }

  /** Stops, and leaves nothing of this user on the device. */
  async wipe(): Promise<void> {
    await this.suspend();
    this.replica.update(() => ({ outbox: [] }));
    await this.draftImages.eraseAll();
    await Promise.all((await this.storage.keys('')).map((key) => this.storage.remove(key)));
  }

  private receive(frames: ServerFrame[]): void {
    const events = frames.filter((frame): frame is EventFrame => 'seq' in frame);
    const last = frames.findLast((frame) => 'seq' in frame || frame.type === 'heartbeat');
    if (last) this.replica.advance(events, last.type === 'heartbeat' ? last.upTo : last.seq);
    for (const frame of frames) {
      this.followUp(frame);
      this.listeners.onFrame(frame);
    }
  }

  private followUp(frame: ServerFrame): void {
    const { onScreenId, openedContacts } = this.replica.state;
    if (frame.type === 'viewers' && frame.conversationId === onScreenId) {
      this.replica.update(() => ({ viewerIds: frame.userIds }));
    } else if (frame.type === 'subscriptions.changed' && openedContacts.includes(frame.contactId)) {
      this.chores.ask(`subscriptions ${frame.contactId}`, 0, () => loadSubscriptions(this.replica, frame.contactId));
    } else if (frame.type === 'message.created' || frame.type.startsWith('conversation.')) {
      this.recount(RECOUNT_DELAY_MS);
    } else if (frame.type === 'reset') {
      this.refresh();
    }
  }

  private changed(state: SyncState, before: SyncState): void {
    if (cacheDiffers(state, before)) this.chores.ask('save', SAVE_DELAY_MS, () => this.save());
    const id = state.onScreenId;
    if (id === null) return;
    if (this.inForeground) noteLook(this.replica, this.chores, id);
    // The server forgets a viewer who loses sight of the conversation.
    if (before.outOfSight[id] && !state.outOfSight[id]) this.announceViewing();
  }

  private setConnection(connection: ConnectionState): void {
    this.replica.update(() => ({ connection, viewerIds: [] }));
    if (connection !== 'live') return;
    this.announceViewing();
    this.outbox.flush();
    this.chores.retryNow();
  }

  private setForeground(inForeground: boolean): void {
    if (inForeground === this.inForeground) return;
    this.inForeground = inForeground;
    this.setOnScreen(this.replica.state.onScreenId);
    // The system may end a background app without notice.
    if (inForeground) this.catchUp();
    else void this.save();
  }

  private followOtherTab(key: string | undefined): void {
    if (key === undefined) return;
    this.outbox.follow(key);
    this.drafts.follow(key).catch(ignoreFailure);
    this.draftImages.follow(key).catch(ignoreFailure);
  }

  private catchUp(): void {
    this.connection.check();
    this.outbox.flush();
  }

  private announceViewing(): void {
    this.connection.send({ type: 'viewing', conversationId: this.inForeground ? this.replica.state.onScreenId : null });
  }

  private recount(delayMs: number): void {
    this.chores.ask('counts', delayMs, () => this.replica.call(endpoints.countConversations));
  }

  private save(): Promise<void> {
    return saveCache(this.storage, this.replica.state);
  }
}
