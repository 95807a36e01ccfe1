import { formatSignedMoney, parseAmount, setCurrencyCode } from '../../src/utils/currency';

it.each([
  ['80', 8000],
  ['80.5', 8050],
  ['80,50', 8050],
  [' 0.07 ', 7],
  ['19.99', 1999],
])('parses %j as %i cents', (text, cents) => {
  expect(parseAmount(text)).toEqual({ cents });
});

it.each(['1,200', '1.200'])('reports %j as ambiguous', (text) => {
  expect(parseAmount(text)).toEqual({ error: 'ambiguous' });
});

it.each(['', '-5', '1e3', '8.0.0', 'ten'])('reports %j as invalid', (text) => {
  expect(parseAmount(text)).toEqual({ error: 'invalid' });
});

it.each([
  [20000, '+€200.00'],
  [-172450, '−€1,724.50'],
  [0, '€0.00'],
])('formats %i cents as %s', (cents, expected) => {
  setCurrencyCode('EUR');

  expect(formatSignedMoney(cents)).toBe(expected);
});
