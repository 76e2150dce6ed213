import { buildCatalogue, type Catalogue, search } from './document/catalogue';
import { type Contents, draftOf, isEntry, isWithin, recycleBinOf } from './document/contents';
import * as edits from './document/edits';
import { historyOf } from './document/history';
import { timeOf } from './document/properties';
import { readVersion } from './document/read-entry';
import * as recycling from './document/recycling';
import { References } from './document/references';
import { mergeInto } from './merge/merge';
import { describeMerge } from './merge/preview';
import type {
  EntryContent,
  EntrySummary,
  EntryVersion,
  KdbxDevice,
  MergePreview,
  Safe,
  SafeEntry,
  SafeGroup,
} from './types';
import { childText, withChildText, withoutChildren } from './xml/element';
import { formatTime } from './xml/time';

export function contentsOf(safe: Safe): Contents {
  if (!(safe instanceof DocumentSafe)) throw new TypeError('Not a safe that was opened or created');
  return safe.contents;
}

export class DocumentSafe implements Safe {
  readonly name: string;
  readonly rootUuid: string;
  readonly recycleBinUuid: string | null;
  readonly usesRecycleBin: boolean;
  private readonly references: References;
  private readonly views: { catalogue?: Catalogue; groups?: SafeGroup[]; entries?: EntrySummary[] };

  constructor(
    readonly contents: Contents,
    private readonly device: KdbxDevice,
  ) {
    this.name = childText(contents.meta, 'DatabaseName');
    this.rootUuid = contents.rootUuid;
    this.recycleBinUuid = recycleBinOf(contents);
    this.usesRecycleBin = recycling.usesRecycleBin(contents);
    this.references = new References(contents);
    this.views = {};
  }

  private get catalogue(): Catalogue {
    return (this.views.catalogue ??= buildCatalogue(this.contents, this.references));
  }

  get groups(): readonly SafeGroup[] {
    return (this.views.groups ??= [...this.catalogue.groups.values()]);
  }

  get entries(): readonly EntrySummary[] {
    return (this.views.entries ??= this.catalogue.rows.map(({ summary }) => summary));
  }

  group(uuid: string): SafeGroup | undefined {
    return this.catalogue.groups.get(uuid);
  }

  entry(uuid: string): SafeEntry | undefined {
    const item = this.contents.items.get(uuid);
    if (!item?.parentUuid || !isEntry(item)) return undefined;
    return {
      ...readVersion(item.element),
      uuid,
      groupUuid: item.parentUuid,
      inRecycleBin: isWithin(this.contents, uuid, this.recycleBinUuid),
      createdAt: timeOf(item.element, 'CreationTime'),
    };
  }

  history(uuid: string): EntryVersion[] {
    const item = this.contents.items.get(uuid);
    return item ? historyOf(item.element).map(readVersion).reverse() : [];
  }

  search(query: string): EntrySummary[] {
    return search(this.catalogue, query);
  }

  resolve(text: string, wanted = { passwords: true }): string {
    return this.references.resolve(text, wanted);
  }

  addEntries(group: string, contents: Partial<EntryContent>[]): { safe: Safe; uuids: string[] } {
    const edit = this.startEdit();
    const uuids = edits.addEntries(edit, group, contents);
    return { safe: this.finish(edit), uuids };
  }

  updateEntry(uuid: string, changes: Partial<EntryContent>): Safe {
    return this.edited((edit) => edits.updateEntry(edit, uuid, changes));
  }

  restoreVersion(uuid: string, index: number): Safe {
    return this.edited((edit) => edits.restoreVersion(edit, uuid, index));
  }

  addGroup(parentUuid: string, name: string): { safe: Safe; uuid: string } {
    const edit = this.startEdit();
    const uuid = edits.addGroup(edit, parentUuid, name);
    return { safe: this.finish(edit), uuid };
  }

  renameGroup(uuid: string, name: string): Safe {
    return this.edited((edit) => edits.renameGroup(edit, uuid, name));
  }

  move(uuid: string, groupUuid: string): Safe {
    return this.edited((edit) => edits.move(edit, uuid, groupUuid));
  }

  remove(uuid: string): Safe {
    return this.edited((edit) => recycling.remove(edit, uuid));
  }

  restore(uuid: string): Safe {
    return this.edited((edit) => recycling.restore(edit, uuid));
  }

  emptyRecycleBin(): Safe {
    return this.edited(recycling.emptyRecycleBin);
  }

  markPasswordChanged(): Safe {
    return this.edited(({ draft, now }) => {
      const meta = withoutChildren(draft.meta, 'MasterKeyChangeForceOnce');
      draft.meta = withChildText(meta, 'MasterKeyChanged', formatTime(now));
    });
  }

  isCopyOf(other: Safe): boolean {
    return [...contentsOf(other).items.keys()].some((uuid) => this.contents.items.has(uuid));
  }

  async merge(other: Safe): Promise<MergePreview> {
    const edit = this.startEdit();
    await mergeInto(edit, this.contents, contentsOf(other));
    const isUntouched = (uuid: string): boolean =>
      edit.draft.items.get(uuid) === this.contents.items.get(uuid);
    return describeMerge(this, this.finish(edit), isUntouched);
  }

  private edited(change: (edit: edits.Edit) => void): Safe {
    const edit = this.startEdit();
    change(edit);
    return this.finish(edit);
  }

  private startEdit(): edits.Edit {
    const { clock, cryptography } = this.device;
    return { draft: draftOf(this.contents), now: clock.now(), cryptography };
  }

  private finish({ draft }: edits.Edit): Safe {
    const { meta, deletedObjects, items } = this.contents;
    const isUnchanged =
      draft.meta === meta &&
      draft.deletedObjects === deletedObjects &&
      draft.items.size === items.size &&
      [...draft.items.values()].every((item) => items.get(item.uuid) === item);
    return isUnchanged ? this : new DocumentSafe(draft, this.device);
  }
}
