import type { Tx } from '../../db/tx';
import { findByIds } from '../../inbox/identities';
import type { Services } from '../../services';
import { applyUpdate } from '../inbound/ingest';
import type { Link } from '../transport';
import { customerAt, type SmppAddress } from './addresses';

/** SMPP gives a text no id, so none is ever taken for a repeat. */
export async function storeText(
  services: Services,
  tx: Tx,
  link: Link,
  from: SmppAddress,
  text: string,
): Promise<void> {
  const customer = customerAt(from);
  // A new contact with no phone number is named after its address. A known one keeps its name.
  const needsName = !customer.phone && !(await findByIds(tx, link.id, customer.ids)).conversation;
  const name = needsName ? from.text || 'Hidden number' : undefined;
  await applyUpdate(services, tx, link, { type: 'message', providerId: null, customer: { ...customer, name }, text });
}
