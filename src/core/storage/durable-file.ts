import { Mutex } from 'async-mutex';

import type { Device } from '@/device/device';

import { asideSeries, asideTimes, type NumberedFile } from './generation-names';
import { Generations } from './generations';

/** Generations are stored as `<folder>/<name>.<number>.<extension>`. */
export interface FilePlace {
  folder: string;
  name: string;
  extension: string;
}

/** When the file that made way was set aside, or null if there was none. */
export type SetAsideTime = number | null;

export interface Loaded<Value> {
  value: Value;
  /** The newest generation was damaged and has been set aside. The user must be told. */
  fellBack: boolean;
}

/**
 * A file that survives a crash at any step of a save. The phone has no atomic overwrite, so each
 * save is a new numbered generation. Calls run one at a time, in order: make one per place.
 */
export class DurableFile {
  private readonly generations: Generations;

  constructor(
    private readonly device: Pick<Device, 'files' | 'clock'>,
    private readonly place: FilePlace,
    private readonly queue = new Mutex(),
  ) {
    this.generations = new Generations(device.files, place.folder, place.extension);
  }

  /** Rejects when the folder cannot be read, which is not the same as having no file. */
  exists(): Promise<boolean> {
    return this.queue.runExclusive(async () => (await this.saved()).length > 0);
  }

  /** The newest generation as it is, damaged or not. */
  readNewest(): Promise<Uint8Array | null> {
    return this.queue.runExclusive(async () => {
      const [newest] = await this.saved();
      return newest ? this.generations.read(newest) : null;
    });
  }

  /**
   * Opens the newest generation, and an older one only after an error that `isDamage` accepts,
   * which a wrong password never is. When none opens, rejects with the newest one's error.
   */
  load<Value>(
    open: (bytes: Uint8Array) => Promise<Value>,
    isDamage: (error: unknown) => boolean,
  ): Promise<Loaded<Value> | null> {
    return this.queue.runExclusive(async () => {
      const saved = await this.saved();
      const errors: unknown[] = [];
      for (const [age, generation] of saved.entries()) {
        const [opened] = await Promise.allSettled([open(await this.generations.read(generation))]);
        if (opened.status === 'fulfilled') {
          await this.moveAside(saved.slice(0, age));
          await this.generations.tidyAfter(generation);
          return { value: opened.value, fellBack: age > 0 };
        }
        if (!isDamage(opened.reason)) throw opened.reason;
        errors.push(opened.reason);
      }
      if (errors.length > 0) throw errors[0];
      return null;
    });
  }

  /** Resolves once the bytes are on the disk. After a rejection the file is as it was. */
  save(bytes: Uint8Array): Promise<void> {
    return this.queue.runExclusive(async () => this.generations.tidyAfter(await this.write(bytes)));
  }

  /** Saves, and removes every earlier generation, since those still open with an old password. */
  saveAndDropOlder(bytes: Uint8Array): Promise<void> {
    return this.queue.runExclusive(async () => {
      const staged = await this.generations.stage(this.place.name, bytes);
      await this.generations.markFloor(staged);
      const first = await this.generations.commit(staged);
      // The change holds from here on, with or without room for a second copy to fall back on.
      await this.generations.tidyAfter(await this.write(bytes).catch(() => first));
    });
  }

  /** Sets the present file aside, but only once its replacement is on the disk. */
  replace(bytes: Uint8Array): Promise<SetAsideTime> {
    return this.queue.runExclusive(async () => {
      const staged = await this.generations.stage(this.place.name, bytes);
      const time = await this.moveAside(await this.saved());
      try {
        await this.generations.tidyAfter(await this.generations.commit(staged));
        return time;
      } catch (error) {
        const moved = time === null ? [] : await this.generations.of(asideSeries(time));
        await this.generations.moveTo(this.place.name, moved);
        throw error;
      }
    });
  }

  async setAside(): Promise<void> {
    await this.queue.runExclusive(async () => this.moveAside(await this.saved()));
  }

  /** The times at which files were set aside, latest first. A time also names its file. */
  listSetAside(): Promise<number[]> {
    return this.queue.runExclusive(async () => asideTimes(await this.generations.all()));
  }

  setAsideAt(time: number): DurableFile {
    return new DurableFile(this.device, { ...this.place, name: asideSeries(time) }, this.queue);
  }

  /** Swaps the present file, if there is one, for one that was set aside. */
  bringBack(time: number): Promise<SetAsideTime> {
    return this.queue.runExclusive(async () => {
      const returning = await this.generations.of(asideSeries(time));
      if (returning.length === 0) throw new Error('Nothing was set aside at that time.');
      const leaving = await this.moveAside(await this.saved());
      await this.generations.moveTo(this.place.name, returning);
      return leaving;
    });
  }

  remove(): Promise<void> {
    return this.queue.runExclusive(async () =>
      this.generations.remove((await this.saved()).reverse()),
    );
  }

  private saved(): Promise<NumberedFile[]> {
    return this.generations.of(this.place.name);
  }

  private async write(bytes: Uint8Array): Promise<NumberedFile> {
    return this.generations.commit(await this.generations.stage(this.place.name, bytes));
  }

  private async moveAside(newestFirst: NumberedFile[]): Promise<SetAsideTime> {
    if (newestFirst.length === 0) return null;
    const taken = asideTimes(await this.generations.all());
    let time = Math.max(0, Math.floor(this.device.clock.now()));
    while (taken.includes(time)) time++;
    // The newest leaves last, so that a crash never makes an older generation the current one.
    await this.generations.moveTo(asideSeries(time), [...newestFirst].reverse());
    return time;
  }
}
