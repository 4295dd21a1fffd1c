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

/** Memoizes the normalized text of each record, which is immutable, from the first search that reads it. */
export function createSearchTextCache<Item extends object>(
  listParts: (item: Item) => (string | null | undefined)[],
): (item: Item) => string {
  const searchTexts = new WeakMap<Item, string>();
  return item => {
    let searchText = searchTexts.get(item);
    if (searchText === undefined) {
      searchText = normalizeForSearch(listParts(item).join(' '));
      searchTexts.set(item, searchText);
    }
    return searchText;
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
