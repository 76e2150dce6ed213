import { type Contents, type Draft, groupByParent, type Item } from '../document/contents';
import { uuidOf } from '../document/properties';
import { lastTouched } from '../document/recycling';
import { childrenNamed, childText, isNamed, withChildren, type XmlElement } from '../xml/element';
import { parseTime } from '../xml/time';

/**
 * Takes out of `draft`, which holds the items of both copies, what either deleted for good. An item
 * that was edited or moved afterwards stays, and so does a group with anything left in it.
 */
export function mergeDeletions(draft: Draft, ours: Contents, theirs: Contents): void {
  const ourRecords = deletionRecords(ours);
  const theirRecords = deletionRecords(theirs);
  const membersByGroup = groupByParent(draft.items.values());

  function survives(item: Item): boolean {
    const hasMembers = (membersByGroup.get(item.uuid) ?? []).filter(survives).length > 0;
    const record = ourRecords.get(item.uuid) ?? theirRecords.get(item.uuid);
    if (!record || hasMembers || lastTouched(item) > deletedAt(record)) return true;
    draft.items.delete(item.uuid);
    return false;
  }
  membersByGroup.get(draft.rootUuid)?.forEach(survives);

  const isRevived = (uuid: string): boolean => ourRecords.has(uuid) && draft.items.has(uuid);
  const { children } = draft.deletedObjects;
  const kept = children.filter(
    (node) => !(isNamed(node, 'DeletedObject') && isRevived(uuidOf(node) ?? '')),
  );
  const learnt = [...theirRecords]
    .filter(([uuid]) => !ourRecords.has(uuid) && !draft.items.has(uuid))
    .map(([, record]) => record);
  if (kept.length < children.length || learnt.length > 0) {
    draft.deletedObjects = withChildren(draft.deletedObjects, [...kept, ...learnt]);
  }
}

/** KeePassXC's merge brings items back and keeps their records. Those records no longer count. */
function deletionRecords({ deletedObjects, items }: Contents): Map<string, XmlElement> {
  const records = new Map<string, XmlElement>();
  for (const record of childrenNamed(deletedObjects, 'DeletedObject')) {
    const uuid = uuidOf(record);
    if (uuid !== null && !items.has(uuid)) records.set(uuid, record);
  }
  return records;
}

function deletedAt(record: XmlElement): number {
  return parseTime(childText(record, 'DeletionTime'));
}
