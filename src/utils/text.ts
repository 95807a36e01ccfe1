/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Formats "Atelier Lune · Marais". A branch named like its salon is omitted. */
export function formatBranchTitle(salonName: string, branchName: string): string {
  return joinDetails(salonName, branchName !== salonName && branchName);
}

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

export function getInitial(name: string): string {
  // Destructuring iterates by code point, which keeps an emoji intact.
  const [initial = ''] = name.trim();
  return initial.toUpperCase();
}

/** Returns whether `text` has each word of `searchText`, ignoring case, accents and punctuation. */
export function matchesSearch(text: string, searchText: string): boolean {
  const searchKey = foldText(text).replace(/['‘’]/g, '');
  return foldText(searchText)
    .split(/[\s'‘’,.&/()-]+/)
    .every((word) => searchKey.includes(word));
}

function foldText(text: string): string {
  return removeInvisibleCharacters(text)
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replaceAll('œ', 'oe')
    .replaceAll('æ', 'ae')
    .replaceAll('ß', 'ss');
}

/** Removes zero-width and direction marks. It splits emoji sequences, so it is not for names. */
export function removeInvisibleCharacters(text: string): string {
  return text.replace(/[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, '');
}

// Arabic-Indic, Persian, the nine main Indic scripts, Thai, Lao, Tibetan, Myanmar and Khmer.
const ZERO_DIGIT_CODE_POINTS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xed0, 0xf20,
  0x1040, 0x17e0,
];

/** Returns a typed or pasted number, code or phone with ASCII digits, separators and dashes. */
export function normalizeNumericText(text: string): string {
  return Array.from(removeInvisibleCharacters(text).normalize('NFKC'), convertToAsciiDigit)
    .join('')
    .replace(/\u066b/g, '.')
    .replace(/[\u060c\u066c]/g, ',')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .trim();
}

function convertToAsciiDigit(character: string): string {
  const offsets = ZERO_DIGIT_CODE_POINTS.map((zero) => character.charCodeAt(0) - zero);
  return String(offsets.find((offset) => offset >= 0 && offset <= 9) ?? character);
}
