import type { ScanEvent } from '@/device/camera';
import type { Documents } from '@/device/documents';
import type { Picture, Pictures } from '@/device/pictures';

import type { PhoneStore } from './phone-state';
import type { SystemUi } from './system-ui';

export interface NamedFile {
  name: string;
  bytes: Uint8Array;
}

export interface Photo extends Pick<Picture, 'width' | 'height' | 'pixels'> {
  /** What the system's decoder finds. Without it the decoder rejects, as on some Android phones. */
  systemScan?: ScanEvent[];
}

/** The user's part in a picker or share sheet. Null cancels. */
export interface Chooser {
  file(): Promise<NamedFile | null>;
  photo(): Promise<Photo | null>;
  receive(file: NamedFile): void;
}

async function inSheet<Choice>(systemUi: SystemUi, choice: Promise<Choice>): Promise<Choice> {
  await systemUi.show('sheet', choice);
  return choice;
}

export function createDocuments(
  phone: PhoneStore,
  systemUi: SystemUi,
  chooser: Chooser,
): Documents {
  return {
    async pick(maxBytes) {
      const file = await inSheet(systemUi, chooser.file());
      if (!file) return { outcome: 'cancelled' };
      if (file.bytes.length > maxBytes) return { outcome: 'tooLarge' };
      return { outcome: 'picked', name: file.name, bytes: new Uint8Array(file.bytes) };
    },
    async share(name, bytes) {
      chooser.receive({ name, bytes: new Uint8Array(bytes) });
      phone.setState(({ sharedCopies }) => ({ sharedCopies: sharedCopies + 1 }));
      await systemUi.show('sheet');
    },
    discardShared: async () => phone.setState({ sharedCopies: 0 }),
  };
}

export function createPictures(phone: PhoneStore, systemUi: SystemUi, chooser: Chooser): Pictures {
  const countCopies = (change: number): void =>
    phone.setState(({ pictureCopies }) => ({ pictureCopies: pictureCopies + change }));

  return {
    async pick() {
      const photo = await inSheet(systemUi, chooser.photo());
      if (!photo) return null;
      countCopies(1);
      let discarded = false;
      return {
        width: photo.width,
        height: photo.height,
        async scan() {
          if (discarded || !photo.systemScan) throw new Error('The picture cannot be scanned');
          return photo.systemScan;
        },
        async pixels(maxSide) {
          if (discarded) throw new Error('The picture was discarded');
          return photo.pixels(maxSide);
        },
        async discard() {
          if (!discarded) countCopies(-1);
          discarded = true;
        },
      };
    },
  };
}
