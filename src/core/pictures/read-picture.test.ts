import { samplePictures } from '../../../dev/sample-pictures';
import { loadPhoto } from '../../../dev/stand-ins/sharp-photo';
import { decodeWithJsqr } from './decoders';
import { toGrey } from './grey-image';
import { decodePicture, readPicture } from './read-picture';

const photoOf = async (name) => loadPhoto(await samplePictures[name][1].toBuffer());

test.each(Object.entries(samplePictures))('reads %s', async (name, [texts]) => {
  expect((await decodePicture(await photoOf(name))).sort()).toEqual([...texts].sort());
});

test.each(['UTF-8', 'Latin-1'])('jsqr gives the same text in %s', async (name) => {
  const pixels = await (await photoOf(name)).pixels(1000);
  expect(decodeWithJsqr(toGrey(pixels))).toEqual(samplePictures[name][0]);
});

test.each([
  [1, 1],
  [300, 12_000],
])('a blank picture of %d by %d holds no code', async (width, height) => {
  const image = samplePictures['no code'][1].clone().resize(width, height, { fit: 'fill' });
  expect(await decodePicture(await loadPhoto(await image.toBuffer()))).toEqual([]);
});

describe("the system's decoder", () => {
  test('comes first, and its payload is taken over its display text', async () => {
    const pixels = jest.fn();
    const scan = async () => [{ data: 'Harbour tide', raw: 'WIFI:S:Harbour;P:tide;;' }];
    expect(await readPicture({ scan, pixels })).toEqual(['WIFI:S:Harbour;P:tide;;']);
    expect(pixels).not.toHaveBeenCalled();
  });

  test.each([
    ['is missing', () => Promise.reject(new Error('No Play Store'))],
    ['finds nothing', async () => []],
    ['garbles the text', async () => [{ raw: 'Gr\ufffd\ufffde aus K\ufffdln' }]],
  ])('is backed up when it %s', async (_, scan) => {
    expect(await readPicture({ ...(await photoOf('Latin-1')), scan })).toEqual(['Grüße aus Köln']);
  });
});
