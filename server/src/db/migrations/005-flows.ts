export const flows = `
create table flows (
  id text primary key,
  "workspaceId" text not null references workspaces,
  name text not null,
  description text not null,
  active smallint not null,
  "startsOn" text not null,
  "stopOnReply" smallint not null,
  steps text not null,
  "lastStepId" integer not null
);
create index "flowsByWorkspace" on flows ("workspaceId", id);

create table "flowSubscriptions" (
  id text primary key,
  "workspaceId" text not null references workspaces,
  "contactId" text not null references contacts,
  "flowId" text not null references flows,
  "subscribedAt" bigint not null,
  "conversationId" text references conversations,
  "stepsLeft" text not null,
  "lastKnownStepId" integer not null,
  "currentStepId" text,
  "waitStartedAt" bigint,
  "dueAt" bigint,
  "finishReason" text,
  unique ("contactId", "flowId")
);
create index "subscriptionsByDueTime" on "flowSubscriptions" ("workspaceId", "dueAt", id) where "dueAt" is not null;
create index "runningByFlow" on "flowSubscriptions" ("flowId") where "finishReason" is null;
`;
