import {
  endpoints,
  type Conversation,
  type ConversationChanges,
  type Page,
  type QueryInput,
} from '@live-chat-crm/contract';
import { mergeConversations } from './merge';
import { without } from './records';
import type { Replica } from './replica';
import { viewKey, type InboxView } from './selectors';
import type { SyncState } from './state';

const PAGE_SIZE = 50;

function queryFor(view: InboxView, cursor?: string): QueryInput<typeof endpoints.listConversations> {
  return {
    tab: view.tab,
    status: view.closed ? 'closed' : undefined,
    channels: view.channels.join(',') || undefined,
    unread: view.unread ? 'true' : undefined,
    q: view.search.trim() || undefined,
    limit: PAGE_SIZE,
    cursor,
  };
}

function mergePage(state: SyncState, key: string, { items, nextCursor }: Page<Conversation>): SyncState {
  const floor = nextCursor === null ? 0 : (items.at(-1)?.activitySeq ?? 0);
  const held = state.extents[key];
  const extents = held && held.floor < floor ? state.extents : { ...state.extents, [key]: { floor, nextCursor } };
  return { ...mergeConversations(state, items), extents };
}

/** Reads the inbox into the cache. Events keep what has been read current, so each page is needed once. */
export class Inbox {
  private readonly replica: Replica;
  private readonly lastChange = new Map<string, Promise<unknown>>();

  constructor(replica: Replica) {
    this.replica = replica;
  }

  async load(view: InboxView, cursor?: string): Promise<void> {
    await this.replica.pull(
      (request) => request(endpoints.listConversations, { query: queryFor(view, cursor) }),
      (state, page) => mergePage(state, viewKey(view), page),
    );
  }

  async loadMore(view: InboxView): Promise<void> {
    const cursor = this.replica.state.extents[viewKey(view)]?.nextCursor;
    if (cursor) await this.load(view, cursor);
  }

  /** Shows the change at once, and takes it back if it is refused. An undo waits for the change that it undoes. */
  async change(id: string, body: ConversationChanges): Promise<void> {
    this.replica.update(({ pendingChanges }) => ({
      pendingChanges: { ...pendingChanges, [id]: { ...pendingChanges[id], ...body } },
    }));
    const send = (): Promise<unknown> => this.replica.call(endpoints.updateConversation, { params: { id }, body });
    const sent = this.lastChange.get(id)?.then(send, send) ?? send();
    this.lastChange.set(id, sent);
    try {
      await sent;
    } finally {
      if (this.lastChange.get(id) === sent) {
        this.lastChange.delete(id);
        this.replica.update(({ pendingChanges }) => ({ pendingChanges: without(pendingChanges, id) }));
      }
    }
  }
}
