import { Consts } from 'kdbxweb';

import { element, textElement, textElements, type XmlElement } from '../xml/element';
import { formatTime } from '../xml/time';
import { DEFAULT_HISTORY_LIMITS } from './history';
import { newTimes, NO_UUID, storedUuid } from './properties';
import { emptyStandardFields } from './write-entry';

export function newDocument(name: string, rootUuid: string, now: number): XmlElement {
  const time = formatTime(now);
  const meta = element('Meta', [
    ...textElements({
      Generator: 'Merlon',
      SettingsChanged: time,
      DatabaseName: name,
      DatabaseNameChanged: time,
      MasterKeyChanged: time,
      RecycleBinEnabled: 'True',
      RecycleBinUUID: NO_UUID,
      RecycleBinChanged: time,
      HistoryMaxItems: `${DEFAULT_HISTORY_LIMITS.HistoryMaxItems}`,
      HistoryMaxSize: `${DEFAULT_HISTORY_LIMITS.HistoryMaxSize}`,
    }),
    element('MemoryProtection', [textElement('ProtectPassword', 'True')]),
  ]);
  const root = element('Root', [newGroup(rootUuid, name, now), element('DeletedObjects')]);
  return {
    name: '',
    startTag: '<?xml version="1.0" encoding="utf-8" standalone="yes"?>',
    endTag: '',
    children: [element('KeePassFile', [meta, root])],
  };
}

export function newGroup(
  uuid: string,
  name: string,
  now: number,
  settings: Record<string, string> = {},
): XmlElement {
  const icon = `${Consts.Icons.Folder}`;
  const texts = { UUID: storedUuid(uuid), Name: name, IconID: icon, IsExpanded: 'True' };
  return element('Group', [...textElements({ ...texts, ...settings }), newTimes(now)]);
}

export function newRecycleBin(uuid: string, now: number): XmlElement {
  return newGroup(uuid, Consts.Defaults.RecycleBinName, now, {
    IconID: `${Consts.Icons.TrashBin}`,
    EnableAutoType: 'false',
    EnableSearching: 'false',
  });
}

export function blankEntry(meta: XmlElement, now: number): XmlElement {
  return element('Entry', [
    ...textElements({ UUID: NO_UUID, IconID: `${Consts.Icons.Key}`, Tags: '' }),
    newTimes(now),
    ...emptyStandardFields(meta),
    element('AutoType', textElements({ Enabled: 'True', DataTransferObfuscation: '0' })),
  ]);
}
