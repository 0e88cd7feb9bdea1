import { readOneTimeLink, serverAddressField } from './serverAddress';

afterEach(() => Object.assign(globalThis, { __DEV__: true }));

test.each([
  ['crm.example.com', 'https://crm.example.com'],
  ['  CRM.Example.com/ ', 'https://crm.example.com'],
  ['ｃｒｍ．example．com', 'https://crm.example.com'],
  ['https://crm.example.com:443/app/inbox', 'https://crm.example.com'],
  ['\u200ecrm。example。com\u200b', 'https://crm.example.com'],
  ['उदाहरण.भारत', 'https://उदाहरण.भारत'],
  ['crm.example.com:8443', 'https://crm.example.com:8443'],
])('%j means %s', (typed, origin) => {
  expect(serverAddressField.parse(typed)).toBe(origin);
});

test.each(['', 'ana@example.com', 'my server', 'ftp://example.com', 'example.com:99999'])('%j is refused', (typed) => {
  expect(serverAddressField.safeParse(typed).error?.issues[0]?.message).toBe(
    'Enter an address such as crm.example.com',
  );
});

test('only a development build takes http://', () => {
  expect(serverAddressField.parse('http://localhost:3000')).toBe('http://localhost:3000');
  Object.assign(globalThis, { __DEV__: false });
  expect(serverAddressField.safeParse('http://localhost:3000').error?.issues[0]?.message).toMatch(/https:\/\//);
});

test('a pasted invite leads to its own screen, with the case of its code kept', () => {
  expect(readOneTimeLink(' https://CRM.example.com/app/invite?code=aB-c_1 ')).toEqual({
    screen: 'Invite',
    params: { code: 'aB-c_1', server: 'https://crm.example.com' },
  });
  expect(readOneTimeLink('crm.example.com')).toBeUndefined();
});
