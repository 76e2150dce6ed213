import { Directory, Paths } from 'expo-file-system';

import { deleteIfPresent } from './files';

export const SHARED_FOLDER = 'export';
/** Expo's modules copy what the user picks into these, and never clean up. */
const PICKER_FOLDERS = ['DocumentPicker', 'ImagePicker', 'ImageManipulator'];

export async function deleteCacheFolder(name: string): Promise<void> {
  deleteIfPresent(new Directory(Paths.cache, name));
}

/** Removes the copies that an earlier run left. What resists is tried again at the next launch. */
export function sweepCaches(): void {
  void Promise.allSettled([SHARED_FOLDER, ...PICKER_FOLDERS].map(deleteCacheFolder));
}
