import type { ChannelLink, ChannelType, SettingField } from '@live-chat-crm/contract';
import type { FastifyInstance } from 'fastify';
import type { z } from 'zod';
import type { Sender } from '../contacts/senderContact';
import type { Tx } from '../db/tx';
import type { InboxChannel } from '../inbox/conversations';
import type { ImageLimits } from '../media/images';
import type { ReadyAttachment } from '../media/mediaStore';
import type { Services } from '../services';
import type { IdentityUpdate, MessageUpdate } from './inbound/updates';

/** A connected channel, with its settings decrypted. */
export interface Link<Settings = unknown> extends InboxChannel {
  workspaceId: string;
  settings: Settings;
  transport: Transport<Settings>;
}

/** What a provider takes. The sender splits, shrinks and paces to fit. */
export interface SendLimits {
  /** The most in one part, or the transport's own way to cut a text into parts. */
  text: { max: number; unit: 'utf16' | 'utf8' } | ((text: string) => string[]);
  /** `caption` is the most text that may go with the image. `link` sends its address as text. */
  image: (ImageLimits & { caption: number }) | 'link';
  replyWindowMs: number | null;
  perSecond: number;
  perCustomer?: { burst: number; everyMs: number };
  /** How many sends may be unanswered at once. */
  concurrency: number;
  /** The provider drops a repeat, so a send whose outcome is unknown can go again. */
  idempotent: boolean;
}

/** One call to a provider. */
export interface OutboundPart {
  messageId: string;
  index: number;
  count: number;
  /** Names this part. Have the provider hand it back in receipts and echoes, if it can. */
  ref: string;
  to: string;
  text: string;
  /** The text of all the message's parts. */
  wholeText: string;
  image: (ReadyAttachment & { url: string }) | null;
  fromBot: boolean;
  lastInboundAt: number | null;
}

/** Lives on the one node that runs the channel. */
export interface Connection {
  /** Returns the provider's id for the part. Throws a ProviderError; any other error counts as an unknown outcome. */
  send(part: OutboundPart, signal: AbortSignal): Promise<string | null>;
  close?(): Promise<void> | void;
}

export interface DownloadedMedia {
  bytes: Buffer;
  mime?: string;
}

/** The way to one kind of provider. To add one, write it in a folder of its own and list it in `transports.ts`. */
export interface Transport<Settings = unknown> {
  name: string;
  label: string;
  description: string;
  types: readonly ChannelType[];
  settings: z.ZodType<Settings>;
  /** The admin's form. A reply shows only the settings that are listed here and are not secret. */
  fields: SettingField[];
  limits(type: ChannelType, settings: Settings): SendLimits;
  /** Names the provider's account. A workspace's channels never share one, and one with customers never changes it. */
  account?(settings: Settings): string;
  /** Where a provider hands each message to one connection only: the credentials, which no two channels may share. */
  login?(settings: Settings): string;
  links?(link: Link<Settings>, publicUrl: string): ChannelLink[];
  /** Adds its webhooks, in a Fastify scope of its own. */
  routes?(http: FastifyInstance, services: Services): Promise<void> | void;
  /** Throws if the settings do not work; the error's message is shown to the admin. */
  check?(link: Link<Settings>, services: Services, signal: AbortSignal): Promise<void>;
  /** False if only a send can prove the credentials, so a passed check does not clear an error by itself. */
  checkIsProof: boolean;
  /** Must not throw or wait: a poller or a bind starts in the background, and mends itself. */
  connect(link: Link<Settings>, services: Services): Connection;
  /** Undoes what it set up at the provider. Called once, when an admin disconnects the channel. */
  release?(link: Link<Settings>, services: Services, signal: AbortSignal): Promise<void>;
  /** For providers whose ids can pass from one person to another: says who an update is really about. */
  identify?(tx: Tx, link: Link<Settings>, update: MessageUpdate | IdentityUpdate): Promise<Sender>;
  /** Runs in the transaction that records a part as sent. */
  onSent?(tx: Tx, conversationId: string): void;
  fetchMedia?(link: Link<Settings>, ref: string, services: Services, signal: AbortSignal): Promise<DownloadedMedia>;
  /** For providers whose webhooks carry no name. */
  fetchProfile?(
    link: Link<Settings>,
    address: string,
    services: Services,
    signal: AbortSignal,
  ): Promise<Pick<Sender, 'name'>>;
}

/**
 * - `temporary`: the provider did not take it, and may later.
 * - `permanent`: it never will.
 * - `credentials`: nothing will go until an admin mends the channel.
 * - `unknown`: it may or may not have been taken.
 */
export type FaultKind = 'temporary' | 'permanent' | 'credentials' | 'unknown';

/** Its message is shown to agents, so it is plain and holds no secret. */
export class ProviderError extends Error {
  constructor(
    readonly kind: FaultKind,
    message: string,
    readonly retryAfterMs: number = 0,
  ) {
    super(message);
  }
}
