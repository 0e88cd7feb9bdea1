export const channels = `
create table channels (
  id text primary key,
  "workspaceId" text not null references workspaces,
  type text not null,
  label text not null,
  transport text not null,
  account text,
  "sealedSettings" text,
  "lastError" text
);

create table "channelLeases" (
  "channelId" text primary key references channels,
  "nodeId" text not null,
  "expiresAt" bigint not null
);

create table "channelJobs" (
  id text primary key,
  "channelId" text not null references channels,
  task text not null,
  "awaitedId" text,
  attempts integer not null,
  "dueAt" bigint not null
);
create index "jobsByDueTime" on "channelJobs" ("channelId", "dueAt");
create index "jobsByAwaitedId" on "channelJobs" ("awaitedId", "channelId") where "awaitedId" is not null;
`;
