import {
  matchesSearch,
  type ChannelType,
  type Conversation,
  type InboxTab,
  type Message,
  type Tag,
  type User,
  type Viewer,
} from '@live-chat-crm/contract';
import type { OutboxEntry } from './outboxEntry';
import type { SyncState } from './state';

export interface InboxView {
  tab: InboxTab;
  channels: ChannelType[];
  unread: boolean;
  closed: boolean;
  search: string;
}

export function viewKey({ tab, channels, unread, closed, search }: InboxView): string {
  return JSON.stringify([tab, [...channels].sort(), unread, closed, search.trim()]);
}

export function viewerOf({ me, workspace }: Pick<SyncState, 'me' | 'workspace'>): Viewer {
  return { id: me.id, role: me.role, agentsSeeAll: workspace?.agentsSeeAll ?? false };
}

export function isOffline({ connection }: Pick<SyncState, 'connection'>): boolean {
  return connection === 'offline' || connection === 'unreachable';
}

export function byActivity(a: Conversation, b: Conversation): number {
  return b.activitySeq - a.activitySeq;
}

type Pending = Pick<SyncState, 'pendingChanges' | 'pendingReads'>;

/** A conversation with what this user has done to it and the server has yet to confirm. */
export function asShown(conversation: Conversation, { pendingChanges, pendingReads }: Pending): Conversation {
  const changes = pendingChanges[conversation.id];
  const seen = pendingReads[conversation.id];
  if (!changes && !seen) return conversation;
  return { ...conversation, ...changes, unreadCount: Math.max(0, conversation.unreadCount - (seen ?? 0)) };
}

function matcher(view: InboxView, myId: string, tags: Tag[]): (conversation: Conversation) => boolean {
  const searching = view.search.trim() !== '';
  const foundTags = new Set(tags.filter(({ name }) => matchesSearch(view.search, [name])).map(({ id }) => id));
  return ({ assigneeId, status, channelType, unreadCount, contactName, contactPhone, tagIds }) =>
    (view.tab === 'all' || assigneeId === (view.tab === 'mine' ? myId : null)) &&
    (view.closed ? status === 'closed' : searching || status === 'open') &&
    (view.channels.length === 0 || view.channels.includes(channelType)) &&
    (!view.unread || unreadCount > 0) &&
    (!searching ||
      tagIds.some((id) => foundTags.has(id)) ||
      matchesSearch(view.search, [contactName, contactPhone ?? '']));
}

type InboxSource = Pending & Pick<SyncState, 'conversations' | 'tags' | 'me'>;

/** Rows under `floor` are left out: others may lie between them, and would push them about on arriving. */
export function inboxRows(source: InboxSource, view: InboxView, floor: number): Conversation[] {
  return Object.values(source.conversations)
    .filter(({ activitySeq }) => activitySeq >= floor)
    .map((conversation) => asShown(conversation, source))
    .filter(matcher(view, source.me.id, source.tags))
    .sort(byActivity);
}

/** A message in a thread. A `queued` one is still in this device's outbox. */
export interface ThreadMessage extends Message {
  queued?: true;
}

export function queuedMessage(entry: OutboxEntry, me: User): ThreadMessage {
  const { id, conversationId, text, image, failure } = entry;
  return {
    id,
    conversationId,
    text,
    queued: true,
    direction: entry.kind === 'note' ? 'system' : 'out',
    note: entry.kind === 'note' ? { kind: 'private' } : null,
    senderUserId: me.id,
    senderName: me.displayName,
    attachmentUrl: entry.imageUri ?? null,
    attachment: image && {
      kind: 'image',
      state: entry.imageUri ? 'ready' : 'failed',
      mime: image.mimeType,
      width: image.width,
      height: image.height,
    },
    status: failure ? 'failed' : 'sending',
    failureReason: failure,
    createdAt: new Date(entry.queuedAt).toISOString(),
    translations: {},
    sourceLang: null,
    reaction: null,
    edited: false,
    unsent: false,
    position: Number.MAX_SAFE_INTEGER,
    revision: 0,
  };
}
