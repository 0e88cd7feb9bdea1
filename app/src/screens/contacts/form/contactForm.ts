import {
  CONTACT_LIMITS,
  contactFieldsSchema,
  customFieldName,
  customFieldValue,
  tagKey,
  type ContactFields,
} from '@live-chat-crm/contract';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

export const DETAIL_LABELS = {
  name: 'Name',
  email: 'Email',
  phone: 'Phone',
  company: 'Company',
  notes: 'Notes',
} as const;
export type Detail = keyof typeof DETAIL_LABELS;
export const DETAILS = Object.keys(DETAIL_LABELS) as Detail[];

interface CustomRow {
  /** Stays through renames and live updates, so that the row's input keeps its focus. */
  rowId: number;
  name: string;
  value: string;
}

export type ContactValues = Record<Detail, string | null> & { name: string; customFields: CustomRow[] };
export type ContactForm = UseFormReturn<ContactValues, unknown, ContactFields>;

let lastRowId = 0;

export function customRow(name: string, value: string): CustomRow {
  return { rowId: ++lastRowId, name, value };
}

export function isBlank({ name, value }: CustomRow): boolean {
  return name.trim() === '' && value.trim() === '';
}

export function valuesOf(contact?: ContactFields): ContactValues {
  return {
    name: contact?.name ?? '',
    email: contact?.email ?? '',
    phone: contact?.phone ?? '',
    company: contact?.company ?? '',
    notes: contact?.notes ?? '',
    customFields: Object.entries(contact?.customFields ?? {}).map(([name, value]) => customRow(name, value)),
  };
}

/** Names that differ only in case are one name, unless the contact already has both. */
function repeatsEarlier(rows: CustomRow[], index: number, stored: string[]): boolean {
  const name = rows[index]?.name.trim() ?? '';
  return rows.slice(0, index).some((row) => {
    const earlier = row.name.trim();
    const bothStored = earlier !== name && stored.includes(earlier) && stored.includes(name);
    return tagKey(earlier) === tagKey(name) && !bothStored;
  });
}

/** The contract's rules, with custom fields as rows. A row left blank is dropped. */
export function contactFormSchema(stored?: ContactFields): z.ZodType<ContactFields, ContactValues> {
  const storedNames = Object.keys(stored?.customFields ?? {});
  const customFields = z
    .array(z.custom<CustomRow>())
    .superRefine((rows, context) => {
      for (const [index, row] of rows.entries()) {
        if (isBlank(row)) continue;
        const faults = {
          name:
            customFieldName.safeParse(row.name).error?.issues[0]?.message ??
            (repeatsEarlier(rows, index, storedNames) && 'Another field has this name'),
          value: customFieldValue.safeParse(row.value).error?.issues[0]?.message,
        };
        if (index >= CONTACT_LIMITS.customFields) faults.name = `At most ${CONTACT_LIMITS.customFields} fields fit`;
        for (const [part, message] of Object.entries(faults)) {
          if (message) context.addIssue({ code: 'custom', path: [index, part], message });
        }
      }
    })
    .transform((rows) =>
      Object.fromEntries(rows.flatMap((row) => (isBlank(row) ? [] : [[row.name.trim(), row.value.trim()]]))),
    );
  return contactFieldsSchema.extend({ customFields });
}
