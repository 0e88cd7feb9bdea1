import { contactFieldsSchema, type ContactFields } from '@live-chat-crm/contract';
import { differingKeys } from '../../../lib/changes';
import { customRow, DETAIL_LABELS, DETAILS, isBlank, type ContactValues, type Detail } from './contactForm';

// Two versions of a contact are compared one field at a time, and each custom field counts as one.

export type FieldKey = Detail | `custom:${string}`;

/** A custom field that a contact lacks has no entry. */
type FieldMap = Map<FieldKey, string>;

const CUSTOM = 'custom:';
const customKey = (name: string): FieldKey => `${CUSTOM}${name.trim()}`;
const isDetail = (key: FieldKey): key is Detail => !key.startsWith(CUSTOM);

export function fieldLabel(key: FieldKey): string {
  return isDetail(key) ? DETAIL_LABELS[key] : key.slice(CUSTOM.length);
}

export function storedFields(contact: ContactFields): FieldMap {
  return new Map([
    ...DETAILS.map((key) => [key, contact[key] ?? ''] as const),
    ...Object.entries(contact.customFields).map(([name, value]) => [customKey(name), value] as const),
  ]);
}

/** The form as the server would store it, so that another spelling of the same number is no change. */
export function typedFields(values: ContactValues): FieldMap {
  const tidied = (key: Detail): string => {
    const { success, data } = contactFieldsSchema.shape[key].safeParse(values[key]);
    return (success ? data : values[key]) ?? '';
  };
  const rows = values.customFields.filter((row) => !isBlank(row));
  return new Map([
    ...DETAILS.map((key) => [key, tidied(key)] as const),
    ...rows.map(({ name, value }) => [customKey(name), value.trim()] as const),
  ]);
}

export function hasEdits(values: ContactValues, base: ContactFields): boolean {
  const stored = storedFields(base);
  const filledRows = values.customFields.filter((row) => !isBlank(row)).length;
  return filledRows + DETAILS.length !== stored.size || differingKeys(typedFields(values), stored).length > 0;
}

/** What a save sends. The custom fields travel as one, and only if one of them changed. */
export function changesToSend(edited: ContactFields, base: ContactFields): Partial<ContactFields> {
  const keys = differingKeys(storedFields(edited), storedFields(base));
  const names = keys.map((key) => (isDetail(key) ? key : 'customFields'));
  return Object.fromEntries(names.map((name) => [name, edited[name]]));
}

/** Sets one field, or with undefined removes a custom one. */
export function withField(values: ContactValues, key: FieldKey, value: string | undefined): ContactValues {
  if (isDetail(key)) return { ...values, [key]: value ?? '' };
  const rows = values.customFields;
  const row = rows.find(({ name }) => customKey(name) === key);
  if (value === undefined) return { ...values, customFields: rows.filter((one) => one !== row) };
  if (!row) return { ...values, customFields: [...rows, customRow(fieldLabel(key), value)] };
  return { ...values, customFields: rows.map((one) => (one === row ? { ...one, value } : one)) };
}

interface CatchUp {
  values: ContactValues;
  /** What changed, but for the fields that already read the same in the form. */
  news: { key: FieldKey; contested: boolean }[];
}

/** Carries a form from one version to the next. A field that both sides changed is contested, and stays as typed. */
export function catchUp(values: ContactValues, from: FieldMap, to: FieldMap): CatchUp {
  const typed = typedFields(values);
  const news = differingKeys(from, to)
    .filter((key) => typed.get(key) !== to.get(key))
    .map((key) => ({ key, contested: typed.get(key) !== from.get(key) }));
  const taken = news.filter(({ contested }) => !contested);
  return { news, values: taken.reduce((next, { key }) => withField(next, key, to.get(key)), values) };
}
