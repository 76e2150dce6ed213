import type { Pictures } from '@/device/pictures';

/** The texts of the codes in a picture that the user picks. Null when they cancel. */
export async function importPicture(pictures: Pictures): Promise<string[] | null> {
  const picture = await pictures.pick();
  if (!picture) return null;
  try {
    const { readPicture } = await import('@/core/pictures/read-picture');
    return await readPicture(picture);
  } finally {
    await picture.discard();
  }
}
