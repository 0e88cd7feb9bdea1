export const team = `
create table workspaces (
  id text primary key,
  name text not null,
  "createdAt" bigint not null,
  "agentsSeeAll" smallint not null,
  "businessDescription" text not null,
  "flowsSuspended" smallint not null,
  "lastSeq" bigint not null,
  "prunedSeq" bigint not null
);

create table users (
  id text primary key,
  "workspaceId" text not null references workspaces,
  email text not null,
  "displayName" text not null,
  "passwordHash" text not null,
  role text not null,
  "translateLang" text not null,
  "pushEnabled" smallint not null,
  availability text not null,
  "avatarHash" text,
  "removedAt" bigint
);
create unique index "membersByEmail" on users (email) where "removedAt" is null;
create index "usersByWorkspace" on users ("workspaceId", id);

create table sessions (
  "tokenHash" text primary key,
  "userId" text not null references users,
  "pushToken" text,
  "expiresAt" bigint not null
);
create index "sessionsByUser" on sessions ("userId");

create table "oneTimeCodes" (
  "codeHash" text primary key,
  purpose text not null,
  "workspaceId" text references workspaces,
  email text,
  role text,
  "issuedBy" text references users,
  "expiresAt" bigint not null
);

create table events (
  "workspaceId" text not null,
  seq bigint not null,
  type text not null,
  "subjectId" text not null,
  detail text,
  at bigint not null,
  primary key ("workspaceId", seq)
);
`;
