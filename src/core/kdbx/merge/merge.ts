import {
  type Contents,
  type Draft,
  isEntry,
  isWithin,
  type Item,
  itemOf,
  recycleBinOf,
} from '../document/contents';
import { type Edit, move, withPlaceOf } from '../document/edits';
import { modifiedAt, movedLater } from '../document/properties';
import { setRecycleBin } from '../document/recycling';
import { SafeError } from '../errors';
import { Pacer } from '../pacer';
import { mergeDeletions } from './deletions';
import { mergeMeta } from './settings';
import { mergeEntry } from './versions';

/** Brings `theirs` into the edit's draft, which starts as a copy of `ours`. */
export async function mergeInto(edit: Edit, ours: Contents, theirs: Contents): Promise<void> {
  const { draft } = edit;
  draft.meta = mergeMeta(ours.meta, theirs.meta);
  const moved: Item[] = [];
  await new Pacer().each(underOurRoot(ours, theirs), (their) => {
    const our = ours.items.get(their.uuid);
    draft.items.set(their.uuid, our ? mergeItem(draft, our, their) : their);
    if (our && movedLater(their.element, our.element)) moved.push(their);
  });
  followMoves(draft, moved);
  mergeDeletions(draft, ours, theirs);
  joinRecycleBins(edit, recycleBinOf(theirs));
}

function underOurRoot(ours: Contents, theirs: Contents): Item[] {
  const items = [...theirs.items.values()];
  if (ours.rootUuid === theirs.rootUuid) return items;
  return items
    .filter(({ parentUuid }) => parentUuid !== null)
    .map((item) =>
      item.parentUuid === theirs.rootUuid ? { ...item, parentUuid: ours.rootUuid } : item,
    );
}

function mergeItem({ meta }: Draft, our: Item, their: Item): Item {
  if (isEntry(our) !== isEntry(their)) throw new SafeError('damaged');
  const newerGroup = (): Item =>
    modifiedAt(their.element) > modifiedAt(our.element) ? their : our;
  const merged = isEntry(our) ? mergeEntry(our.element, their.element, meta) : newerGroup().element;
  return merged === our.element ? our : { ...our, element: withPlaceOf(merged, our.element) };
}

/** A move that would put a group inside itself waits for the others, and is dropped if it still would. */
function followMoves(draft: Draft, moves: Item[]): void {
  const blocked = moves.filter(({ uuid, parentUuid, element }) => {
    if (parentUuid === null || isWithin(draft, parentUuid, uuid)) return true;
    const placed = withPlaceOf(itemOf(draft, uuid).element, element);
    draft.items.set(uuid, { uuid, parentUuid, element: placed });
    return false;
  });
  if (blocked.length < moves.length) followMoves(draft, blocked);
}

/** When each copy made a bin of its own, theirs goes into ours, so that its entries stay deleted. */
function joinRecycleBins(edit: Edit, theirBin: string | null): void {
  const { draft } = edit;
  const ourBin = recycleBinOf(draft);
  if (theirBin === null || !draft.items.has(theirBin) || isWithin(draft, theirBin, ourBin)) return;
  if (ourBin === null || isWithin(draft, ourBin, theirBin)) setRecycleBin(edit, theirBin);
  else move(edit, theirBin, ourBin);
}
