import { randomUUID } from 'node:crypto';
import { ACCOUNT_IDS } from './graphStandIn';

export const NUMBER = '12025550111';
export const SCOPED_ID = '26000000000000001';

export function whatsappBody(value: object, accountId = ACCOUNT_IDS.whatsapp) {
  const change = { field: 'messages', value: { metadata: { phone_number_id: accountId }, ...value } };
  return { object: 'whatsapp_business_account', entry: [{ id: '900000000000009', changes: [change] }] };
}

/** A string is a text message. */
export function whatsappMessage(content: string | object, extra: object = {}) {
  return {
    id: `wamid.${randomUUID()}`,
    from: NUMBER,
    timestamp: String(Math.floor(Date.now() / 1000)),
    ...(typeof content === 'string' ? { type: 'text', text: { body: content } } : content),
    ...extra,
  };
}

export function messagingBody(type: 'messenger' | 'instagram', events: object[], list = 'messaging') {
  const id = ACCOUNT_IDS[type];
  const usual = { sender: { id: SCOPED_ID }, recipient: { id }, timestamp: Date.now() };
  return {
    object: type === 'messenger' ? 'page' : 'instagram',
    entry: [{ id, time: Date.now(), [list]: events.map((event) => ({ ...usual, ...event })) }],
  };
}
