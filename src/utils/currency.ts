import { normalizeNumericText } from './text';
// Until the server's currency is known, an amount has no symbol rather than a wrong one.
let currencyFormat = new Intl.NumberFormat('en', { minimumFractionDigits: 2 });
let currencyCode = '';

export function setCurrencyCode(code: string): void {
  currencyFormat = new Intl.NumberFormat('en', { style: 'currency', currency: code });
  currencyCode = code;
}

export function getCurrencyCode(): string {
  return currencyCode;
}

/** Formats 6000 as "€60.00" and -6000 as "−€60.00". */
export function formatMoney(cents: number): string {
  return `${cents < 0 ? '−' : ''}${currencyFormat.format(Math.abs(cents) / 100)}`;
}

/** Formats an amount that has not loaded as a dash. */
export function formatOptionalMoney(cents: number | undefined): string {
  return cents === undefined ? '–' : formatMoney(cents);
}

/** Also marks a positive amount. Hermes on iOS lacks the `signDisplay` option. */
export function formatSignedMoney(cents: number): string {
  return `${cents > 0 ? '+' : ''}${formatMoney(cents)}`;
}

/** Formats 8050 as "80.50", the initial text of an amount field. */
export function formatAmountInput(cents: number): string {
  return (cents / 100).toFixed(2);
}

type ParsedAmount = { cents: number } | { error: 'ambiguous' | 'invalid' };

/** Parses "80", "80.5" or "80,50". In "1,200" the separator could be decimal or grouping. */
export function parseAmount(text: string): ParsedAmount {
  const match = /^(\d+)(?:[.,](\d{0,3}))?$/.exec(normalizeNumericText(text));
  if (!match) return { error: 'invalid' };
  const [, units, fraction = ''] = match;
  if (fraction.length === 3) return { error: 'ambiguous' };
  return { cents: Number(units) * 100 + Number(fraction.padEnd(2, '0')) };
}
