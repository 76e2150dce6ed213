import { Directory, File, Paths } from 'expo-file-system';

import { MerlonSystem } from '../../../modules/merlon-system';
import type { Files } from '../files';

export function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

// A move changes the address of its File object, so none is kept between calls.
const fileAt = (path: string): File => new File(Paths.document, path);

export const files: Files = {
  async list(path) {
    const folder = new Directory(Paths.document, path);
    if (!folder.exists) return [];
    const entries = folder.list();
    // Android lists a folder that it cannot open as empty. Syncing opens it, and so tells.
    if (entries.length === 0) await MerlonSystem.fsync(folder.uri);
    return entries.filter((entry) => entry instanceof File).map((file) => file.name);
  },
  read: async (path) => fileAt(path).bytes(),
  async write(path, bytes) {
    const file = fileAt(path);
    const folder = file.parentDirectory;
    if (!folder.exists) {
      folder.create({ intermediates: true });
      await MerlonSystem.fsync(folder.parentDirectory.uri);
    }
    // An empty array has no address for the native side to read from.
    file.write(bytes.length > 0 ? bytes : '');
  },
  sync: (path) => MerlonSystem.fsync(Paths.join(Paths.document, path)),
  move: async (from, to) => fileAt(from).move(fileAt(to)),
  remove: async (path) => deleteIfPresent(fileAt(path)),
};
