import { storableText } from '@live-chat-crm/contract';
import { z } from 'zod';
import { sha256 } from '../keyring';

// Providers add and drop fields without notice, so these readers lose a bad value, never the item around it.

/** Longer than any provider's id, and short enough for an index. */
const ID_CHARACTERS = 512;
const LATEST_TIME = Date.UTC(9999, 0);

const anyId = z.union([z.string(), z.int().transform(String)], 'The id is required').refine(Boolean, 'The id is empty');
const isStorable = (id: string): boolean => id.length <= ID_CHARACTERS && storableText(id) === id;

/** An id that we must hand back. It is never tidied, since that could turn it into someone else's. */
export const addressField = anyId.refine(
  isStorable,
  `The id must be plain text of at most ${ID_CHARACTERS} characters`,
);

/** An id that is only ever compared, so its hash stands in where it cannot be stored. */
export const messageIdField = anyId.transform((id) => (isStorable(id) ? id : sha256(JSON.stringify(id))));

export function maybe<Value>(schema: z.ZodType<Value>): z.ZodOptional<z.ZodType<Value | undefined>> {
  return schema.optional().catch(undefined).optional();
}

/** The items that fit. */
export function listOf<Item>(item: z.ZodType<Item>): z.ZodType<Item[]> {
  return z
    .array(maybe(item))
    .catch([])
    .transform((items) => items.filter((found) => found !== undefined))
    .default([]);
}

export const maybeText = maybe(z.string().min(1));
export const maybeNumber = maybe(z.union([z.number(), z.string().min(1).transform(Number)]).pipe(z.number()));

/** A count of `unitMs` since 1970, read as milliseconds. */
export function maybeTime(unitMs: number): z.ZodOptional<z.ZodType<number | undefined>> {
  return maybe(maybeNumber.transform((count = 0) => count * unitMs).pipe(z.number().positive().max(LATEST_TIME)));
}

export function parseJson(json: Buffer | string): unknown {
  try {
    return JSON.parse(json.toString());
  } catch {
    return undefined;
  }
}
