import { CONTACT_LIMITS, foldForSearch, phoneSpellings } from '@live-chat-crm/contract';
import { flag, type ContactRow } from '../db/tables';
import { ApiError } from '../http/apiError';
import { customFieldsOf } from './contacts';

/** Adds a value under its name or, where that holds another, under "Name (2)" and so on. */
function keepValue(fields: Map<string, string>, name: string, value: string): void {
  for (let copy = 1; ; copy += 1) {
    const suffix = copy === 1 ? '' : ` (${copy})`;
    const candidate = name.slice(0, CONTACT_LIMITS.fieldName - suffix.length).toWellFormed() + suffix;
    const takenBy = [...fields.keys()].find((other) => other.toLowerCase() === candidate.toLowerCase());
    const held = takenBy === undefined ? '' : fields.get(takenBy);
    if (held === '') fields.set(takenBy ?? candidate, value);
    if (held === '' || held === value || value === '') return;
  }
}

export function isSamePhone(first: string | null, second: string | null): boolean {
  return first !== null && second !== null && phoneSpellings(first).includes(second);
}

function joinNotes({ notes: first }: ContactRow, { notes: second }: ContactRow): string | null {
  return first && second && first !== second ? `${first}\n\n${second}` : (first ?? second);
}

function tooFull(what: string): ApiError {
  return new ApiError('conflict', `Together these contacts have more than ${what}. Remove some, then merge them`);
}

/** The target's values stand, the source's fill its gaps, and those that differ become custom fields. */
export function mergedFields(target: ContactRow, source: ContactRow): Partial<ContactRow> {
  const { name, nameSource } =
    target.nameSource === 'placeholder' && source.nameSource !== 'placeholder' ? source : target;
  const email = target.email ?? source.email;
  const phone = target.phone ?? source.phone;
  const company = target.company ?? source.company;
  const notes = joinNotes(target, source);

  const fields = new Map(Object.entries(customFieldsOf(target)));
  for (const [fieldName, value] of Object.entries(customFieldsOf(source))) keepValue(fields, fieldName, value);
  if (source.nameSource !== 'placeholder' && foldForSearch(source.name) !== foldForSearch(name))
    keepValue(fields, 'Other name', source.name);
  if (source.email && source.email !== email) keepValue(fields, 'Other email', source.email);
  if (source.phone && !isSamePhone(source.phone, phone)) keepValue(fields, 'Other phone', source.phone);
  if (source.company && source.company !== company) keepValue(fields, 'Other company', source.company);

  if (fields.size > CONTACT_LIMITS.customFields) throw tooFull(`${CONTACT_LIMITS.customFields} custom fields`);
  if (notes && notes.length > CONTACT_LIMITS.notes) throw tooFull(`${CONTACT_LIMITS.notes} characters of notes`);
  const both = [target, source];
  return {
    name,
    nameSource,
    email,
    phone,
    company,
    notes,
    phoneTrusted: flag(both.some((contact) => contact.phoneTrusted && isSamePhone(contact.phone, phone))),
    phoneCleared: flag(phone === null && both.some((contact) => contact.phoneCleared)),
    emailCleared: flag(email === null && both.some((contact) => contact.emailCleared)),
    customFields: JSON.stringify(Object.fromEntries(fields)),
  };
}
