import { endpoints } from '@live-chat-crm/contract';
import { RequestError, type Call } from '../api';
import type { OutboxEntry } from './outboxEntry';

const OUT_OF_SIGHT = 'This conversation is now assigned to a teammate';
const IMAGE_LOST = 'The image is no longer on this device';
/** A request that breaks the server this many times running must not hold up the ones behind it for ever. */
const SERVER_FAULT_TRIES = 5;
/** Statuses that say nothing about the message: it is sent again, as it is after no answer. */
const PASSING_STATUSES = [0, 401, 408, 425, 429];

export async function post(call: Call, { id, conversationId, kind, text, attachmentId }: OutboxEntry): Promise<void> {
  const params = { id: conversationId };
  await (kind === 'note'
    ? call(endpoints.addNote, { params, body: { id, text } })
    : call(endpoints.sendMessage, { params, body: { id, text, attachmentId } }));
}

/** Why a message cannot be sent as things stand, or null if it is worth another try. */
export function refusalIn(error: unknown, serverFaults: number): string | null {
  if (!(error instanceof RequestError)) return IMAGE_LOST;
  if (PASSING_STATUSES.includes(error.status) || error.status > 500) return null;
  if (error.status === 500 && serverFaults < SERVER_FAULT_TRIES) return null;
  return error.code === 'not_found' ? OUT_OF_SIGHT : (Object.values(error.fields)[0] ?? error.message);
}
