import type {
  Availability,
  ChannelType,
  ConversationStatus,
  Direction,
  EventFrame,
  MessageStatus,
  Role,
} from '@live-chat-crm/contract';
import type { Kysely } from 'kysely';
import type { FlowRow, SubscriptionRow } from '../flows/rows';

// Times are milliseconds since 1970. JSON is text, and flags are numbers, since SQLite binds neither.
export type Flag = 0 | 1;

export function flag(value: boolean): Flag {
  return value ? 1 : 0;
}

export interface WorkspaceRow {
  id: string;
  name: string;
  createdAt: number;
  agentsSeeAll: Flag;
  businessDescription: string;
  flowsSuspended: Flag;
  lastSeq: number;
  /** Events up to here are gone, so a client that is further behind gets `reset`. */
  prunedSeq: number;
}

export interface UserRow {
  id: string;
  workspaceId: string;
  email: string;
  displayName: string;
  passwordHash: string;
  role: Role;
  translateLang: string;
  pushEnabled: Flag;
  availability: Availability;
  avatarHash: string | null;
  removedAt: number | null;
}

export interface SessionRow {
  tokenHash: string;
  userId: string;
  pushToken: string | null;
  expiresAt: number;
}

export interface OneTimeCodeRow {
  codeHash: string;
  purpose: 'firstSetup' | 'setup' | 'invite' | 'reset';
  workspaceId: string | null;
  email: string | null;
  role: Role | null;
  /** The admin who made it: it ends when they stop being one. */
  issuedBy: string | null;
  expiresAt: number;
}

export type EventType = Exclude<EventFrame['type'], 'conversation.removed'>;

export interface EventRow {
  workspaceId: string;
  seq: number;
  type: EventType;
  subjectId: string;
  /** JSON, of ids only. */
  detail: string | null;
  at: number;
}

export interface ChannelRow {
  id: string;
  workspaceId: string;
  type: ChannelType;
  label: string;
  transport: string;
  /** The provider's account, where it has one. It outlasts the settings, since the customers' ids belong to it. */
  account: string | null;
  /** Encrypted JSON. Null once disconnected. */
  sealedSettings: string | null;
  lastError: string | null;
}

export interface ChannelLeaseRow {
  channelId: string;
  nodeId: string;
  expiresAt: number;
}

export interface ChannelJobRow {
  id: string;
  channelId: string;
  /** JSON. */
  task: string;
  /** The provider's id of the message that a held update waits for. */
  awaitedId: string | null;
  attempts: number;
  dueAt: number;
}

/** A part of a long inbound SMS, until the others have come. */
export interface SmsPartRow {
  channelId: string;
  textKey: string;
  partNumber: number;
  alphabet: string;
  /** Base64. */
  content: string;
  receivedAt: number;
}

export interface ContactRow {
  id: string;
  workspaceId: string;
  name: string;
  /** A provider's profile name replaces a name only if no agent typed it. */
  nameSource: 'placeholder' | 'provider' | 'agent';
  email: string | null;
  phone: string | null;
  /** The number came from an agent or a channel that vouches for it, so new identities may link by it. */
  phoneTrusted: Flag;
  // An agent emptied the field, so no channel fills it in again.
  phoneCleared: Flag;
  emailCleared: Flag;
  company: string | null;
  notes: string | null;
  /** JSON. */
  customFields: string;
  sortName: string;
  searchText: string;
  mergedIntoId: string | null;
  createdAt: number;
  updatedAt: number;
  revision: number;
}

/** A custom field's name, for as long as a contact has it. */
export interface ContactFieldNameRow {
  workspaceId: string;
  name: string;
  contactCount: number;
}

export interface TagRow {
  id: string;
  workspaceId: string;
  name: string;
  nameKey: string;
  color: string;
  contactCount: number;
}

export interface ContactTagRow {
  contactId: string;
  tagId: string;
  // Copied from the contact, so that a tag's contacts are one ordered run of an index.
  sortName: string;
  searchText: string;
}

/** One of the ids by which a channel knows a customer. The conversation names the contact. */
export interface IdentityRow {
  channelId: string;
  externalId: string;
  conversationId: string;
}

export interface ConversationRow {
  id: string;
  workspaceId: string;
  contactId: string;
  channelId: string;
  channelType: ChannelType;
  /** Where replies go. */
  address: string;
  status: ConversationStatus;
  assigneeId: string | null;
  lastMessageAt: number;
  lastPreview: string;
  unreadCount: number;
  automationPausedUntil: number | null;
  pauseNoteId: string | null;
  lastInboundAt: number | null;
  replyWindowMs: number | null;
  optedOut: Flag;
  // Copied from the contact, so that no inbox page or search needs a join.
  contactName: string;
  contactPhone: string | null;
  tagIds: string;
  searchText: string;
  activitySeq: number;
  revision: number;
}

export interface OpenCountRow {
  workspaceId: string;
  /** Empty for the unassigned. */
  assigneeId: string;
  count: number;
}

export interface MessageRow {
  id: string;
  conversationId: string;
  channelId: string;
  direction: Direction;
  senderUserId: string | null;
  senderName: string | null;
  text: string;
  /** JSON. */
  attachment: string | null;
  mediaHash: string | null;
  status: MessageStatus;
  failureReason: string | null;
  createdAt: number;
  /** JSON. */
  translations: string | null;
  sourceLang: string | null;
  /** JSON. */
  note: string | null;
  reaction: string | null;
  editedAt: number | null;
  unsent: Flag;
  providerId: string | null;
  position: number;
  revision: number;
  // The row is its own outbox entry while its status is "sending".
  queuedAt: number | null;
  nextAttemptAt: number | null;
  attempts: number;
  /** Set while a part is with the provider and its answer is not yet stored. */
  claimedAt: number | null;
  partCount: number | null;
  // Where a bot message came from.
  subscriptionId: string | null;
  stepId: string | null;
}

/** A part of an outbound message that its provider has taken. */
export interface MessagePartRow {
  messageId: string;
  partIndex: number;
  channelId: string;
  providerId: string | null;
  status: 'sent' | 'delivered' | 'failed';
  sentAt: number;
}

/** Keeps a stored file until a message or a profile uses it. */
export interface UploadRow {
  id: string;
  workspaceId: string;
  ownerId: string;
  hash: string;
  /** JSON. */
  attachment: string;
  createdAt: number;
}

export interface Tables {
  migrations: { number: number };
  workspaces: WorkspaceRow;
  users: UserRow;
  sessions: SessionRow;
  oneTimeCodes: OneTimeCodeRow;
  events: EventRow;
  channels: ChannelRow;
  channelLeases: ChannelLeaseRow;
  channelJobs: ChannelJobRow;
  smsParts: SmsPartRow;
  contacts: ContactRow;
  contactFieldNames: ContactFieldNameRow;
  tags: TagRow;
  contactTags: ContactTagRow;
  conversations: ConversationRow;
  identities: IdentityRow;
  openCounts: OpenCountRow;
  messages: MessageRow;
  messageParts: MessagePartRow;
  uploads: UploadRow;
  flows: FlowRow;
  flowSubscriptions: SubscriptionRow;
}

export type Db = Kysely<Tables>;
