import {
  child,
  childrenNamed,
  childText,
  element,
  withChild,
  withChildren,
  type XmlElement,
  type XmlNode,
} from '../xml/element';
import { parseTime } from '../xml/time';

/** Settings, under the element that says when they last changed. */
const DATED_SETTINGS = {
  DatabaseNameChanged: ['DatabaseName'],
  DatabaseDescriptionChanged: ['DatabaseDescription'],
  DefaultUserNameChanged: ['DefaultUserName'],
  EntryTemplatesGroupChanged: ['EntryTemplatesGroup'],
  SettingsChanged: ['HistoryMaxItems', 'HistoryMaxSize', 'Color'],
};

/** Returns `ours` itself when the other copy's settings, icons and plug-in data add nothing. */
export function mergeMeta(ours: XmlElement, theirs: XmlElement): XmlElement {
  let meta = ours;
  for (const [date, names] of Object.entries(DATED_SETTINGS)) {
    const differing = names.filter((name) => childText(theirs, name) !== childText(ours, name));
    if (differing.length === 0 || !isNewer(theirs, ours, date)) continue;
    meta = [date, ...differing]
      .flatMap((name) => child(theirs, name) ?? [])
      .reduce(withChild, meta);
  }
  meta = mergeList(meta, theirs, { list: 'CustomIcons', member: 'Icon', id: 'UUID' });
  return mergeList(meta, theirs, { list: 'CustomData', member: 'Item', id: 'Key' });
}

function mergeList(
  ours: XmlElement,
  theirs: XmlElement,
  names: { list: string; member: string; id: string },
): XmlElement {
  const membersById = (meta: XmlElement): Map<string, XmlElement> => {
    const members = childrenNamed(child(meta, names.list), names.member);
    return new Map(members.map((member) => [childText(member, names.id), member]));
  };
  const known = membersById(ours);
  const added: XmlElement[] = [];
  const replaced = new Map<XmlNode, XmlElement>();
  membersById(theirs).forEach((member, id) => {
    const old = known.get(id);
    if (!old) added.push(member);
    else if (isNewer(member, old, 'LastModificationTime')) replaced.set(old, member);
  });
  if (added.length + replaced.size === 0) return ours;
  const list = child(ours, names.list) ?? element(names.list);
  const kept = list.children.map((node) => replaced.get(node) ?? node);
  return withChild(ours, withChildren(list, [...kept, ...added]));
}

function isNewer(a: XmlElement, b: XmlElement, date: string): boolean {
  return parseTime(childText(a, date)) > Math.max(0, parseTime(childText(b, date)));
}
