import { normalizeNumericText } from './text';

const SHORT_CODE_LENGTH = 8;
// Accepts any host, so that printed posters still scan after the server has moved.
const POSTER_LINK_PATTERN = /^https?:\/\/\S+\/q\/\w{8}$/;

export type ShortCodeKind = 'join' | 'member' | 'topup';

export function normalizeShortCode(typedCode: string): string {
  return normalizeNumericText(typedCode).replace(/[\s-]/g, '').toUpperCase();
}

/** Formats "ABCD2345" as "ABCD 2345". */
export function formatShortCode(code: string): string {
  return `${code.slice(0, 4)} ${code.slice(4)}`;
}

/** Returns the text of a QR code. A poster's is a web address, so that it opens without the app. */
export function buildCodeLink(kind: ShortCodeKind, code: string, apiUrl: string): string {
  return kind === 'join' ? `${apiUrl}/q/${code}` : buildDeepLink(kind, code);
}

/** Returns the code in a scanned `link`, or null when it is not a link of that `kind`. */
export function parseCodeLink(kind: ShortCodeKind, link: string): string | null {
  const code = link.slice(-SHORT_CODE_LENGTH);
  const isPosterLink = kind === 'join' && POSTER_LINK_PATTERN.test(link);
  return (isPosterLink || link === buildDeepLink(kind, code)) && isShortCode(code) ? code : null;
}

function buildDeepLink(kind: ShortCodeKind, code: string): string {
  return `plait://${kind}/${code}`;
}

export function isShortCode(code: string): boolean {
  return code.length === SHORT_CODE_LENGTH && /^[A-Z0-9]+$/.test(code);
}
