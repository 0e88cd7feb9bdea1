import { createRequire } from 'node:module';

export const HEADER_BYTES = 16;
/** Room for the largest `message_payload`. */
export const MAX_PDU_BYTES = 70_000;

export const STATUS = {
  ok: 0x00,
  badLength: 0x02,
  unknownCommand: 0x03,
  notBound: 0x04,
  tryLater: 0x64,
  rejected: 0x65,
} as const;

/** The fields that this transport reads or writes, under their names in the specification. */
export interface PduFields {
  command_status?: number;
  sequence_number?: number;
  system_id?: string;
  password?: string;
  system_type?: string;
  interface_version?: number;
  source_addr_ton?: number;
  source_addr_npi?: number;
  source_addr?: string;
  dest_addr_ton?: number;
  dest_addr_npi?: number;
  destination_addr?: string;
  esm_class?: number;
  registered_delivery?: number;
  data_coding?: number;
  short_message?: Buffer;
  message_payload?: Buffer;
  message_id?: string;
  receipted_message_id?: string;
  message_state?: number;
  sar_msg_ref_num?: number;
  sar_total_segments?: number;
  sar_segment_seqnum?: number;
}

export interface Pdu extends PduFields {
  command: string;
  command_status: number;
  sequence_number: number;
  isResponse(): boolean;
  /** Its header could be read, but not its body. */
  isMalformed?: boolean;
}

/** The part of the `smpp` package, which has no types, that is used: its codec. */
interface Codec {
  PDU: {
    new (bytes: Buffer): Pdu;
    new (command: string, fields: PduFields): { toBuffer(): Buffer };
    maxLength: number;
  };
  filters: Record<string, { decode(value: unknown): unknown }>;
}

let loaded: Codec | undefined;

/** Loaded on first use, so that a server with no SMPP channel starts without it. */
function codec(): Codec {
  if (loaded) return loaded;
  loaded = createRequire(import.meta.url)('smpp') as Codec;
  loaded.PDU.maxLength = MAX_PDU_BYTES;
  // Its decoders garble several codings, and throw on an odd time. Every field is wanted as it came.
  for (const filter of Object.values(loaded.filters)) filter.decode = (value) => value;
  return loaded;
}

export function encodePdu(command: string, fields: PduFields): Buffer {
  return new (codec().PDU)(command, fields).toBuffer();
}

/** Takes one whole PDU, and never throws. */
export function decodePdu(bytes: Buffer): Pdu {
  const { PDU } = codec();
  try {
    return new PDU(bytes);
  } catch {
    const header = Buffer.from(bytes.subarray(0, HEADER_BYTES));
    header.writeUInt32BE(HEADER_BYTES);
    return Object.assign(new PDU(header), { isMalformed: true });
  }
}
