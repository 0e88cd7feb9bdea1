import { sha256 } from '../../keyring';
import { ProviderError, type OutboundPart } from '../transport';
import { destinationOf, readOwnAddress } from './addresses';
import type { Bind } from './bind';
import { submitFault } from './faults';
import { STATUS, type PduFields } from './pdu';
import { normalId } from './receipts';
import type { SmppSettings } from './settings';
import { codingFor, encodeText } from './textCoding';
import { HAS_HEADER, partHeader } from './userData';

const ASK_FOR_RECEIPT = 1;

/** The reference comes from the message's id, so a part that is sent again still joins the others. */
function headerOf({ messageId, index, count }: OutboundPart): Buffer {
  const ref = parseInt(sha256(messageId).slice(0, 2), 16);
  return count > 1 ? partHeader({ ref, total: count, number: index + 1 }) : Buffer.alloc(0);
}

function toSubmitFields({ sender, defaultCoding }: SmppSettings, part: OutboundPart): PduFields {
  const from = readOwnAddress(sender);
  const to = destinationOf(part.to);
  if (!to) throw new ProviderError('permanent', 'This sender has no number, so it cannot be answered');
  const header = headerOf(part);
  const coding = codingFor(part.wholeText, defaultCoding);
  const { dataCoding, bytes } = encodeText(part.text, coding, defaultCoding, header.length);
  return {
    ...(from && { source_addr_ton: from.ton, source_addr_npi: from.npi, source_addr: from.text }),
    dest_addr_ton: to.ton,
    dest_addr_npi: to.npi,
    destination_addr: to.text,
    esm_class: header.length > 0 ? HAS_HEADER : 0,
    registered_delivery: ASK_FOR_RECEIPT,
    data_coding: dataCoding,
    short_message: Buffer.concat([header, bytes]),
  };
}

/** Sends one SMS, and returns the provider's id for it. */
export async function submit(
  bind: Bind,
  settings: SmppSettings,
  part: OutboundPart,
  signal: AbortSignal,
): Promise<string | null> {
  const fields = toSubmitFields(settings, part);
  const session = await bind.requireSession();
  if (signal.aborted) throw new ProviderError('temporary', 'The provider took too long to connect');

  const response = await session.request('submit_sm', fields, signal);
  if (response?.command === 'submit_sm_resp' && response.command_status === STATUS.ok)
    return normalId(response.message_id ?? '') || null;

  // An unanswered submit fills a place in the provider's window until the bind ends.
  if (!response || response.command_status === STATUS.notBound) void session.close();
  throw response?.command_status
    ? submitFault(response.command_status)
    : new ProviderError('unknown', 'The provider did not answer');
}
