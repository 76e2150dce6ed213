import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const WIDTH = 640;
const HEIGHT = 480;
const HEADER = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;

/** A one-frame video that Chromium plays as its camera, reading the file anew for each frame. */
export function createCameraFile() {
  const folder = mkdtempSync(join(tmpdir(), 'merlon-camera-'));
  const path = join(folder, 'camera.y4m');
  const grey = () => Buffer.alloc(WIDTH * HEIGHT * 1.5, 128);
  const write = (frame, flag) =>
    writeFileSync(path, Buffer.concat([Buffer.from(HEADER), frame]), { flag });
  write(grey(), 'w');

  return {
    chromiumArguments: [
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream',
      `--use-file-for-fake-video-capture=${path}`,
    ],
    /** Holds up a QR code of the text, or nothing. */
    async show(text) {
      const { default: encodeQr } = await import('qr');
      const modules = text === null ? [] : encodeQr(text, 'raw', { border: 4 });
      const scale = Math.max(3, Math.floor(180 / modules.length));
      const [left, top] = [WIDTH, HEIGHT].map((side) => (side - modules.length * scale) >> 1);
      const frame = grey();
      modules.forEach((row, y) =>
        row.forEach((dark, x) => {
          for (let line = 0; line < scale; line++) {
            const start = (top + y * scale + line) * WIDTH + left + x * scale;
            frame.fill(dark ? 30 : 220, start, start + scale);
          }
        }),
      );
      // In place, because Chromium keeps the file open.
      write(frame, 'r+');
    },
    remove: () => rmSync(folder, { recursive: true }),
  };
}
