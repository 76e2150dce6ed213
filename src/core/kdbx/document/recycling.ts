import { SafeError } from '../errors';
import {
  childText,
  element,
  isTrue,
  textElements,
  withChildren,
  withChildText,
} from '../xml/element';
import { formatTime } from '../xml/time';
import { type Contents, isWithin, type Item, itemOf, namedGroup, recycleBinOf } from './contents';
import { type Edit, move } from './edits';
import { modifiedAt, movedAt, randomUuid, storedUuid, timeAfter } from './properties';
import { newRecycleBin } from './templates';

export function usesRecycleBin({ meta }: Contents): boolean {
  return isTrue(childText(meta, 'RecycleBinEnabled') || 'True');
}

export function remove(edit: Edit, uuid: string): void {
  const { draft } = edit;
  if (itemOf(draft, uuid).parentUuid === null) throw new SafeError('invalidMove');
  if (!usesRecycleBin(draft) || isWithin(draft, uuid, recycleBinOf(draft))) {
    return destroy(edit, (item) => isWithin(draft, item.uuid, uuid));
  }
  const bin = recycleBinOf(draft) ?? createRecycleBin(edit);
  if (isWithin(draft, bin, uuid)) move(edit, bin, draft.rootUuid);
  move(edit, uuid, bin);
}

export function restore(edit: Edit, uuid: string): void {
  const { draft } = edit;
  const item = itemOf(draft, uuid);
  const bin = recycleBinOf(draft);
  if (uuid === bin || !isWithin(draft, uuid, bin)) return;
  // What was deleted along with its group remembers an older move, not this one.
  const previous =
    item.parentUuid === bin && namedGroup(draft, item.element, 'PreviousParentGroup');
  move(edit, uuid, previous && !isWithin(draft, previous, bin) ? previous : draft.rootUuid);
}

export function emptyRecycleBin(edit: Edit): void {
  const bin = recycleBinOf(edit.draft);
  destroy(edit, ({ uuid }) => uuid !== bin && isWithin(edit.draft, uuid, bin));
}

export function setRecycleBin({ draft, now }: Edit, uuid: string): void {
  const meta = withChildText(draft.meta, 'RecycleBinUUID', storedUuid(uuid));
  draft.meta = withChildText(meta, 'RecycleBinChanged', formatTime(now));
}

export function lastTouched(item: Item): number {
  return Math.max(modifiedAt(item.element), movedAt(item.element));
}

function createRecycleBin(edit: Edit): string {
  const { draft, now } = edit;
  const uuid = randomUuid(edit.cryptography);
  draft.items.set(uuid, { uuid, parentUuid: draft.rootUuid, element: newRecycleBin(uuid, now) });
  setRecycleBin(edit, uuid);
  return uuid;
}

/** Records each deletion, or a merge with an older copy would bring the item back. */
function destroy({ draft, now }: Edit, isDoomed: (item: Item) => boolean): void {
  const doomed = [...draft.items.values()].filter(isDoomed);
  if (doomed.length === 0) return;
  doomed.forEach(({ uuid }) => draft.items.delete(uuid));
  const records = doomed.map((item) => {
    const time = formatTime(timeAfter(lastTouched(item), now));
    return element(
      'DeletedObject',
      textElements({ UUID: storedUuid(item.uuid), DeletionTime: time }),
    );
  });
  const { deletedObjects } = draft;
  draft.deletedObjects = withChildren(deletedObjects, [...deletedObjects.children, ...records]);
}
