import { aContact } from '../../../testing/records';
import { catchUp, hasEdits, storedFields, withField } from './contactEdits';
import { contactFormSchema, customRow, valuesOf, type ContactValues } from './contactForm';

const base = aContact({ phone: '+442079460958', customFields: { Plan: 'Free', Seats: '2' } });

function afterTeammate(typed: ContactValues, customFields: Record<string, string>) {
  const { values, news } = catchUp(typed, storedFields(base), storedFields({ ...base, customFields }));
  return { fields: contactFormSchema(base).parse(values).customFields, news };
}

test('another spelling of a stored value, or a blank row, is no edit; a repeated row is', () => {
  const values = { ...valuesOf(base), phone: '0044 (0)20 7946\u00a00958', company: ' ' };
  expect(hasEdits({ ...values, customFields: [...values.customFields, customRow('', '')] }, base)).toBe(false);
  expect(hasEdits({ ...values, customFields: [...values.customFields, customRow('Plan', 'Free')] }, base)).toBe(true);
});

test('a field that one side removed and the other changed is contested', () => {
  const contested = [{ key: 'custom:Plan', contested: true }];
  const removed = withField(valuesOf(base), 'custom:Plan', undefined);
  expect(afterTeammate(removed, { Plan: 'Pro', Seats: '2' })).toEqual({ fields: { Seats: '2' }, news: contested });
  const changed = withField(valuesOf(base), 'custom:Plan', 'Pro');
  expect(afterTeammate(changed, { Seats: '2' })).toEqual({ fields: { Plan: 'Pro', Seats: '2' }, news: contested });
});

test('the same change on both sides is no news', () => {
  const typed = withField(valuesOf(base), 'custom:Plan', 'Pro ');
  expect(afterTeammate(typed, { Plan: 'Pro', Seats: '2' }).news).toEqual([]);
});

test('a custom field may be named like a detail', () => {
  const typed = withField(valuesOf(base), 'custom:name', 'Pepe');
  expect(contactFormSchema(base).parse(typed)).toMatchObject({ name: base.name, customFields: { name: 'Pepe' } });
});

test('stored names that differ only in case do not block a save', () => {
  const twins = aContact({ customFields: { Plan: 'a', plan: 'b' } });
  expect(contactFormSchema(twins).safeParse(valuesOf(twins)).success).toBe(true);
  expect(contactFormSchema(base).safeParse(valuesOf(twins)).success).toBe(false);
});
