import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { nodeDevice } from '../../../../dev/node-device';
import { generateSafe } from '../../../../dev/safes/generate';
import { packSafe, SAMPLE_PASSWORD } from '../../../../dev/safes/pack';
import { openSafe } from '../safe-file';

export const NOW = Date.UTC(2024, 5, 1);

export const fixture = (name) => readFileSync(join(__dirname, '../fixtures', name));

/** `clock.time` is the phone's time, for the test to set. */
export function open(file, { clock = { time: NOW }, ...credentials } = {}) {
  const device = { ...nodeDevice, clock: { ...nodeDevice.clock, now: () => clock.time } };
  return openSafe(device, file, { password: SAMPLE_PASSWORD, ...credentials });
}

export const openGenerated = async (count, options?) => open(await generateSafe(count), options);
export const openXml = async (xml, options?) => open(await packSafe(xml, options));

export async function reopened(key, safe) {
  return (await key.open(await key.encrypt(safe))).safe;
}

export const uuidNumber = (number) => Buffer.alloc(16, number).toString('base64');

export const fieldXml = (name, value) =>
  `<String><Key>${name}</Key><Value>${value}</Value></String>`;

export const entryXml = (number, title, rest = '') =>
  `<Entry><UUID>${uuidNumber(number)}</UUID>${fieldXml('Title', title)}${rest}</Entry>`;

export const safeXml = (members, meta = '') =>
  `<KeePassFile><Meta>${meta}</Meta><Root><Group><UUID>${uuidNumber(255)}</UUID>` +
  `<Name>Root</Name>${members}</Group></Root></KeePassFile>`;

export const titles = (entries) => entries.map(({ title }) => title);

export function entryTitled(safe, title) {
  return safe.entry(safe.entries.find((entry) => entry.title === title)?.uuid);
}

export const failsWith = (code) => expect.objectContaining({ name: 'SafeError', code });
