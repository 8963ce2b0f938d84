interface SearchEntry<Item> {
  item: Item;
  keys: string[];
}

const LEADING_ARTICLE = /^(?:the|an?)\s+/i;

/** Removes letter case, accents, punctuation and spaces. "ё" becomes "е", and "й" is preserved. */
function createSearchKey(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/и\u0306/g, 'й')
    .replace(/[^\p{L}\p{N}]/gu, '');
}

export function createSearchIndex<Item>(
  items: readonly Item[],
  getTexts: (item: Item) => string[],
): SearchEntry<Item>[] {
  return items.map((item) => ({ item, keys: getTexts(item).map(createSearchKey) }));
}

/**
 * Returns the items whose texts contain every word of `query`, in index order, except that items
 * with a text that starts with `query` come first.
 */
export function searchItems<Item>(index: readonly SearchEntry<Item>[], query: string): Item[] {
  const words = query.trim().replace(LEADING_ARTICLE, '').split(/\s+/).map(createSearchKey);
  const prefixes = ['', 'the', 'a', 'an'].map((article) => article + words.join(''));
  const prefixMatches: Item[] = [];
  const otherMatches: Item[] = [];
  for (const { item, keys } of index) {
    if (words.every((word) => keys.some((key) => key.includes(word)))) {
      const isPrefixMatch = keys.some((key) => prefixes.some((prefix) => key.startsWith(prefix)));
      (isPrefixMatch ? prefixMatches : otherMatches).push(item);
    }
  }
  return [...prefixMatches, ...otherMatches];
}

/**
 * Sorts alphabetically, ignoring a leading English article. Keys are compared by code point,
 * because each `Intl.Collator` comparison is a native call on Hermes.
 */
export function sortByName<Item>(items: readonly Item[], getName: (item: Item) => string): Item[] {
  return items
    .map((item) => ({ item, key: createSearchKey(getName(item).replace(LEADING_ARTICLE, '')) }))
    .sort((left, right) => Number(left.key > right.key) - Number(left.key < right.key))
    .map(({ item }) => item);
}
