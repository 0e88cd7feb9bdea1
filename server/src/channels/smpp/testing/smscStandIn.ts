import { once } from 'node:events';
import { createRequire } from 'node:module';
import type { AddressInfo } from 'node:net';
import { eventually } from '../../../testing/eventually';
import type { Behaviour } from '../../testing/providerStandIn';
import type { PduFields } from '../pdu';

const smpp = createRequire(import.meta.url)('smpp');
smpp.filters.message.decode = (bytes: unknown) => bytes;

export const ACCOUNT = { systemId: 'acme', password: 's3cret', sender: '+1 415 555 0100' };
export const CUSTOMER = '447700900001';
export const utf16 = (text: string) => Buffer.from(text, 'utf16le').swap16();

type Submit = Required<PduFields> & { id: string };

function splitHeader({ esm_class, short_message }: Submit) {
  const length = esm_class & 0x40 ? short_message[0]! + 1 : 0;
  return { header: short_message.subarray(0, length), body: short_message.subarray(length) };
}

/** The status with which a strict provider would refuse a submit, or 0. */
function faultIn(submit: Submit) {
  const { header, body } = splitHeader(submit);
  const isGsm = submit.data_coding === 0;
  const octets = header.length + (isGsm ? Math.ceil((body.length * 7) / 8) : body.length);
  if (octets > 140 || body.length === 0) return smpp.ESME_RINVMSGLEN;
  if (!isGsm && (submit.data_coding !== 8 || body.length % 2 === 1)) return smpp.ESME_RINVDCS;
  if (header.length > 0 && !/^050003....(?!00)..$/.test(header.toString('hex'))) return smpp.ESME_RINVESMCLASS;
  if (!(submit.source_addr_ton === 5 ? /^.{1,11}$/ : /^\d{3,15}$/).test(submit.source_addr))
    return smpp.ESME_RINVSRCADR;
  return /^\d{3,15}$/.test(submit.destination_addr) ? 0 : smpp.ESME_RINVDSTADR;
}

/** An SMPP 3.4 provider on loopback, which allows one bind and ten unanswered submits. */
export class SmscStandIn {
  behaviour: Behaviour = 'working';
  password = ACCOUNT.password;
  /** Refuses every submit with this status. */
  submitStatus = 0;
  answersEnquiries = true;
  nextId = 0x1a2b3d;
  /** Runs when a submit is taken, before it is answered. A status that it returns goes into the answer. */
  beforeAnswer: (submit: Submit) => unknown = () => {};
  readonly submits: Submit[] = [];
  /** The name of every PDU that came, in order. */
  readonly commands: string[] = [];
  mostUnanswered = 0;
  port = 0;
  private unanswered = 0;
  private bound: any = null;
  private readonly server: any;

  constructor(tls?: { key: Buffer; cert: Buffer }) {
    this.server = smpp.createServer(tls ?? {}, (session: any) => this.serve(session));
  }

  async listen() {
    await once(this.server.listen(this.port, '127.0.0.1'), 'listening');
    this.port = (this.server.address() as AddressInfo).port;
    return this;
  }

  close() {
    for (const session of [...this.server.sessions]) session.destroy();
    this.bound = null;
    return new Promise((resolve) => this.server.close(resolve));
  }

  count(command: string) {
    return this.commands.filter((seen) => seen === command).length;
  }

  /** Waits for a bind. */
  session() {
    return eventually(() => this.bound);
  }

  dropBind() {
    this.bound?.destroy();
  }

  /** Resolves with the status of the response, and rejects if the connection ends first. */
  async request(command: string, fields: PduFields = {}) {
    const session = await this.session();
    return new Promise<number>((resolve, reject) => {
      const giveUp = () => reject(new Error(`The connection ended before the answer to ${command}`));
      session.setMaxListeners(0).once('close', giveUp);
      session[command](fields, (pdu: any) => {
        session.off('close', giveUp);
        resolve(pdu.command_status);
      });
    });
  }

  deliver(bytes: Buffer | string, fields: PduFields = {}) {
    return this.request('deliver_sm', {
      source_addr_ton: 1,
      source_addr_npi: 1,
      source_addr: CUSTOMER,
      destination_addr: '14155550100',
      data_coding: 0,
      short_message: Buffer.from(bytes),
      ...fields,
    });
  }

  deliverPart(bytes: Buffer | string, [ref, total, number]: number[], fields: PduFields = {}) {
    const header = Buffer.from([5, 0, 3, ref!, total!, number!]);
    return this.deliver(Buffer.concat([header, Buffer.from(bytes)]), { esm_class: 0x40, ...fields });
  }

  sendReceipt(id: string, stat = 'DELIVRD', err = '000') {
    const dates = 'submit date:2701061000 done date:2701061001';
    return this.deliver(`id:${id} sub:001 dlvrd:001 ${dates} stat:${stat} err:${err} text:`, { esm_class: 0x04 });
  }

  /** What the phones show: a long text appears once all its parts have come. */
  get texts() {
    const waiting = new Map<string, string[]>();
    return this.submits.flatMap((submit) => {
      const { header, body } = splitHeader(submit);
      const to = submit.destination_addr;
      const text: string = smpp.encodings[submit.data_coding === 8 ? 'UCS2' : 'ASCII'].decode(body);
      if (header.length === 0) return [{ to, text }];
      const [ref, total, number] = header.subarray(3);
      const key = [to, ref, total, submit.data_coding].join();
      const parts = waiting.get(key) ?? [];
      parts[number! - 1] = text;
      waiting.set(key, parts);
      return parts.filter(Boolean).length === total && waiting.delete(key) ? [{ to, text: parts.join('') }] : [];
    });
  }

  private serve(session: any) {
    const release = () => {
      if (this.bound === session) this.bound = null;
    };
    session.on('error', () => session.destroy());
    session.on('close', release);
    session.on('pdu', (pdu: any) => this.commands.push(pdu.command));
    session.on('bind_transceiver', (pdu: any) => this.takeBind(session, pdu));
    session.on('submit_sm', (pdu: any) => this.takeSubmit(session, pdu));
    session.on('enquire_link', (pdu: any) => this.answersEnquiries && session.send(pdu.response()));
    session.on('unbind', (pdu: any) => {
      release();
      session.send(pdu.response());
    });
  }

  private takeBind(session: any, pdu: any) {
    const status =
      (pdu.interface_version !== 0x34 && smpp.ESME_RBINDFAIL) ||
      (pdu.system_id !== ACCOUNT.systemId && smpp.ESME_RINVSYSID) ||
      (pdu.password !== this.password && smpp.ESME_RINVPASWD) ||
      (this.bound ? smpp.ESME_RALYBND : 0);
    session.send(pdu.response({ command_status: status }));
    if (status !== 0) return;
    this.bound = session;
    this.unanswered = 0;
  }

  private async takeSubmit(session: any, pdu: any) {
    const status =
      (session !== this.bound && smpp.ESME_RINVBNDSTS) ||
      (this.unanswered >= 10 && smpp.ESME_RTHROTTLED) ||
      (this.behaviour === 'refusing' && smpp.ESME_RINVDSTADR) ||
      (this.behaviour === 'down' && smpp.ESME_RMSGQFUL) ||
      this.submitStatus ||
      faultIn(pdu);
    if (status) return session.send(pdu.response({ command_status: status }));

    const submit = Object.assign(pdu, { id: (this.nextId++).toString(16).toUpperCase() });
    this.submits.push(submit);
    this.mostUnanswered = Math.max(this.mostUnanswered, ++this.unanswered);
    if (this.behaviour === 'silent') return;
    const command_status = Number(await this.beforeAnswer(submit)) || 0;
    this.unanswered -= 1;
    session.send(pdu.response({ command_status, message_id: submit.id }));
  }
}
