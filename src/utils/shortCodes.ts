import { normalizeNumericText } from './text';

const SHORT_CODE_LENGTH = 8;
const DEEP_LINK_PREFIX = 'plait://';

export type ShortCodeKind = 'join' | 'member' | 'topup';

export function normalizeShortCode(typedCode: string): string {
  return normalizeNumericText(typedCode).replace(/[\s-]/g, '').toUpperCase();
}

/** Formats "ABCD2345" as "ABCD 2345". */
export function formatShortCode(code: string): string {
  return `${code.slice(0, 4)} ${code.slice(4)}`;
}

/** Returns the text of the QR code that represents `code`. */
export function buildCodeLink(kind: ShortCodeKind, code: string): string {
  return `${DEEP_LINK_PREFIX}${kind}/${code}`;
}

/** Returns the code in a scanned `link`, or null when it is not a link of that `kind`. */
export function parseCodeLink(kind: ShortCodeKind, link: string): string | null {
  const code = link.slice(-SHORT_CODE_LENGTH);
  return link === buildCodeLink(kind, code) && isShortCode(code) ? code : null;
}

export function isShortCode(code: string): boolean {
  return code.length === SHORT_CODE_LENGTH && /^[A-Z0-9]+$/.test(code);
}
