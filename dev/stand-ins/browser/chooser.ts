import type { Chooser, Photo } from '../pickers';

function chooseFile(accept: string): Promise<File | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      hidden: true,
    });
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve(input.files?.[0] ?? null);
    };
    document.body.append(input);
    input.click();
  });
}

function toPhoto(bitmap: ImageBitmap): Photo {
  return {
    width: bitmap.width,
    height: bitmap.height,
    async pixels(maxSide) {
      const scale = Math.min(1, maxSide / Math.max(bitmap.width, bitmap.height));
      const width = Math.ceil(bitmap.width * scale);
      const height = Math.ceil(bitmap.height * scale);
      const context = new OffscreenCanvas(width, height).getContext('2d');
      if (!context) throw new Error('This browser has no 2D canvas');
      context.imageSmoothingQuality = 'high';
      context.drawImage(bitmap, 0, 0, width, height);
      const { buffer } = context.getImageData(0, 0, width, height).data;
      return { width, height, data: new Uint8Array(buffer) };
    },
  };
}

/** The browser's file chooser stands in for both pickers, and a download for the share sheet. */
export const browserChooser: Chooser = {
  async file() {
    const file = await chooseFile('');
    return file && { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
  },
  async photo() {
    const file = await chooseFile('image/*');
    return file && toPhoto(await createImageBitmap(file));
  },
  receive({ name, bytes }) {
    const href = URL.createObjectURL(new Blob([new Uint8Array(bytes)]));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    URL.revokeObjectURL(href);
  },
};
