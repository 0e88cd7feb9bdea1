import type { InboundUpdate } from '../inbound/updates';
import type { DownloadedMedia, OutboundPart, SendLimits } from '../transport';
import type { Graph } from './graph';
import type { MetaSettings } from './settings';

/** The updates of one webhook entry for one account. */
export interface Batch {
  accountId: string;
  updates: InboundUpdate[];
}

/** What differs between WhatsApp, Messenger and Instagram. */
export interface Product {
  /** The `object` of its webhooks. */
  object: string;
  /** What to ask of the account, to learn that its ID is of the right kind. */
  accountFields: string;
  limits(settings: MetaSettings): SendLimits;
  readEntry(entry: unknown): Batch[];
  send(graph: Graph, part: OutboundPart): Promise<string | null>;
  fetchMedia(graph: Graph, ref: string): Promise<DownloadedMedia>;
  /** Where webhooks carry no name. */
  fetchName?(graph: Graph, customerId: string): Promise<string | undefined>;
  /** Where the account itself subscribes to webhooks. */
  webhookFields?: string[];
}
