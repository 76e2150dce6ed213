import { openSafe } from '@/core/kdbx/safe-file';

import { generateSafe } from '../../../dev/safes/generate';
import { SAMPLE_PASSWORD } from '../../../dev/safes/pack';
import { createMemoryPhone } from '../../../dev/stand-ins/memory-phone';
import { safeStore } from '../safe.store';
import { safeImportStore } from '../safe-import.store';

export const PASSWORD = { password: SAMPLE_PASSWORD };

const running = new Set();

// An open safe keeps its auto-lock timer running.
afterEach(() => {
  for (const device of running) {
    safeImportStore(device).getState().cancel();
    safeStore(device).getState().lock();
  }
  running.clear();
});

export function safeOn(device) {
  running.add(device);
  return safeStore(device).getState();
}

export async function phoneWithLockedSafe({ entries = 3, file, ...conditions } = {}) {
  const phone = createMemoryPhone(conditions);
  phone.controls.writeFile('safe/safe.1.kdbx', file ?? (await generateSafe(entries)));
  await safeOn(phone.device).loaded;
  return { ...phone, safe: () => safeOn(phone.device) };
}

export async function phoneWithOpenSafe(options) {
  const phone = await phoneWithLockedSafe(options);
  await phone.safe().unlock(PASSWORD);
  return phone;
}

export const adding = (content) => (safe) => safe.addEntries(safe.rootUuid, [content]).safe;
export const titlesOf = (safe) => safe.entries.map(({ title }) => title);

export async function titlesOn(device, credentials = PASSWORD) {
  await safeOn(device).unlock(credentials);
  return titlesOf(safeOn(device).safe);
}

export async function filesThatOpen({ device, controls }, credentials) {
  const opens = (path) =>
    openSafe(device, controls.readFile(path), credentials).then(
      () => [path],
      () => [],
    );
  return (await Promise.all(controls.filePaths().map(opens))).flat();
}

export function everythingStored({ controls }) {
  const files = controls.filePaths().map((path) => Buffer.from(controls.readFile(path)).toString());
  return JSON.stringify([files, [...controls.preferences], controls.state().keychain]);
}
