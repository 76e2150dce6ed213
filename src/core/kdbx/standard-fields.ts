type StandardKey = 'title' | 'username' | 'password' | 'url' | 'notes';

/** By their names in the file, which no custom field may take. */
export const STANDARD_FIELDS: ReadonlyMap<string, StandardKey> = new Map([
  ['Title', 'title'],
  ['UserName', 'username'],
  ['Password', 'password'],
  ['URL', 'url'],
  ['Notes', 'notes'],
]);
