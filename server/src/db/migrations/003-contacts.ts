export const contacts = `
create table contacts (
  id text primary key,
  "workspaceId" text not null references workspaces,
  name text not null,
  "nameSource" text not null,
  email text,
  phone text,
  "phoneTrusted" smallint not null,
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
create index "contactsByName" on contacts ("workspaceId", "sortName", id, "searchText") where "mergedIntoId" is null;
create index "contactsByPhone" on contacts (phone, "workspaceId") where phone is not null;

create table tags (
  id text primary key,
  "workspaceId" text not null references workspaces,
  name text not null,
  "nameKey" text not null,
  color text not null,
  unique ("workspaceId", "nameKey")
);

create table "contactTags" (
  "contactId" text not null references contacts,
  "tagId" text not null references tags,
  primary key ("contactId", "tagId")
);
create index "contactsByTag" on "contactTags" ("tagId", "contactId");
`;
