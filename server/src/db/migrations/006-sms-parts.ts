export const smsParts = `
create table "smsParts" (
  "channelId" text not null references channels,
  "textKey" text not null,
  "partNumber" integer not null,
  alphabet text not null,
  content text not null,
  "receivedAt" bigint not null,
  primary key ("channelId", "textKey", "partNumber")
);
`;
