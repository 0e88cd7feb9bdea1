import type { Tx } from '../../db/tx';
import type { Services } from '../../services';
import { applyUpdate } from '../inbound/ingest';
import { findOwnPart } from '../inbound/receipts';
import type { Link } from '../transport';
import type { LongTexts } from './longTexts';
import { STATUS, type Pdu } from './pdu';
import { readReceipt } from './receipts';
import type { Receiver } from './session';
import type { SmppSettings } from './settings';
import { storeText } from './storeText';
import { decodeText } from './textCoding';
import { readUserData } from './userData';

/** The bits of `esm_class` that mark a receipt or a notice. A customer's text has none of them. */
const MESSAGE_TYPE = 0x3c;
const LONGEST_ADDRESS = 65;

function isWhole({ isMalformed, command, short_message, data_coding }: Pdu): boolean {
  return !isMalformed && (command === 'data_sm' ? data_coding : short_message) !== undefined;
}

/** Answers a delivery only once it is on disk. */
export function createReceiver(services: Services, link: Link<SmppSettings>, longTexts: LongTexts): Receiver {
  const { database, log } = services;

  async function storeReceipt(tx: Tx, pdu: Pdu): Promise<void> {
    const receipt = readReceipt(pdu, link.settings.receiptIds);
    if (!receipt) return;
    const { ids, ...outcome } = receipt;
    const apply = (providerId: string): Promise<void> =>
      applyUpdate(services, tx, link, { type: 'receipt', providerId, ...outcome });
    for (const providerId of ids) if (await findOwnPart(tx, link.id, { providerId })) return apply(providerId);
    // It came before its submit's response, and is held under each id that the response may give.
    for (const providerId of ids) await apply(providerId);
  }

  function storeMessage(tx: Tx, pdu: Pdu): Promise<void> {
    const { source_addr_ton: ton = 0, source_addr_npi: npi = 0, source_addr = '', destination_addr = '' } = pdu;
    const from = { ton, npi, text: source_addr.replaceAll('\0', '').trim().slice(0, LONGEST_ADDRESS) };
    const { text, place } = readUserData(pdu, link.settings.defaultCoding);
    return place
      ? longTexts.addPart(tx, from, destination_addr.slice(0, LONGEST_ADDRESS), place, text)
      : storeText(services, tx, link, from, decodeText(text));
  }

  return async (pdu) => {
    if (!isWhole(pdu)) {
      log.warn({ channelId: link.id }, 'An SMPP provider sent a message that cannot be read');
      return STATUS.rejected;
    }
    const store = (pdu.esm_class ?? 0) & MESSAGE_TYPE ? storeReceipt : storeMessage;
    try {
      await database.write(link.workspaceId, (tx) => store(tx, pdu));
      return STATUS.ok;
    } catch (err) {
      log.error({ err, channelId: link.id }, 'An SMS could not be stored, and the provider is asked to repeat it');
      return STATUS.tryLater;
    }
  };
}
