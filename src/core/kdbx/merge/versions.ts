import { asVersion, historyOf, withHistory, withinLimits } from '../document/history';
import { modifiedAt, timesProperty } from '../document/properties';
import { attachmentsOf, readContent } from '../document/read-entry';
import type { XmlElement } from '../xml/element';
import { PackedEntry } from '../xml/parse';
import { normaliseLineEnds } from '../xml/text';
import { upgradeTime } from '../xml/time';

/**
 * The newer entry, with every other version of the two in its history. Between edits made in the
 * same second ours wins, and theirs is still kept. Returns `ours` itself when nothing is new.
 */
export function mergeEntry(ours: XmlElement, theirs: XmlElement, meta: XmlElement): XmlElement {
  if (timeline(ours) === timeline(theirs) && fingerprint(ours) === fingerprint(theirs)) return ours;

  const [winner, loser] = modifiedAt(theirs) > modifiedAt(ours) ? [theirs, ours] : [ours, theirs];
  const history = historyOf(winner);
  const known = new Set([winner, ...history].map(fingerprint));
  // It may hold an edit that exists nowhere else, so the limits do not apply to it.
  const losingEdit = asVersion(loser);
  const missing = [...historyOf(loser), losingEdit].filter(
    (version) => !known.has(fingerprint(version)),
  );
  // The missing go first among equals, so that one which the limits dropped is dropped again.
  const all = [...missing, ...history].sort((a, b) => modifiedAt(a) - modifiedAt(b));
  const versions = withinLimits(all, winner, meta, losingEdit);
  const gainsVersion = missing.some((version) => versions.includes(version));
  return gainsVersion ? withHistory(winner, versions) : winner;
}

function timeline(entry: XmlElement): string {
  const times =
    entry instanceof PackedEntry
      ? entry.source.modificationTimes()
      : [entry, ...historyOf(entry)].map((each) => timesProperty(each, 'LastModificationTime'));
  return times.map(upgradeTime).join();
}

/** Equal for one version, whichever client wrote it: they reorder fields and tags, and drop CRs. */
function fingerprint(version: XmlElement): string {
  const read = readContent(version);
  return JSON.stringify([
    upgradeTime(timesProperty(version, 'LastModificationTime').trim()),
    read.expiresAt,
    read.password,
    [read.title, read.username, read.url, read.notes].map(normaliseLineEnds),
    read.fields.map(({ name, value }) => `${name}\0${normaliseLineEnds(value)}`).sort(),
    read.tags.sort(),
    attachmentsOf(version)
      .map(({ name, identity }) => `${name}\0${identity}`)
      .sort(),
  ]);
}
