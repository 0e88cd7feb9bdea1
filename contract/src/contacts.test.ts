import { describe, expect, test } from 'vitest';
import { contactFieldsSchema, newContactBody } from './contacts';
import { internationalPhone, phoneSpellings } from './phone';
import { matchesSearch } from './search';
import { tagKey } from './tags';

const { name, email, phone, customFields } = contactFieldsSchema.shape;

describe('a phone number', () => {
  test.each([
    '+442079460958',
    '+44 (0)20 7946-0958',
    '0044 20 7946 0958',
    '+0044 20 7946 0958',
    '(+44) 20 7946 0958',
    '(0044) 020 7946 0958',
    '+44.20.7946.0958',
    '+44\u00a020\u202f7946\t0958',
    '+44 20\u20117946\u20130958',
    '\u202a+44 20 7946 0958\u202c',
    ' tel:+44-20-7946-0958\n',
    '＋４４ ２０ ７９４６ ０９５８',
    '٠٠٤٤ ٢٠ ٧٩٤٦ ٠٩٥٨',
    '+४४ २० ७९४६ ०९५८',
  ])('typed as %j is stored as E.164', (typed) => {
    expect(phone.parse(typed)).toBe('+442079460958');
  });

  test.each(['020 7946 0958', '(415) 555-2671', '442079460958'])('typed as %j needs its country code', (typed) => {
    expect(phone.safeParse(typed).error?.issues[0]?.message).toBe('Add the country code, such as +1 or +44');
  });

  test.each(['+', '+44', '+999 123 456 789', '+44 20 7946 0958 1234 5678', '+44 20 7946 0958 ext. 5', 'call me', '--'])(
    'typed as %j is refused',
    (typed) => {
      expect(phone.safeParse(typed).error?.issues[0]?.message).toBe('Enter a valid phone number');
    },
  );

  test('from a provider needs no plus', () => {
    expect(['34600111222', '+34600111222', 'ACME'].map(internationalPhone)).toEqual([
      '+34600111222',
      '+34600111222',
      null,
    ]);
  });

  test.each([
    ['+5511987654321', '+551187654321'],
    ['+5215512345678', '+525512345678'],
    ['+5491123456789', '+541123456789'],
  ])('%s is also spelt %s', (long, short) => {
    expect(phoneSpellings(long)).toEqual([long, short]);
    expect(phoneSpellings(short)).toEqual([short, long]);
  });
});

describe('an email address', () => {
  test.each([
    [' Maria@Example.COM\u00a0', 'maria@example.com'],
    ["o'neil+shop@mail.example.co.uk", "o'neil+shop@mail.example.co.uk"],
    ['ｍａｒｉａ＠example。com', 'maria@example.com'],
    ['\u202amaria@example.com\u202c\u200b', 'maria@example.com'],
    ['İnfo@example.com', 'info@example.com'],
    ['jose\u0301@example.com', 'josé@example.com'],
    ['mailto:maria@example.com', 'maria@example.com'],
    ['María Ruiz <Maria@example.com>', 'maria@example.com'],
    ['иван@пример.рф', 'иван@пример.рф'],
  ])('typed as %j is stored as %j', (typed, stored) => {
    expect(email.parse(typed)).toBe(stored);
  });

  test.each(['abc@', '@example.com', 'abc@example', 'a b@example.com', 'a@example..com', 'a@b.com, c@d.com'])(
    'typed as %j is refused',
    (typed) => {
      expect(email.safeParse(typed).error?.issues[0]?.message).toBe('Enter a valid email address');
    },
  );
});

test('a blank input clears its field', () => {
  const blanks = { email: ' ', phone: '\u00a0', company: '', notes: '\n' };
  expect(newContactBody.parse({ name: '李', ...blanks })).toEqual({
    name: '李',
    email: null,
    phone: null,
    company: null,
    notes: null,
  });
});

test('a name has 1 to 100 characters, outer spaces aside', () => {
  const fits = (typed: string) => name.safeParse(typed).success;
  expect([' \u200b ', 'م', ` ${'a'.repeat(100)} `, 'a'.repeat(101)].map(fits)).toEqual([false, true, true, false]);
});

test('a missing name is asked for', () => {
  expect(newContactBody.safeParse({}).error?.issues[0]?.message).toBe('Name is required');
});

test('custom fields are trimmed, and need a name', () => {
  expect(customFields.parse({ ' Plan ': ' Pro ' })).toEqual({ Plan: 'Pro' });
  expect(customFields.safeParse({ ' ': 'Pro' }).success).toBe(false);
});

test('tag names that differ only in case, width or spaces are one tag', () => {
  expect(new Set(['Hot lead', ' HOT  LEAD ', '\u200ehot lead\u200b', 'ｈｏｔ\u00a0lead'].map(tagKey)).size).toBe(1);
  expect(tagKey('hot-lead')).not.toBe(tagKey('hot lead'));
});

test.each([
  '020 7946 0958',
  '020/7946-0958',
  '\u2066+44 20 7946\u2069',
  '٧٩٤٦ ٠٩٥٨',
  '७९४६',
  'JOSE  ruiz',
  '\u2068José\u2069',
])('a search for %j finds José Ruiz on +442079460958', (typed) => {
  expect(matchesSearch(typed, ['José Ruiz', '+442079460958'])).toBe(true);
});
