import type { AttachmentKind } from '@live-chat-crm/contract';
import type { Sender } from '../../contacts/senderContact';
import type { Upload } from '../../media/mediaStore';

/** A file at the provider. `ref` is whatever the transport's `fetchMedia` needs. */
export interface RemoteMedia {
  kind: AttachmentKind;
  ref: string;
  mime?: string;
  name?: string;
}

/** Which of our own sends an update is about: by the provider's id, by our `OutboundPart.ref`, or both. */
export interface PartPointer {
  providerId?: string | null;
  ref?: string;
}

export interface MessageUpdate {
  type: 'message';
  /** Unique within the channel. Null where the provider gives none: it is then never taken for a repeat. */
  providerId: string | null;
  customer: Sender;
  /** May be empty: a file can stand alone, and anything else gets a placeholder. */
  text: string;
  /** The provider's time, in milliseconds. */
  sentAt?: number;
  /** Each after the first becomes a message of its own. */
  media?: (RemoteMedia | Upload)[];
  /** Sent by the business: by us, or by a person in the provider's own app. */
  echo?: Pick<PartPointer, 'ref'>;
}

/** What a message says. */
export type Content = Pick<MessageUpdate, 'text' | 'media'>;

/** A known customer has new ids, a new address or a new profile. It never creates a conversation. */
export interface IdentityUpdate {
  type: 'identity';
  /** One of its ids must be known already, unless the transport's `identify` finds it by `formerIds`. */
  customer: Sender;
  formerIds?: string[];
}

export type ReceiptUpdate = PartPointer & { type: 'receipt'; status: 'sent' | 'delivered' | 'failed'; reason?: string };

export type Amendment = { providerId: string } & (
  | { type: 'edit'; text: string; /** Any number that rises with each edit. */ editedAt: number }
  | { type: 'unsend' }
  | { type: 'reaction'; emoji: string | null }
);

/** The one shape that every transport turns its provider's payloads into. */
export type InboundUpdate =
  | MessageUpdate
  | ReceiptUpdate
  | Amendment
  /** Everything sent to the customer up to `time` has been delivered. */
  | { type: 'watermark'; customerIds: string[]; time: number }
  | IdentityUpdate;
