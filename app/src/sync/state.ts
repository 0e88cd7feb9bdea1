import {
  channelSchema,
  contactSchema,
  conversationSchema,
  flowSchema,
  messageSchema,
  subscriptionSchema,
  tabCountsSchema,
  tagSchema,
  userSchema,
  workspaceSchema,
  type ConversationChanges,
  type User,
} from '@live-chat-crm/contract';
import { z } from 'zod';
import type { OutboxEntry } from './outboxEntry';
import type { LocalImage } from './ports';

/** The newest messages of a conversation, oldest first, with no gap between them. */
const threadSchema = z.object({
  messages: z.array(messageSchema),
  hasOlder: z.boolean(),
  /** Null while `hasOlder` if the cache cut the thread short. */
  olderCursor: z.string().nullable(),
});
export type Thread = z.infer<typeof threadSchema>;

/** This device's copy of the server's data, current to event `seq`. */
export const cacheSchema = z.object({
  seq: z.number().nullable(),
  me: userSchema,
  workspace: workspaceSchema.nullable(),
  users: z.array(userSchema),
  tags: z.array(tagSchema),
  channels: z.array(channelSchema),
  flows: z.array(flowSchema),
  counts: tabCountsSchema.nullable(),
  conversations: z.record(z.string(), conversationSchema),
  threads: z.record(z.string(), threadSchema),
  contacts: z.record(z.string(), contactSchema),
  subscriptions: z.record(z.string(), z.array(subscriptionSchema)),
  /** Ids, the last opened first. */
  openedThreads: z.array(z.string()),
  openedContacts: z.array(z.string()),
});
export type Cache = z.infer<typeof cacheSchema>;

/** How far down one filter's list has been read: every match from `floor` up is held. */
interface ListExtent {
  floor: number;
  nextCursor: string | null;
}

/** `offline`: the device has no network. `unreachable`: it has, and the server does not answer. */
export type ConnectionState = 'connecting' | 'live' | 'offline' | 'unreachable';

export interface SyncState extends Cache {
  connection: ConnectionState;
  /** Counts the server's resets: whatever is on screen loads again when it changes. */
  resets: number;
  extents: Record<string, ListExtent>;
  outOfSight: Record<string, true>;
  /** Assignments and closes that show already, while their request is under way. */
  pendingChanges: Record<string, ConversationChanges>;
  /** The unread count that a conversation had when it was looked at, until the server hears of the look. */
  pendingReads: Record<string, number>;
  onScreenId: string | null;
  viewerIds: string[];
  outbox: OutboxEntry[];
  drafts: Record<string, string>;
  draftImages: Record<string, LocalImage>;
}

export function emptyCache(me: User): Cache {
  return {
    seq: null,
    me,
    workspace: null,
    users: [],
    tags: [],
    channels: [],
    flows: [],
    counts: null,
    conversations: {},
    threads: {},
    contacts: {},
    subscriptions: {},
    openedThreads: [],
    openedContacts: [],
  };
}

export function initialState(cache: Cache): SyncState {
  return {
    ...cache,
    connection: 'connecting',
    resets: 0,
    extents: {},
    outOfSight: {},
    pendingChanges: {},
    pendingReads: {},
    onScreenId: null,
    viewerIds: [],
    outbox: [],
    drafts: {},
    draftImages: {},
  };
}
