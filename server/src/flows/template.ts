import { foldForSearch } from '@live-chat-crm/contract';
import { customFieldsOf } from '../contacts/contacts';
import type { ContactRow } from '../db/tables';

/** `{{field}}` or `{{field|fallback}}`, with the space before it. */
const PLACEHOLDER = /( ?)\{\{([^{}|]+)(?:\|([^{}]*))?\}\}/g;
const STARTS_WITH_BREAK = /^[\s,.!?;:]?$/;

type Addressee = Pick<ContactRow, 'name' | 'nameSource' | 'company' | 'email' | 'phone' | 'customFields'>;

/** "Visitor 4f2a" is our label for a customer, not their name. */
function valuesOf(contact: Addressee): Map<string, string> {
  const { company, email, phone } = contact;
  const name = contact.nameSource === 'placeholder' ? null : contact.name;
  const fields = [...Object.entries(customFieldsOf(contact)), ...Object.entries({ name, company, email, phone })];
  return new Map(fields.flatMap(([field, value]) => (value ? [[foldForSearch(field), value]] : [])));
}

/** Fills in a step's text in one pass, so braces in a value stay text. So does whatever is not a placeholder. */
export function renderTemplate(template: string, contact: Addressee): string {
  const values = valuesOf(contact);
  return template
    .replace(PLACEHOLDER, (whole, space: string, field: string, fallback: string | undefined, offset: number) => {
      const value = values.get(foldForSearch(field)) ?? fallback?.trim();
      if (value) return space + value;
      // "Hi {{name}}, welcome" becomes "Hi, welcome".
      return STARTS_WITH_BREAK.test(template.charAt(offset + whole.length)) ? '' : space;
    })
    .trim();
}
