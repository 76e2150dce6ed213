/** Text as searches compare it: in lower case and without accents. */
export function foldText(text: string): string {
  const lower = text.toLowerCase();
  // Hermes normalises through the system, which is too slow to ask about every plain text.
  if (/^[\0-\x7F]*$/.test(lower)) return lower;
  return lower.normalize('NFD').replace(/[\u0300-\u036F]/g, '');
}

export function searchTerms(query: string): string[] {
  return [...new Set(foldText(query).split(/\s+/).filter(Boolean))];
}
