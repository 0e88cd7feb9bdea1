import type { Page, PageQuery, VisitorDetails, VisitorMessage } from '@live-chat-crm/contract';
import { isoTime } from '../../clock';
import type { Sender } from '../../contacts/senderContact';
import { readCursor, textCursor, toPage, wholeList } from '../../db/paging';
import type { MessageRow } from '../../db/tables';
import { storedFileOf } from '../../inbox/messages';
import type { MediaStore, Upload } from '../../media/mediaStore';
import type { Services } from '../../services';
import { ingest } from '../inbound/ingest';
import { partRef } from '../outbound/parts';
import { findConversationId, type Visitor } from './visitor';

function asSender({ id }: Visitor): Sender {
  return { ids: [id], address: id };
}

/** Each visitor has ids of their own, so that nobody can use up another's. */
function providerIdPrefix({ id }: Visitor): string {
  return `${id}:`;
}

/** A bot message's name is its flow's, which is the team's own business; so is a name that is an email address. */
function shownName({ direction, senderName }: MessageRow): string | null {
  const firstName = senderName?.trim().split(/\s/)[0];
  return direction === 'out' && firstName && !firstName.includes('@') ? firstName : null;
}

function toVisitorMessage(media: MediaStore, visitor: Visitor, row: MessageRow): VisitorMessage {
  const file = storedFileOf(row);
  return {
    id: row.providerId?.slice(providerIdPrefix(visitor).length) ?? row.id,
    author: row.direction === 'in' ? 'visitor' : row.direction === 'bot' ? 'bot' : 'agent',
    authorName: shownName(row),
    text: row.text,
    image: file && { url: media.url(file), width: file.width, height: file.height },
    createdAt: isoTime(row.createdAt),
    awaitsReceipt: row.status === 'sent',
  };
}

/** The visitor's own messages and the replies that have left, last stored first. */
export async function readThread(
  { database, media }: Services,
  visitor: Visitor,
  { cursor, limit }: PageQuery,
): Promise<Page<VisitorMessage>> {
  const conversationId = await findConversationId(database.read, visitor);
  if (!conversationId) return wholeList([]);
  const thread = database.read.selectFrom('messages').where('conversationId', '=', conversationId);
  // The cursor is an id, since positions would tell a stranger how busy the workspace is.
  const lastId = readCursor(cursor, textCursor);
  const rows = await thread
    .selectAll()
    .where('direction', 'in', ['in', 'out', 'bot'])
    .where('status', 'in', ['sent', 'delivered'])
    .$if(lastId !== undefined, (query) =>
      query.where('position', '<', thread.select('position').where('id', '=', lastId ?? '')),
    )
    .orderBy('position', 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(
    rows,
    limit,
    (row) => row.id,
    (row) => toVisitorMessage(media, visitor, row),
  );
}

export function storeVisitorMessage(
  services: Services,
  visitor: Visitor,
  { id, text = '', image }: { id: string; text?: string; image?: Upload },
): Promise<void> {
  const providerId = providerIdPrefix(visitor) + id;
  return ingest(services, visitor.link, [
    { type: 'message', providerId, customer: asSender(visitor), text, media: image && [image] },
  ]);
}

/** They go on the visitor's own contact. Anyone can type any email, so it never finds another. */
export function storeVisitorDetails(services: Services, visitor: Visitor, details: VisitorDetails): Promise<void> {
  return ingest(services, visitor.link, [{ type: 'identity', customer: { ...asSender(visitor), ...details } }]);
}

export async function confirmReplies(
  services: Services,
  { link }: Visitor,
  conversationId: string,
  ids: string[],
): Promise<void> {
  const replies = await services.database.read
    .selectFrom('messages')
    .select('id')
    .where('id', 'in', ids)
    .where('conversationId', '=', conversationId)
    .where('status', '=', 'sent')
    .execute();
  await ingest(
    services,
    link,
    replies.map(({ id }) => ({ type: 'receipt', ref: partRef(id, 0), status: 'delivered' })),
  );
}
