import { storableText, type Attachment } from '@live-chat-crm/contract';
import { requireContact } from '../../contacts/contacts';
import type { MessageRow } from '../../db/tables';
import type { Tx } from '../../db/tx';
import type { Arrival } from '../../inbox/hooks';
import { attachmentColumns, changeMessage, refreshPreview } from '../../inbox/messages';
import { findByProviderId, receiveEcho, receiveMessage } from '../../inbox/receiving';
import type { Upload } from '../../media/mediaStore';
import type { Services } from '../../services';
import type { Link } from '../transport';
import { UNAVAILABLE_TEXT } from './descriptions';
import { addJob } from './jobs';
import type { MessageUpdate, RemoteMedia } from './updates';

/** More than any provider lets one message carry. */
const MOST_FILES = 100;
const PLACEHOLDER_TEXT = '[A message of a kind that cannot be shown]';

/** A provider's message with several files is stored as several, of which the first has the provider's own id. */
function pieceId(providerId: string, index: number): string {
  return index === 0 ? providerId : `${providerId}#${index}`;
}

export async function findPieces(tx: Tx, channelId: string, providerId: string): Promise<MessageRow[]> {
  const pieces: MessageRow[] = [];
  for (;;) {
    const piece = await findByProviderId(tx, channelId, pieceId(providerId, pieces.length));
    if (!piece) return pieces;
    pieces.push(piece);
  }
}

function toAttachment(media: RemoteMedia | Upload): Attachment {
  return 'attachment' in media
    ? media.attachment
    : {
        kind: media.kind,
        state: 'loading',
        name: media.name?.slice(0, 200).toWellFormed(),
        mime: media.mime?.slice(0, 100),
      };
}

/** A look-up can be refused at first and allowed later, so a nameless customer's next run of messages asks again. */
async function wantsName({ db, workspaceId }: Tx, { conversation, isNewConversation }: Arrival): Promise<boolean> {
  if (isNewConversation) return true;
  if (conversation.unreadCount !== 1) return false;
  return (await requireContact(db, workspaceId, conversation.contactId)).nameSource === 'placeholder';
}

/** Stores a message that is not a repeat, and queues the fetching of its files and its sender's name. */
export async function storeMessage(services: Services, tx: Tx, link: Link, update: MessageUpdate): Promise<void> {
  const receive = update.echo ? receiveEcho : receiveMessage;
  const files = update.media?.length ? update.media.slice(0, MOST_FILES) : [undefined];
  for (const [index, media] of files.entries()) {
    const text = index === 0 ? update.text : '';
    const arrival = await receive(services, tx, link, {
      providerId: update.providerId && pieceId(update.providerId, index),
      customer: update.customer,
      text: media || text.trim() ? text : PLACEHOLDER_TEXT,
      sentAt: update.sentAt,
      attachment: media && toAttachment(media),
    });
    if (media && 'attachment' in media) await services.media.release(tx, media.id);
    else if (media) await addJob(tx, link.id, { type: 'media', messageId: arrival.message.id, media });
    if (link.transport.fetchProfile && !update.customer.name && (await wantsName(tx, arrival)))
      await addJob(tx, link.id, { type: 'profile', conversationId: arrival.conversation.id });
  }
}

/** A repeat changes nothing, unless it brings the content that its first delivery lacked. */
export async function fillPlaceholder(tx: Tx, stored: MessageRow, { text, media = [] }: MessageUpdate): Promise<void> {
  if (!stored.text.startsWith(UNAVAILABLE_TEXT) || text.startsWith(UNAVAILABLE_TEXT)) return;
  const [file] = media;
  if (!file && !text.trim()) return;
  await changeMessage(tx, stored, {
    text: storableText(text),
    translations: null,
    sourceLang: null,
    ...attachmentColumns(file && toAttachment(file)),
  });
  await refreshPreview(tx, stored.conversationId);
  if (file && 'ref' in file) await addJob(tx, stored.channelId, { type: 'media', messageId: stored.id, media: file });
}
