import type { Socket } from 'node:net';
import { SECOND } from '../../clock';
import { decodePdu, encodePdu, HEADER_BYTES, MAX_PDU_BYTES, STATUS, type Pdu, type PduFields } from './pdu';

const LAST_SEQUENCE_NUMBER = 0x7fff_ffff;
/** Past this many, reading waits for the database, and TCP holds the provider back. */
const MOST_DELIVERIES_AT_ONCE = 500;
const CLOSE_GRACE_MS = 2 * SECOND;

/** Stores a `deliver_sm` or `data_sm`, and returns the status to answer with. It never rejects. */
export type Receiver = (pdu: Pdu) => Promise<number>;

/** One connection to a provider. It frames PDUs itself: the `smpp` package stops reading for good after a bad one. */
export class Session {
  /** Resolves once the connection has ended, and nothing that came over it is still being stored. */
  readonly ended: Promise<void>;
  private readonly awaiting = new Map<number, (response: Pdu | null) => void>();
  private readonly requests = new Set<Promise<unknown>>();
  private readonly deliveries = new Set<Promise<unknown>>();
  private sequenceNumber = 0;
  private isClosing = false;

  constructor(
    private readonly socket: Socket,
    private readonly receive: Receiver,
  ) {
    // However the connection ends, the bind's answer is the same: connect again.
    socket.on('error', () => {});
    this.ended = this.readUntilEnd()
      .catch(() => {})
      .then(async () => {
        socket.destroy();
        for (const settle of this.awaiting.values()) settle(null);
        await Promise.all(this.deliveries);
      });
  }

  get isOpen(): boolean {
    return !this.isClosing && this.socket.writable;
  }

  /** Null if no response came before the connection ended or the signal was aborted. */
  request(command: string, fields: PduFields, signal?: AbortSignal): Promise<Pdu | null> {
    if (!this.socket.writable || signal?.aborted) return Promise.resolve(null);
    const number = (this.sequenceNumber = (this.sequenceNumber % LAST_SEQUENCE_NUMBER) + 1);
    this.write(command, { ...fields, sequence_number: number });
    const response = new Promise<Pdu | null>((resolve) => {
      this.awaiting.set(number, resolve);
      signal?.addEventListener('abort', () => resolve(null));
    }).finally(() => {
      this.awaiting.delete(number);
      this.requests.delete(response);
    });
    this.requests.add(response);
    return response;
  }

  /** Lets what is under way finish, then unbinds. */
  async close(): Promise<void> {
    if (this.isOpen) {
      this.isClosing = true;
      const patience = setTimeout(() => this.socket.destroy(), CLOSE_GRACE_MS);
      await Promise.all([...this.requests, ...this.deliveries]);
      await this.request('unbind', {});
      clearTimeout(patience);
      this.socket.destroy();
    }
    await this.ended;
  }

  drop(): Promise<void> {
    this.socket.destroy();
    return this.ended;
  }

  private async readUntilEnd(): Promise<void> {
    let unread = Buffer.alloc(0);
    for await (const chunk of this.socket) {
      unread = Buffer.concat([unread, chunk as Buffer]);
      while (unread.length >= HEADER_BYTES) {
        const length = unread.readUInt32BE();
        // With a wrong length, nothing tells where the next PDU begins.
        if (length < HEADER_BYTES || length > MAX_PDU_BYTES)
          return this.write('generic_nack', { command_status: STATUS.badLength });
        if (unread.length < length) break;
        this.handle(decodePdu(unread.subarray(0, length)));
        unread = unread.subarray(length);
      }
      if (this.deliveries.size >= MOST_DELIVERIES_AT_ONCE) await Promise.all(this.deliveries);
    }
  }

  private handle(pdu: Pdu): void {
    if (pdu.isResponse()) return this.awaiting.get(pdu.sequence_number)?.(pdu);
    switch (pdu.command) {
      case 'deliver_sm':
      case 'data_sm':
        return this.takeDelivery(pdu);
      case 'enquire_link':
        return this.respond(pdu, STATUS.ok);
      case 'unbind':
        return void this.takeUnbind(pdu);
      case 'alert_notification':
        return;
      default:
        return this.write('generic_nack', {
          command_status: STATUS.unknownCommand,
          sequence_number: pdu.sequence_number,
        });
    }
  }

  private takeDelivery(pdu: Pdu): void {
    // Stored now, its acknowledgement might not get out, and the provider would deliver it a second time.
    if (this.isClosing) return this.respond(pdu, STATUS.tryLater);
    const delivery = this.receive(pdu).then((status) => {
      this.deliveries.delete(delivery);
      this.respond(pdu, status);
    });
    this.deliveries.add(delivery);
  }

  private async takeUnbind(pdu: Pdu): Promise<void> {
    this.isClosing = true;
    await Promise.all(this.deliveries);
    this.respond(pdu, STATUS.ok);
    this.socket.destroySoon();
  }

  private respond({ command, sequence_number }: Pdu, status: number): void {
    this.write(`${command}_resp`, { command_status: status, sequence_number });
  }

  private write(command: string, fields: PduFields): void {
    if (this.socket.writable) this.socket.write(encodePdu(command, fields));
  }
}
