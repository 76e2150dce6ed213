/** A text in lower case and without accents. */
export function fold(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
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
    const words = fold(query).split(/\s+/).filter(Boolean);
    if (words.length === 0) return items;
    return items.filter((item) => {
      const text = folded.get(item) ?? fold(textOf(item));
      folded.set(item, text);
      return words.every((word) => text.includes(word));
    });
  };
}
