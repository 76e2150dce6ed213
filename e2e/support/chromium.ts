import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MAC_APPS = ['Chromium', 'Google Chrome'];

export function findChromium() {
  const folders = process.env.PATH.split(delimiter);
  const found =
    process.env.CHROMIUM_PATH ??
    [
      ...NAMES.flatMap((name) => folders.map((folder) => join(folder, name))),
      ...MAC_APPS.map((name) => `/Applications/${name}.app/Contents/MacOS/${name}`),
    ].find(existsSync);
  if (!found) throw new Error('Chromium is not on the PATH. Install it, or set CHROMIUM_PATH.');
  return found;
}
