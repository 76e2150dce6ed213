import type { ScanEvent } from './camera';

/** Eight-bit RGBA rows, with transparency kept. */
export interface Pixels {
  width: number;
  height: number;
  data: Uint8Array;
}

export interface Picture {
  width: number;
  height: number;
  /** The system's decoder. It rejects on an Android phone without the Play Store. */
  scan(): Promise<ScanEvent[]>;
  /** The picture, shrunk by the system when a side is longer than `maxSide`. */
  pixels(maxSide: number): Promise<Pixels>;
  /** Deletes the picker's copy, which may show a secret. */
  discard(): Promise<void>;
}

export interface Pictures {
  /** Null when the user cancels. Needs no permission. */
  pick(): Promise<Picture | null>;
}
