import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { Documents } from '../documents';
import { deleteCacheFolder, SHARED_FOLDER } from './caches';
import { deleteIfPresent } from './files';
import { withSystemUi } from './lifecycle';

/** At four bytes each, this many characters still fit the 255 bytes of a file name. */
const MAX_NAME_LENGTH = 63;

/** A name may come from someone else's safe, and must not lead out of the folder. */
function toFileName(name: string): string {
  const ending = [...name].slice(-MAX_NAME_LENGTH).join('');
  return ending.replace(/^\.|^$|[\0-\x1f/\\:*?"<>|[\]^]/g, '_');
}

export const documents: Documents = {
  async pick(maxBytes) {
    // A .kdbx file has no dependable type. iOS hands over a copy without being asked.
    const { assets } = await withSystemUi(() =>
      getDocumentAsync({
        type: '*/*',
        copyToCacheDirectory: Platform.OS === 'android',
      }),
    );
    const picked = assets?.[0];
    if (!picked) return { outcome: 'cancelled' };

    const copy = new File(picked.uri);
    try {
      if (copy.size > maxBytes) return { outcome: 'tooLarge' };
      return { outcome: 'picked', name: picked.name, bytes: await copy.bytes() };
    } finally {
      deleteIfPresent(copy);
    }
  },
  async share(name, bytes) {
    const copy = new File(Paths.cache, SHARED_FOLDER, toFileName(name));
    copy.create({ intermediates: true, overwrite: true });
    if (bytes.length > 0) copy.write(bytes);
    if (copy.size !== bytes.length) throw new Error('The copy to share is incomplete');
    await withSystemUi(() => shareAsync(copy.uri));
  },
  discardShared: () => deleteCacheFolder(SHARED_FOLDER),
};
