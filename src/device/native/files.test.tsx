import { android, native } from './testing/native-side';

import { Directory, File, Paths } from 'expo-file-system';
import sharp from 'sharp';

import { sweepCaches } from './caches';
import { documents } from './documents';
import { files } from './files';
import { lifecycle } from './lifecycle';
import { pictures } from './pictures';
import { readPixels } from './read-pixels';

const bytes = Uint8Array.of(1, 2, 3);

function inCache(path, content = bytes) {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file;
}

describe('files', () => {
  test('makes a new folder durable before it writes into it', async () => {
    expect(await files.list('new')).toEqual([]);
    await files.write('new/a', bytes);
    await files.write('new/empty', new Uint8Array());
    expect(native.MerlonSystem.fsync.mock.calls).toEqual([['file:///mock/document']]);
    expect(await files.list('new')).toEqual(['a', 'empty']);
    expect(await files.read('new/empty')).toHaveLength(0);
  });

  test('removing the source of a move spares the moved file', async () => {
    await files.write('safe/1.tmp', bytes);
    await files.move('safe/1.tmp', 'safe/1.kdbx');
    await files.remove('safe/1.tmp');
    await files.sync('safe/1.kdbx');
    expect(await files.read('safe/1.kdbx')).toEqual(bytes);
    expect(native.MerlonSystem.fsync).toHaveBeenLastCalledWith('file:///mock/document/safe/1.kdbx');
  });

  test('never moves onto an existing file', async () => {
    await files.write('taken/old', bytes);
    await files.write('taken/new', Uint8Array.of(9));
    await expect(files.move('taken/new', 'taken/old')).rejects.toThrow();
    expect(await files.read('taken/old')).toEqual(bytes);
  });

  test('does not call a folder empty when it cannot be opened', async () => {
    new Directory(Paths.document, 'closed').create();
    native.MerlonSystem.fsync.mockRejectedValueOnce(new Error('EMFILE'));
    await expect(files.list('closed')).rejects.toThrow('EMFILE');
  });
});

describe('documents', () => {
  test.each([
    [3, { outcome: 'picked', name: 'Home.kdbx', bytes }],
    [2, { outcome: 'tooLarge' }],
  ])("with a limit of %d bytes, deletes the picker's only copy", async (limit, result) => {
    const copy = inCache('DocumentPicker/1.kdbx');
    const { getDocumentAsync } = native.ExpoDocumentPicker;
    getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri: copy.uri, name: 'Home.kdbx' }] });
    expect(await documents.pick(limit)).toEqual(result);
    expect(copy.exists).toBe(false);
    // Without a copy Android would give the address of the user's own file.
    expect(getDocumentAsync.mock.calls[0][0].copyToCacheDirectory).toBe(android);
  });

  test('reports a cancelled picker', async () => {
    expect(await documents.pick(3)).toEqual({ outcome: 'cancelled' });
  });

  test.each([
    ['Home 100% #1.kdbx', 'Home 100% #1.kdbx'],
    ['../../document/safe/1.kdbx', '_._.._document_safe_1.kdbx'],
    ['', '_'],
    [`${'🔑'.repeat(300)}.pdf`, `${'🔑'.repeat(59)}.pdf`],
  ])('shares a copy inside its own folder, until it is discarded (%#)', async (name, shown) => {
    const sharing = documents.share(name, bytes);
    expect(lifecycle.systemUiOpen()).toBe(true);
    await sharing;
    const copy = new File(native.ExpoSharing.shareAsync.mock.calls[0][0]);
    expect([copy.parentDirectory.name, copy.name]).toEqual(['export', shown]);
    expect(await copy.bytes()).toEqual(bytes);
    await documents.discardShared();
    expect(copy.exists).toBe(false);
  });

  test('shares nothing after a short write', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {});
    await expect(documents.share('Home.kdbx', bytes)).rejects.toThrow('incomplete');
    expect(native.ExpoSharing.shareAsync).not.toHaveBeenCalled();
  });
});

describe('pictures', () => {
  test("passes on only a code's text, and deletes the picker's copy", async () => {
    const copy = inCache('ImagePicker/1.heic');
    const code = { data: 'Home hunter2', raw: 'WIFI:S:Home;P:hunter2;;' };
    native.ExponentImagePicker.launchImageLibraryAsync.mockResolvedValueOnce({
      assets: [{ uri: copy.uri, width: 30, height: 60 }],
    });
    native.ExpoCamera.scanFromURLAsync.mockResolvedValueOnce([
      { ...code, type: 256, extra: { password: 'hunter2' } },
    ]);
    const picture = await pictures.pick();
    expect(await picture.scan()).toEqual([code]);
    await picture.discard();
    expect(copy.exists).toBe(false);
    expect(await pictures.pick()).toBeNull();
  });

  test.each([
    { space: 'srgb', maxSide: 100, size: [30, 60] },
    { space: 'srgb', maxSide: 20, size: [10, 20] },
    // What an iPhone with a wide-colour screen saves.
    { space: 'rgb16', maxSide: 20, size: [10, 20] },
    { space: 'b-w', maxSide: 20, size: [10, 20] },
  ])('reads pixels and leaves no file: %j', async ({ space, maxSide, size }) => {
    let shape = { width: 30, height: 60 };
    let saved;
    async function saveAsync() {
      const image = sharp({ create: { ...shape, channels: 4, background: '#ffffff80' } });
      saved = inCache('ImageManipulator/1.png', await image.toColourspace(space).png().toBuffer());
      return { uri: saved.uri };
    }
    native.ExpoImageManipulator.manipulate.mockReturnValueOnce({
      resize: ({ height }) => (shape = { width: height / 2, height }),
      renderAsync: async () => ({ ...shape, saveAsync, release() {} }),
      release() {},
    });

    const { width, height, data } = await readPixels('file:///photo.heic', maxSide);
    expect([width, height, data.length]).toEqual([...size, size[0] * size[1] * 4]);
    expect([...data.slice(-4)]).toEqual([255, 255, 255, 128]);
    expect(saved.exists).toBe(false);
  });
});

test('a launch sweeps away the copies of an earlier run, and nothing else', () => {
  const folders = ['DocumentPicker', 'ImagePicker', 'ImageManipulator', 'export', 'fonts'];
  const copies = folders.map((folder) => inCache(`${folder}/left`));
  sweepCaches();
  expect(copies.map((copy) => copy.exists)).toEqual([false, false, false, false, true]);
});
