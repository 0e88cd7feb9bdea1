export const inbox = `
create table conversations (
  id text primary key,
  "workspaceId" text not null references workspaces,
  "contactId" text not null references contacts,
  "channelId" text not null references channels,
  "channelType" text not null,
  address text not null,
  status text not null,
  "assigneeId" text,
  "lastMessageAt" bigint not null,
  "lastPreview" text not null,
  "unreadCount" integer not null,
  "automationPausedUntil" bigint,
  "pauseNoteId" text,
  "lastInboundAt" bigint,
  "replyWindowMs" bigint,
  "optedOut" smallint not null,
  "contactName" text not null,
  "contactPhone" text,
  "tagIds" text not null,
  "searchText" text not null,
  "activitySeq" bigint not null,
  revision bigint not null
);
create index "inboxOrder" on conversations ("workspaceId", status, "activitySeq", "channelType", "unreadCount", "searchText");
create index "inboxOrderByAssignee" on conversations ("workspaceId", "assigneeId", status, "activitySeq", "channelType", "unreadCount", "searchText");
create index "conversationsByContact" on conversations ("contactId");

create table identities (
  "channelId" text not null references channels,
  "externalId" text not null,
  "conversationId" text not null references conversations,
  primary key ("channelId", "externalId")
);

create table "openCounts" (
  "workspaceId" text not null references workspaces,
  "assigneeId" text not null,
  count integer not null,
  primary key ("workspaceId", "assigneeId")
);

create table messages (
  id text primary key,
  "conversationId" text not null references conversations,
  "channelId" text not null,
  direction text not null,
  "senderUserId" text,
  "senderName" text,
  text text not null,
  attachment text,
  "mediaHash" text,
  status text not null,
  "failureReason" text,
  "createdAt" bigint not null,
  translations text,
  "sourceLang" text,
  note text,
  reaction text,
  "editedAt" bigint,
  unsent smallint not null,
  "providerId" text,
  position bigint not null,
  revision bigint not null,
  "queuedAt" bigint,
  "nextAttemptAt" bigint,
  attempts integer not null,
  "claimedAt" bigint,
  "partCount" integer,
  "subscriptionId" text,
  "stepId" text
);
create index "threadOrder" on messages ("conversationId", position);
create unique index "messagesByProviderId" on messages ("channelId", "providerId") where "providerId" is not null;
create index "messagesByMedia" on messages ("mediaHash") where "mediaHash" is not null;
create index "outboxOrder" on messages ("channelId", direction, "nextAttemptAt", position) where "nextAttemptAt" is not null;
create index "outboxByConversation" on messages ("conversationId", position) where "nextAttemptAt" is not null;

create table "messageParts" (
  "messageId" text not null references messages,
  "partIndex" integer not null,
  "channelId" text not null,
  "providerId" text,
  status text not null,
  "sentAt" bigint not null,
  primary key ("messageId", "partIndex")
);
create index "partsByProviderId" on "messageParts" ("channelId", "providerId", "sentAt") where "providerId" is not null;

create table uploads (
  id text primary key,
  "workspaceId" text not null references workspaces,
  "ownerId" text not null,
  hash text not null,
  attachment text not null,
  "createdAt" bigint not null
);
create index "uploadsByHash" on uploads (hash);
`;
