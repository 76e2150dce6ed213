import { scanFromURLAsync } from 'expo-camera';
import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { Pictures } from '../pictures';
import { deleteIfPresent } from './files';
import { withSystemUi } from './lifecycle';

export const pictures: Pictures = {
  async pick() {
    const { assets } = await withSystemUi(() =>
      launchImageLibraryAsync({ mediaTypes: 'images', quality: 1 }),
    );
    if (!assets?.[0]) return null;
    const { uri, width, height } = assets[0];

    return {
      width,
      height,
      async scan() {
        const codes = await scanFromURLAsync(uri, ['qr']);
        return codes.map(({ data, raw }) => ({ data, raw }));
      },
      async pixels(maxSide) {
        const { readPixels } = await import('./read-pixels');
        return readPixels(uri, maxSide);
      },
      discard: async () => deleteIfPresent(new File(uri)),
    };
  },
};
