import { buildCodeLink, normalizeShortCode, parseCodeLink } from '../../src/utils/shortCodes';

it.each([
  ['join', 'https://api.example.com/q/ABCD2345'],
  ['member', 'plait://member/ABCD2345'],
  ['topup', 'plait://topup/ABCD2345'],
])('builds the %s link as %s', (kind, expectedLink) => {
  expect(buildCodeLink(kind, 'ABCD2345', 'https://api.example.com')).toBe(expectedLink);
});

it.each([
  ['join', 'https://api.example.com/q/ABCD2345', 'ABCD2345'],
  ['join', 'plait://join/ABCD2345', 'ABCD2345'],
  ['join', 'https://api.example.com/menu/ABCD2345', null],
  ['join', 'https://api.example.com/q/XABCD2345', null],
  ['join', 'plait://member/ABCD2345', null],
  ['member', 'https://api.example.com/q/ABCD2345', null],
])('parses a %s code from %s as %s', (kind, link, expectedCode) => {
  expect(parseCodeLink(kind, link)).toBe(expectedCode);
});

it('converts Arabic-Indic digits in a short code', () => {
  expect(normalizeShortCode('abcd ٢٣٤٥')).toBe('ABCD2345');
});
