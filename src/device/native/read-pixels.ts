import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import UPNG from 'upng-js';

import type { Pixels } from '../pictures';
import { deleteIfPresent } from './files';

async function saveShrunk(uri: string, maxSide: number): Promise<File> {
  const context = ImageManipulator.manipulate(uri);
  // The picker's own idea of the size can be zero, or can ignore the rotation.
  let image = await context.renderAsync();
  try {
    const { width, height } = image;
    if (Math.max(width, height) > maxSide) {
      image.release();
      context.resize(width > height ? { width: maxSide } : { height: maxSide });
      image = await context.renderAsync();
    }
    return new File((await image.saveAsync({ format: SaveFormat.PNG })).uri);
  } finally {
    image.release();
    context.release();
  }
}

/** Expo's modules hand over only encoded files, so the pixels come by way of a PNG. */
export async function readPixels(uri: string, maxSide: number): Promise<Pixels> {
  const file = await saveShrunk(uri, maxSide);
  try {
    const png = UPNG.decode(await file.arrayBuffer());
    const [frame] = UPNG.toRGBA8(png);
    if (!frame) throw new Error('The picture has no pixels');
    return { width: png.width, height: png.height, data: new Uint8Array(frame) };
  } finally {
    deleteIfPresent(file);
  }
}
