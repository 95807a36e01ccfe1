/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Returns the first character of each of the first `maxLength` words of `name`. */
export function getInitials(name: string, maxLength = 2): string {
  const words = name.trim().split(/\s+/).slice(0, maxLength);
  // Destructuring iterates by code point, which keeps an emoji intact.
  return words.map(([initial = '']) => initial.toUpperCase()).join('');
}

/** Returns whether `text` contains `searchText`, ignoring case, accents and surrounding spaces. */
export function matchesSearch(text: string, searchText: string): boolean {
  return !searchText || normalizeText(text).includes(normalizeText(searchText.trim()));
}

function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}
