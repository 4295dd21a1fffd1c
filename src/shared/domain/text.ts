import { memoizeByReference } from '../lib/memoizeByReference';

const PRINTABLE_ASCII_PATTERN = /^[ -~]*$/;

/** Folds case and accents, so that "nguyen" matches "Nguyễn". */
export function normalizeForSearch(text: string): string {
  if (PRINTABLE_ASCII_PATTERN.test(text)) {
    return text.toLowerCase();
  }
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/đ/g, 'd')
    .replace(/ł/g, 'l')
    .replace(/ø/g, 'o')
    .replace(/ı/g, 'i')
    .replace(/’/g, "'");
}

/** Returns a test for normalized text that contains every word of `query`. */
export function createSearchMatcher(query: string): (normalizedText: string) => boolean {
  const words = normalizeForSearch(query).split(/\s+/);
  return normalizedText => words.every(word => normalizedText.includes(word));
}

/** Returns a search of the text that `listParts` gives each item. Items and lists must be immutable. */
export function createTextSearch<Item extends object>(
  listParts: (item: Item) => (string | null | undefined)[],
): (items: readonly Item[], query: string) => readonly Item[] {
  // The first saves normalizing every item after one changes, and the second a lookup for each keystroke.
  const getItemText = memoizeByReference((item: Item) => normalizeForSearch(listParts(item).join(' ')));
  const listItemTexts = memoizeByReference((items: readonly Item[]) => items.map(getItemText));
  return (items, query) => {
    if (!query.trim()) {
      return items;
    }
    const matchesQuery = createSearchMatcher(query);
    const texts = listItemTexts(items);
    return items.filter((_, index) => matchesQuery(texts[index] ?? ''));
  };
}

export function getFirstName(name: string): string {
  return name.trim().split(/\s+/)[0] ?? name;
}

export function getInitials(name: string): string {
  const words = name.trim().split(/\s+/);
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return outerWords.map((word = '') => [...word][0]?.toUpperCase()).join('');
}

/** Splits "14 Wattlebird Rise, Clyde North" at its last comma. */
export function splitAddress(address: string): { street: string; locality: string } {
  const commaIndex = address.lastIndexOf(',');
  if (commaIndex <= 0) {
    return { street: address, locality: '' };
  }
  return { street: address.slice(0, commaIndex), locality: address.slice(commaIndex + 1).trim() };
}

/** Joins the parts that are present into one line of secondary text. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
