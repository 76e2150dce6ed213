import sharp from 'sharp';

import type { Photo } from './pickers';

/** A picture file that is decoded and shrunk natively, as a phone's system does it. */
export async function loadPhoto(file: string | Uint8Array): Promise<Photo> {
  const image = sharp(file, { autoOrient: true });
  const { width, height } = (await image.metadata()).autoOrient;
  return {
    width,
    height,
    async pixels(maxSide) {
      const { data, info } = await image
        .clone()
        .resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true })
        .toColourspace('srgb')
        .ensureAlpha()
        .raw()
        .toBuffer({ resolveWithObject: true });
      return { width: info.width, height: info.height, data };
    },
  };
}
