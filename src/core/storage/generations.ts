import { sameBytes } from '@/core/bytes';
import type { Files } from '@/device/files';

import { fileName, type NumberedFile, numberedFiles } from './generation-names';

const STAGED = 'tmp';
/** An empty file saying that the generations below its number must go, even after a crash. */
const FLOOR = 'floor';
const GENERATIONS_KEPT = 2;

/** Hashing is native, while comparing a large file byte by byte would be interpreted. */
function digestOf(bytes: Uint8Array): Promise<ArrayBuffer> {
  return crypto.subtle.digest('SHA-256', bytes as Uint8Array<ArrayBuffer>);
}

/** The single steps of the save protocol. The caller runs one at a time. */
export class Generations {
  constructor(
    private readonly files: Files,
    private readonly folder: string,
    private readonly extension: string,
  ) {}

  async all(): Promise<NumberedFile[]> {
    return (await this.listing()).filter(({ suffix }) => suffix === this.extension);
  }

  /** Newest first. */
  async of(series: string): Promise<NumberedFile[]> {
    return (await this.all()).filter((file) => file.series === series);
  }

  read(file: NumberedFile): Promise<Uint8Array> {
    return this.files.read(this.path(file));
  }

  /** Puts the bytes on the disk, verified, under a name that no reader takes. */
  async stage(series: string, bytes: Uint8Array): Promise<NumberedFile> {
    const highest = (await this.listing()).find((file) => file.series === series);
    const staged = { series, number: (highest?.number ?? 0) + 1, suffix: STAGED };
    await this.removingOnFailure(staged, async () => {
      await this.files.write(this.path(staged), bytes);
      const [wanted, written] = [await digestOf(bytes), await digestOf(await this.read(staged))];
      if (!sameBytes(wanted, written)) throw new Error('The file was written short.');
      await this.files.sync(this.path(staged));
    });
    return staged;
  }

  markFloor(staged: NumberedFile): Promise<void> {
    return this.files.write(this.path({ ...staged, suffix: FLOOR }), new Uint8Array());
  }

  async commit(staged: NumberedFile): Promise<NumberedFile> {
    const saved = { ...staged, suffix: this.extension };
    await this.removingOnFailure(saved, async () => {
      await this.files.move(this.path(staged), this.path(saved));
      await this.files.sync(this.folder);
    });
    return saved;
  }

  /** Removes what a good generation makes needless. What stays behind goes the next time. */
  async tidyAfter(good: NumberedFile): Promise<void> {
    try {
      const present = (await this.listing()).filter(({ series }) => series === good.series);
      const saved = present.filter(({ suffix }) => suffix === this.extension);
      const floors = present.filter(({ suffix }) => suffix === FLOOR);
      const floor = saved.find((file) => floors.some(({ number }) => number === file.number));
      await this.remove([
        ...present.filter(({ suffix }) => suffix === STAGED),
        ...saved.filter(
          (file, age) => age >= GENERATIONS_KEPT || file.number < (floor?.number ?? 0),
        ),
        ...floors,
      ]);
    } catch {
      // The data is saved, so this is no failure of the save.
    }
  }

  async moveTo(series: string, moved: NumberedFile[]): Promise<void> {
    for (const file of moved) {
      await this.files.move(this.path(file), this.path({ ...file, series }));
      await this.files.sync(this.folder);
    }
  }

  async remove(removed: NumberedFile[]): Promise<void> {
    for (const file of removed) await this.files.remove(this.path(file));
    if (removed.length > 0) await this.files.sync(this.folder);
  }

  private async removingOnFailure(file: NumberedFile, step: () => Promise<void>): Promise<void> {
    try {
      await step();
    } catch (error) {
      await this.remove([file]).catch(() => undefined);
      throw error;
    }
  }

  private async listing(): Promise<NumberedFile[]> {
    return numberedFiles(await this.files.list(this.folder));
  }

  private path(file: NumberedFile): string {
    return `${this.folder}/${fileName(file)}`;
  }
}
