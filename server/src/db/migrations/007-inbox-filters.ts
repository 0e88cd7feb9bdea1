export const inboxFilters = `
create index "unreadOrder" on conversations ("workspaceId", status, "activitySeq", "assigneeId", "channelType") where "unreadCount" > 0;
create index "conversationsByChannel" on conversations ("channelType", "workspaceId");
`;
