import fc from 'fast-check';

const MARKUP = [...'\t\r\n <>&"\'é図🔑\u0085\u2028\uFEFF\uFFFD', '\r\n', ']]>', '&amp;', '<!--'];
const LOOKALIKES = [
  '</Entry>',
  '<History>',
  'Protected="True">',
  '<Value Ref="0"/>',
  'Tags>',
  '$&',
];

const textOf = (...units) =>
  fc.string({ unit: fc.oneof(fc.constantFrom(...units), fc.string({ maxLength: 3 })) });

export const xmlText = textOf(...MARKUP, ...LOOKALIKES);
export const pastedText = textOf(...MARKUP, ...LOOKALIKES, ...'\0\x01\x0B\x1B\x7F\uFFFE\uFFFF');

const EDITS = {
  password: (safe, { entry, text }) => safe.updateEntry(entry, { password: text }),
  details: (safe, { entry, text }) =>
    safe.updateEntry(entry, {
      notes: text,
      tags: [text],
      fields: [{ name: 'PIN', value: text, isProtected: true }],
    }),
  add: (safe, { group, text }) => safe.addEntries(group, [{ title: text, password: text }]).safe,
  move: (safe, { entry, group }) => safe.move(entry, group),
  recycle: (safe, { entry }) => (safe.entry(entry)?.inRecycleBin ? safe : safe.remove(entry)),
  restore: (safe, { entry }) => safe.restore(entry),
  revert: (safe, { entry }) => (safe.history(entry)[0] ? safe.restoreVersion(entry, 0) : safe),
  addGroup: (safe, { group, text }) => safe.addGroup(group, text).safe,
  renameGroup: (safe, { subgroup, text }) => safe.renameGroup(subgroup, text),
  moveGroup: (safe, { subgroup, group }) => safe.move(subgroup, group),
  removeGroup: (safe, { subgroup }) => safe.remove(subgroup),
  emptyBin: (safe) => safe.emptyRecycleBin(),
};

/** Edits to two copies of a safe, in the order in which they happen. */
export const editScript = (except = []) =>
  fc.array(
    fc.record({
      side: fc.constantFrom(0, 1),
      kind: fc.constantFrom(...Object.keys(EDITS).filter((kind) => !except.includes(kind))),
      first: fc.noBias(fc.nat(99)),
      second: fc.noBias(fc.nat(99)),
    }),
    { minLength: 15, maxLength: 40 },
  );

export function play(script, original, clock, stepMs) {
  const copies = [original, original];
  const pick = (items, number) => items[number % items.length]?.uuid;
  script.forEach(({ side, kind, first, second }, step) => {
    clock.time += stepMs;
    const safe = copies[side];
    const groups = safe.groups.filter((group) => !group.inRecycleBin);
    const choice = {
      entry: pick(safe.entries, first),
      subgroup: pick(groups.slice(1), first),
      group: pick(groups, second),
      text: `step ${step}`,
    };
    try {
      copies[side] = EDITS[kind](safe, choice);
    } catch (error) {
      if (!['invalidMove', 'notFound'].includes(error.code)) throw error;
    }
  });
  return copies;
}
