import type { Picture } from '@/device/pictures';

import { scannedText } from '../scan/scan-event';
import { decodeWithJsqr, decodeWithQr } from './decoders';
import { doubled, type GreyImage, magnified, stretched, toGrey } from './grey-image';

// The longer side, in pixels, that the system shrinks a picture to for each kind of attempt.
const USUAL_SIDE = 1280;
const SMALL_SIDE = 720;
/** The largest code with its margin, at one pixel to a module. */
const BARE_SIDE = 185;
/** The closest look: a phone's screenshot whole, a 12 MP photo at a little over half its width. */
const MOST_PIXELS = 4_000_000;
/** `qr` refuses a longer side. */
const LONGEST_SIDE = 4096;
/** A dark theme's background is seldom as black as a code, so this much of the range parts them. */
const NEAR_BLACK = 0.06;

type Attempt = () => Promise<string[]>;

/** The texts of the codes in a picture, by the system's decoder or else by ours. */
export async function readPicture(picture: Picture): Promise<string[]> {
  const events = await picture.scan().catch(() => []);
  const texts = [...new Set(events.flatMap((event) => scannedText(event) ?? []))];
  // Android reads every character set as UTF-8, and leaves this mark where that went wrong.
  if (texts.length > 0 && !texts.some((text) => text.includes('\ufffd'))) return texts;
  const decoded = await decodePicture(picture);
  return decoded.length >= texts.length ? decoded : texts;
}

/** The JavaScript decoders alone. Tries what is cheap and likely first, and stops at a find. */
export async function decodePicture(
  picture: Pick<Picture, 'width' | 'height' | 'pixels'>,
): Promise<string[]> {
  const side = Math.max(picture.width, picture.height);
  const closeSide = Math.round(side * Math.sqrt(MOST_PIXELS / (picture.width * picture.height)));
  const shrunk = new Map<number, GreyImage>();
  const at = async (maxSide: number): Promise<GreyImage> => {
    const size = Math.min(side, maxSide, LONGEST_SIDE);
    const image = shrunk.get(size) ?? toGrey(await picture.pixels(size));
    shrunk.set(size, image);
    return image;
  };

  const attempts: (Attempt | false)[] = [
    async () => decodeWithQr(await at(USUAL_SIDE)),
    side <= BARE_SIDE && (async () => decodeWithQr(magnified(await at(side), 3))),
    async () => decodeWithQr(doubled(stretched(await at(SMALL_SIDE)))),
    async () => decodeWithQr(stretched(await at(USUAL_SIDE), NEAR_BLACK)),
    async () => decodeWithJsqr(await at(SMALL_SIDE)),
    side > USUAL_SIDE && (async () => decodeWithQr(await at(closeSide))),
  ];
  for (const attempt of attempts) {
    const texts = attempt ? await attempt() : [];
    if (texts.length > 0) return [...new Set(texts)];
  }
  return [];
}
