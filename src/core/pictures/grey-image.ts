import type { Pixels } from '@/device/pictures';

/** One byte of brightness for each pixel. */
export interface GreyImage {
  width: number;
  height: number;
  data: Uint8Array;
}

/** Transparent parts turn this grey, against which black codes and white codes both stand out. */
const BACKDROP = 176;

export function toGrey({ width, height, data: rgba }: Pixels): GreyImage {
  const data = new Uint8Array(width * height);
  for (let pixel = 0, at = 0; pixel < data.length; pixel++, at += 4) {
    const brightness = (rgba[at]! + 2 * rgba[at + 1]! + rgba[at + 2]!) >> 2;
    const alpha = rgba[at + 3]!;
    data[pixel] = alpha === 255 ? brightness : BACKDROP + ((brightness - BACKDROP) * alpha) / 255;
  }
  return { width, height, data };
}

export function toRgba({ data }: GreyImage): Uint8ClampedArray {
  const pixels = new Uint32Array(data.length);
  for (let pixel = 0; pixel < data.length; pixel++) pixels[pixel] = data[pixel]! * 0x01010101;
  return new Uint8ClampedArray(pixels.buffer);
}

/** Spreads the darkest `share` of the image's range from black to white. The rest turns white. */
export function stretched(image: GreyImage, share = 1): GreyImage {
  const source = image.data;
  let darkest = 255;
  let lightest = 0;
  for (let pixel = 0; pixel < source.length; pixel++) {
    const level = source[pixel]!;
    if (level < darkest) darkest = level;
    if (level > lightest) lightest = level;
  }
  const gain = 255 / ((lightest - darkest) * share);
  const levels = Uint8ClampedArray.from({ length: 256 }, (_, level) => (level - darkest) * gain);
  const data = new Uint8Array(source.length);
  for (let pixel = 0; pixel < source.length; pixel++) data[pixel] = levels[source[pixel]!]!;
  return { ...image, data };
}

/** Twice the size, with each new pixel halfway between its neighbours. */
export function doubled({ width, height, data: source }: GreyImage): GreyImage {
  const data = new Uint8Array(4 * source.length);
  for (let y = 0, pixel = 0; y < 2 * height; y++) {
    const above = (y >> 1) * width;
    const below = Math.min((y + 1) >> 1, height - 1) * width;
    for (let x = 0; x < width; x++) {
      const next = x + 1 < width ? x + 1 : x;
      const left = source[above + x]! + source[below + x]!;
      data[pixel++] = left >> 1;
      data[pixel++] = (left + source[above + next]! + source[below + next]!) >> 2;
    }
  }
  return { width: 2 * width, height: 2 * height, data };
}

/** Each pixel as a square, inside a white margin: for a bare code with one pixel to a module. */
export function magnified({ width, height, data: source }: GreyImage, factor: number): GreyImage {
  const margin = 4 * factor;
  const size = { width: width * factor + 2 * margin, height: height * factor + 2 * margin };
  const data = new Uint8Array(size.width * size.height).fill(255);
  for (let y = 0; y < height * factor; y++) {
    const from = Math.floor(y / factor) * width;
    const to = (y + margin) * size.width + margin;
    for (let x = 0; x < width * factor; x++) data[to + x] = source[from + ((x / factor) | 0)]!;
  }
  return { ...size, data };
}
