import type { TestServer, TestServerOptions } from '../../testing/testServer';

/** A message as a customer's device shows it. Customers are numbered from 1; the stand-in makes up their ids. */
interface Received {
  customer: number;
  text: string;
  image?: Buffer;
}

/**
 * - `working`: takes each send.
 * - `refusing`: answers with one of the provider's permanent errors.
 * - `down`: answers with one of its temporary errors.
 * - `silent`: passes the message to the customer, and never answers.
 */
export type Behaviour = 'working' | 'refusing' | 'down' | 'silent';

/** The far end of one channel, as the shared suite drives it. */
interface ProviderStandIn {
  /** A customer writes. The same `serial` again is a redelivery. It may resolve before the server has the message. */
  write(customer: number, text: string, serial: number): Promise<unknown>;
  /** What the customers have got so far, in order. */
  received(): Received[] | Promise<Received[]>;
  /** Needed with `inboundImages`. */
  writeImage?(customer: number, png: Buffer, serial: number): Promise<unknown>;
  /** Needed with `receipts`: reports all that the customers have got as delivered. */
  confirmDelivery?(): Promise<unknown>;
  /** Needed with `faults`. */
  behave?(behaviour: Behaviour): void;
  /** Needed with `faults`: counts every send, taken or not. */
  attempts?(): number;
}

interface Capabilities {
  /** Inbound messages carry an id. Without one, a repeat must be kept, as a customer may say a thing twice. */
  inboundIds: boolean;
  inboundImages: boolean;
  /** `link` sends an image's address in the text. */
  outboundImages: 'file' | 'link';
  receipts: boolean;
  /** There is a provider, which can refuse or be down. */
  faults: boolean;
  /** The provider drops a repeated send, so one whose outcome is unknown goes again by itself. */
  idempotent: boolean;
}

export interface Adapter {
  can: Capabilities;
  /** Starts the stand-in and a server with one channel to it. Both stop when the test ends. */
  start(options?: TestServerOptions): Promise<{ server: TestServer; provider: ProviderStandIn }>;
}
