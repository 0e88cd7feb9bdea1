import { canSee, endpoints, type Conversation, type ConversationChanges } from '@live-chat-crm/contract';
import { requireContact } from '../contacts/contacts';
import { numberCursor, readCursor, toPage, wholeList } from '../db/paging';
import type { ConversationRow } from '../db/tables';
import type { Tx } from '../db/tx';
import { invalid } from '../http/apiError';
import type { Router } from '../http/router';
import { readLogBounds } from '../realtime/eventLog';
import type { Feature, Services } from '../services';
import { findMember } from '../team/members';
import { pauseAutomation, resumeAutomation } from './automationPause';
import {
  conversationsOfContact,
  readConversation,
  requireVisibleConversation,
  toConversation,
  type Member,
} from './conversations';
import { inboxFrames } from './inboxFrames';
import { listConversations } from './inboxList';
import { toMessage } from './messages';
import { readTabCounts } from './openCounts';
import { addPrivateNote, retryMessage, sendAgentMessage } from './sending';
import { assign, markRead, setStatus } from './triage';

async function applyChanges(
  tx: Tx,
  before: ConversationRow,
  { status, assigneeId }: ConversationChanges,
  actor: Member,
): Promise<ConversationRow> {
  const conversation = status ? await setStatus(tx, before, status, actor) : before;
  if (assigneeId === undefined) return conversation;
  const assignee = assigneeId === null ? null : await findMember(tx.db, tx.workspaceId, assigneeId);
  if (assignee === undefined) throw invalid('assigneeId', 'This person is not in the team');
  return assign(tx, conversation, assignee, actor);
}

function conversationRoutes(router: Router, services: Services): void {
  const { database } = services;

  function change(
    caller: Member,
    id: string,
    work: (tx: Tx, conversation: ConversationRow) => Promise<unknown>,
  ): Promise<Conversation> {
    return database.write(caller.workspaceId, async (tx) => {
      await work(tx, await requireVisibleConversation(tx.db, caller, id));
      return toConversation(await readConversation(tx.db, id));
    });
  }

  router.handle(endpoints.listConversations, ({ caller, query }) => listConversations(database.read, caller, query));
  router.handle(endpoints.countConversations, ({ caller }) => readTabCounts(database.read, caller.workspaceId, caller));
  router.handle(endpoints.getConversation, async ({ caller, params }) =>
    toConversation(await requireVisibleConversation(database.read, caller, params.id)),
  );
  router.handle(endpoints.updateConversation, ({ caller, params, body }) =>
    change(caller, params.id, (tx, conversation) => applyChanges(tx, conversation, body, caller)),
  );
  router.handle(endpoints.markRead, ({ caller, params }) =>
    change(caller, params.id, (tx, conversation) => markRead(tx, conversation, caller)),
  );
  router.handle(endpoints.setAutomation, ({ caller, params, body }) =>
    change(caller, params.id, (tx, conversation) =>
      body.action === 'pause'
        ? pauseAutomation(services, tx, conversation)
        : resumeAutomation(services, tx, conversation, caller),
    ),
  );
  router.handle(endpoints.listContactConversations, async ({ caller, params }) => {
    const contact = await requireContact(database.read, caller.workspaceId, params.id);
    const all = await conversationsOfContact(database.read, contact.id);
    return wholeList(all.filter((row) => canSee(caller, row.assigneeId)).map(toConversation));
  });
}

function messageRoutes(router: Router, services: Services): void {
  const { database, media } = services;

  router.handle(endpoints.listMessages, async ({ caller, params, query }) => {
    const { lastSeq } = await readLogBounds(database.read, caller.workspaceId);
    const conversation = await requireVisibleConversation(database.read, caller, params.id);
    const rows = await database.read
      .selectFrom('messages')
      .selectAll()
      .where('conversationId', '=', conversation.id)
      .where('position', '<', readCursor(query.cursor, numberCursor) ?? Number.MAX_SAFE_INTEGER)
      .orderBy('position', 'desc')
      .limit(query.limit + 1)
      .execute();
    return {
      ...toPage(
        rows,
        query.limit,
        (row) => row.position,
        (row) => toMessage(media, row),
      ),
      seq: lastSeq,
    };
  });

  router.handle(endpoints.sendMessage, async ({ caller, params, body }) =>
    toMessage(
      media,
      await database.write(caller.workspaceId, (tx) => sendAgentMessage(services, tx, caller, params.id, body)),
    ),
  );
  router.handle(endpoints.addNote, async ({ caller, params, body }) =>
    toMessage(media, await database.write(caller.workspaceId, (tx) => addPrivateNote(tx, caller, params.id, body))),
  );
  router.handle(endpoints.retryMessage, ({ caller, params }) =>
    database.write(caller.workspaceId, async (tx) => {
      const conversation = await requireVisibleConversation(tx.db, caller, params.id);
      return toMessage(media, await retryMessage(services, tx, conversation, params.messageId));
    }),
  );
}

export function inboxFeature(services: Services): Feature {
  return {
    frames: [inboxFrames(services)],
    routes(router) {
      conversationRoutes(router, services);
      messageRoutes(router, services);
    },
  };
}
