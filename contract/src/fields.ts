import { z } from 'zod';
import { LIMITS } from './limits';

/** PostgreSQL refuses NUL and half a surrogate pair, so neither database ever sees them. */
export function storableText(text: string): string {
  return text
    .replaceAll('\0', '')
    .replace(/[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g, (found) => (found.length === 2 ? found : '\ufffd'));
}

/** Drops the direction marks and zero-width spaces that come along when text is copied from a chat or a page. */
export function withoutInvisibles(text: string): string {
  return text.replace(/[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g, '');
}

export const textField = z.string().overwrite(storableText);

const tooLong = (label: string, max: number): string => `${label} can have at most ${max} characters`;

export function boundedText(label: string, max: number): z.ZodString {
  return textField.trim().max(max, tooLong(label, max));
}

export function requiredText(label: string, max: number): z.ZodString {
  return z
    .string(`${label} is required`)
    .overwrite(storableText)
    .overwrite((text) => (withoutInvisibles(text).trim() === '' ? '' : text.trim()))
    .min(1, `${label} is required`)
    .max(max, tooLong(label, max));
}

export const idField = textField.min(1, 'An id is required').max(LIMITS.id, tooLong('An id', LIMITS.id));
export const newRecordId = z
  .uuid('Use a UUID')
  .toLowerCase()
  .optional()
  .describe("The client's own id: a repeat returns the record that the first request created");
export const timeField = z.iso.datetime();

/** An address as it is stored, from one typed on any keyboard or copied as a link or as `Name <address>`. */
export function tidyEmail(typed: string): string {
  return (
    withoutInvisibles(typed.normalize('NFKC'))
      .trim()
      .toLowerCase()
      // A Turkish keyboard's capital İ leaves its dot behind.
      .replaceAll('i\u0307', 'i')
      .replaceAll('。', '.')
      .replace(/^[^<>@]*<([^<>]*)>$/, '$1')
      .replace(/^mailto:/, '')
  );
}

export const emailField = z
  .string('Email is required')
  .overwrite(tidyEmail)
  .max(LIMITS.email, tooLong('Email', LIMITS.email))
  .regex(/^[^\s@,;<>\p{C}]+@(?:[\p{L}\p{M}\p{N}-]+\.)+[\p{L}\p{M}\p{N}-]{2,}$/u, 'Enter a valid email address');

/** The primary subtag: `en-US` and `en-GB` are one language. */
export function baseLanguage(tag: string): string {
  return tag.toLowerCase().split('-')[0] ?? tag;
}

export const languageField = z
  .string()
  .trim()
  .max(35, tooLong('A language tag', 35))
  .overwrite((tag) => tag.replaceAll('_', '-').replace(/^[^-]+/, (primary) => primary.toLowerCase()))
  .regex(/^[a-z]{2,3}(-[A-Za-z0-9]{1,8})*$/, 'Use a language tag such as "en" or "pt-BR"');

export const searchField = textField
  .trim()
  .max(LIMITS.searchText, `Search for at most ${LIMITS.searchText} characters`);

const PAGE_RULE = `Ask for 1 to ${LIMITS.pageMax} items a page`;

export const pageQuery = z.object({
  cursor: textField.max(1000, 'Use the nextCursor of the page before').optional(),
  limit: z.coerce.number<number>(PAGE_RULE).int().min(1).max(LIMITS.pageMax).default(LIMITS.pageDefault),
});
export type PageQuery = z.output<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** A page that is current to event `seq`. */
export interface SyncedPage<Item> extends Page<Item> {
  seq: number;
}

export function pageOf<Item>(item: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export function syncedPageOf<Item>(item: z.ZodType<Item>): z.ZodType<SyncedPage<Item>> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable(), seq: z.number() });
}
