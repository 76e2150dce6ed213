/** Splits at each separator that no backslash escapes. The parts keep their escapes. */
export function splitEscaped(text: string, separator: ';' | ','): string[] {
  const parts: string[] = [];
  let start = 0;
  for (let index = 0; index < text.length; index++) {
    if (text[index] === '\\') index++;
    else if (text[index] === separator) {
      parts.push(text.slice(start, index));
      start = index + 1;
    }
  }
  return [...parts, text.slice(start)];
}

/** Nothing escapes a letter or a digit, so a backslash before one is data. */
export function unescaped(text: string): string {
  return text.replace(/\\([^a-z\d])/gi, '$1');
}

export function escaped(text: string): string {
  return text.replace(/[\\;,:"]/g, '\\$&');
}

/**
 * Reads the `PREFIX:KEY:value;KEY:value;;` form that Wi-Fi codes, MECARD and bookmarks share.
 * The result gives a key's non-empty values, still escaped.
 */
export function fieldsOf(code: string): (key: string) => string[] {
  const fields = splitEscaped(code.slice(code.indexOf(':') + 1), ';').map((field) =>
    /^\s*([\w-]+):([^]+)$/.exec(field),
  );
  return (key) => fields.flatMap((field) => (field?.[1]?.toUpperCase() === key && field[2]) || []);
}
