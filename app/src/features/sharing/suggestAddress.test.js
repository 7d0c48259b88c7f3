import fc from 'fast-check';
import { suggestAddress } from './suggestAddress';

test.each([
  ['gmial.com', 'gmail.com'],
  ['gmai.com', 'gmail.com'],
  ['gmail.co', 'gmail.com'],
  ['gmail.con', 'gmail.com'],
  ['gmial.con', 'gmail.com'],
  ['gnail.com', 'gmail.com'],
  ['yaho.com', 'yahoo.com'],
  ['hotmial.com', 'hotmail.com'],
  ['outlok.com', 'outlook.com'],
  ['iclod.com', 'icloud.com'],
  ['example.cmo', 'example.com'],
])('%s is probably %s', (typed, meant) => {
  expect(suggestAddress(` Pat@${typed} `, [])).toBe(`pat@${meant}`);
});

test.each([
  'gmail.com',
  'ymail.com',
  'mail.com',
  'email.com',
  'aa.com',
  'up.com',
  'ups.com',
  'csx.com',
  'prime.inc',
  'knight.co',
  'dot.gov',
  'uscg.mil',
  'yahoo.ca',
  'hr.example.com',
])('%s is left alone', domain => {
  expect(suggestAddress(`pat@${domain}`, ['a@ups.com'])).toBeUndefined();
});

test('a slip from a domain that was shared with before is caught', () => {
  const known = ['der@fleet.example.com'];
  expect(suggestAddress('hr@felet.example.com', known)).toBe(
    'hr@fleet.example.com',
  );
  expect(suggestAddress('hr@fleet.example.com', known)).toBeUndefined();
});

test('an earlier typo neither excuses itself nor accuses the right domain', () => {
  const known = ['pat@gmial.com'];
  expect(suggestAddress('pat@gmial.com', known)).toBe('pat@gmail.com');
  expect(suggestAddress('pat@gmail.com', known)).toBeUndefined();
});

test('text that is not one address gets no suggestion', () => {
  for (const text of [undefined, '', 'gmial.com', 'a@gmial.com, b@gmial.com']) {
    expect(suggestAddress(text, [])).toBeUndefined();
  }
});

test('one wrong letter is repaired, and the repair is not questioned again', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('yahoo.com', 'hotmail.com', 'outlook.com', 'icloud.com'),
      fc.nat(4),
      fc.constantFrom(...'bfjqxz'),
      (domain, at, letter) => {
        const typed = domain.slice(0, at) + letter + domain.slice(at + 1);
        const suggestion = suggestAddress(`pat@${typed}`, []);
        expect(suggestion).toBe(`pat@${domain}`);
        expect(suggestAddress(suggestion, [])).toBeUndefined();
      },
    ),
    { seed: 1 },
  );
});
