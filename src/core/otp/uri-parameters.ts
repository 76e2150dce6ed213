/** Decodes once. A broken escape stays as text, as in the name "100%". */
export function percentDecode(text: string): string {
  return text.replace(/(?:%[\da-f]{2})+/gi, (escapes) => {
    try {
      return decodeURIComponent(escapes);
    } catch {
      return escapes;
    }
  });
}

export interface UriParameters {
  /** The first value that is not empty, by lower-case name. */
  values: Map<string, string>;
  /** Names that were given two different values. */
  conflicts: Set<string>;
}

/** Reads a query as services write it: names in any case, and sometimes escaped for HTML. */
export function readParameters(query: string): UriParameters {
  const values = new Map<string, string>();
  const conflicts = new Set<string>();
  for (const pair of query.split(/&(?:amp;)*/i)) {
    const equals = pair.indexOf('=');
    if (equals < 0) continue;
    const name = pair.slice(0, equals).trim().toLowerCase();
    const value = percentDecode(pair.slice(equals + 1).replaceAll('+', ' ')).trim();
    if (!value) continue;
    if (!values.has(name)) values.set(name, value);
    else if (values.get(name) !== value) conflicts.add(name);
  }
  return { values, conflicts };
}
