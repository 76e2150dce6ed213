import { z } from 'zod';

import { STANDARD_FIELDS } from '@/core/kdbx/standard-fields';
import type { EntryContent, Safe, SafeEntry } from '@/core/kdbx/types';

import { dayText, parseDay } from './expiry-day';

type EntryFormFault = 'titleRequired' | 'invalidDay' | 'nameRequired' | 'nameTaken';

const formShape = z.object({
  title: z.string(),
  username: z.string(),
  password: z.string(),
  url: z.string(),
  notes: z.string(),
  groupUuid: z.string(),
  tags: z.string(),
  expires: z.string(),
  fields: z.array(z.object({ name: z.string(), value: z.string(), isProtected: z.boolean() })),
});

export type EntryForm = z.infer<typeof formShape>;

const isBlank = ({ name, value }: EntryForm['fields'][number]): boolean => !name && !value;

/** Finds fault only with what was typed, so that any entry from another program still saves. */
export function entryFormSchema(before: EntryForm, isNew: boolean): typeof formShape {
  return formShape.superRefine((form, context) => {
    const fault = (message: EntryFormFault, ...path: (string | number)[]): void =>
      context.addIssue({ code: 'custom', message, path });
    if (!form.title.trim() && (isNew || form.title !== before.title)) {
      fault('titleRequired', 'title');
    }
    if (form.expires !== before.expires && form.expires.trim() && parseDay(form.expires) === null) {
      fault('invalidDay', 'expires');
    }
    const taken = new Set<string>(STANDARD_FIELDS.keys());
    for (const [index, field] of form.fields.entries()) {
      if (isBlank(field)) continue;
      if (!field.name) fault('nameRequired', 'fields', index, 'name');
      else if (taken.has(field.name)) fault('nameTaken', 'fields', index, 'name');
      taken.add(field.name);
    }
  });
}

function blankForm(groupUuid: string): EntryForm {
  const texts = { title: '', username: '', password: '', url: '', notes: '' };
  return { ...texts, groupUuid, tags: '', expires: '', fields: [] };
}

function formOf(entry: SafeEntry): EntryForm {
  return formShape.parse({
    ...entry,
    tags: entry.tags.join(', '),
    expires: entry.expiresAt === null ? '' : dayText(entry.expiresAt),
  });
}

/** That entry's values, or without a `uuid` a blank form. Undefined when the entry is gone. */
export function startingForm(safe: Safe, uuid?: string, groupUuid = ''): EntryForm | undefined {
  if (!uuid)
    return blankForm(safe.group(groupUuid)?.inRecycleBin === false ? groupUuid : safe.rootUuid);
  const entry = safe.entry(uuid);
  return entry && formOf(entry);
}

/** Only what differs, so that the rest keeps its exact text, its order and its time of day. */
function changesBetween(before: EntryForm, after: EntryForm): Partial<EntryContent> {
  const changes: Partial<EntryContent> = {};
  for (const name of ['title', 'username', 'password', 'url', 'notes'] as const) {
    if (after[name] !== before[name]) changes[name] = after[name];
  }
  if (after.tags !== before.tags) {
    changes.tags = [...new Set(after.tags.split(/[,;]/).map((tag) => tag.trim()))].filter(Boolean);
  }
  if (after.expires !== before.expires) changes.expiresAt = parseDay(after.expires);
  if (JSON.stringify(after.fields) !== JSON.stringify(before.fields)) {
    changes.fields = after.fields.filter((field) => !isBlank(field));
  }
  return changes;
}

export function differs(before: EntryForm, after: EntryForm): boolean {
  const changes = changesBetween(before, after);
  return after.groupUuid !== before.groupUuid || Object.keys(changes).length > 0;
}

/** Adds an entry, or with a `uuid` changes that one. */
export function applyForm(safe: Safe, before: EntryForm, after: EntryForm, uuid?: string): Safe {
  const changes = changesBetween(before, after);
  if (!uuid) return safe.addEntries(after.groupUuid, [changes]).safe;
  const updated = safe.updateEntry(uuid, changes);
  return after.groupUuid === before.groupUuid ? updated : updated.move(uuid, after.groupUuid);
}
