/** A text in lower case and without accents. */
export function foldText(text: string): string {
  const lower = text.toLowerCase();
  // Hermes normalises through the system, which is too slow to ask about every plain text.
  if (/^[\0-\x7F]*$/.test(lower)) return lower;
  return lower.normalize('NFD').replace(/[\u0300-\u036F]/g, '');
}

export function searchTerms(query: string): string[] {
  return [...new Set(foldText(query).split(/\s+/).filter(Boolean))];
}

/**
 * Makes a search for the items whose text holds every word of a query, whatever the case and the
 * accents. Each item's text is folded once, so items must not be changed in place.
 */
export function searcher<Item extends object>(
  textOf: (item: Item) => string,
): <Found extends Item>(items: Found[], query: string) => Found[] {
  const folded = new WeakMap<Item, string>();
  return (items, query) => {
    const words = searchTerms(query);
    if (words.length === 0) return items;
    return items.filter((item) => {
      const text = folded.get(item) ?? foldText(textOf(item));
      folded.set(item, text);
      return words.every((word) => text.includes(word));
    });
  };
}
