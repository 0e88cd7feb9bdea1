export const contacts = `
create table contacts (
  id text primary key,
  "workspaceId" text not null references workspaces,
  name text not null,
  "nameSource" text not null,
  email text,
  phone text,
  "phoneTrusted" smallint not null,
  "phoneCleared" smallint not null default 0,
  "emailCleared" smallint not null default 0,
  company text,
  notes text,
  "customFields" text not null,
  "sortName" text not null,
  "searchText" text not null,
  "mergedIntoId" text,
  "createdAt" bigint not null,
  "updatedAt" bigint not null,
  revision bigint not null
);
create index "contactsByName" on contacts ("workspaceId", "sortName", id, "searchText", "mergedIntoId") where "mergedIntoId" is null;
create index "contactsByPhone" on contacts (phone, "workspaceId") where phone is not null;

create table "contactFieldNames" (
  "workspaceId" text not null references workspaces,
  name text not null,
  "contactCount" integer not null,
  primary key ("workspaceId", name)
);

create table tags (
  id text primary key,
  "workspaceId" text not null references workspaces,
  name text not null,
  "nameKey" text not null,
  color text not null,
  "contactCount" integer not null,
  unique ("workspaceId", "nameKey")
);

create table "contactTags" (
  "contactId" text not null references contacts,
  "tagId" text not null references tags,
  "sortName" text not null,
  "searchText" text not null,
  primary key ("contactId", "tagId")
);
create index "contactsByTag" on "contactTags" ("tagId", "sortName", "contactId", "searchText");
`;
