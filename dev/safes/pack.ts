import { Consts, Int64, type KdbxHeader, ProtectedValue, VarDictionary } from 'kdbxweb';

import { joinBytes } from '@/core/bytes';
import { candidateKeys } from '@/core/kdbx/container/credentials';
import { encrypt, newHeader } from '@/core/kdbx/container/encrypt';
import { deriveFileKeys } from '@/core/kdbx/container/file-keys';
import { required } from '@/core/kdbx/errors';
import { Pacer } from '@/core/kdbx/pacer';
import { Keystream } from '@/core/kdbx/xml/keystream';

import { nodeDevice } from '../node-device';

export const SAMPLE_PASSWORD = 'correct horse';

export interface PackOptions {
  password?: string | null;
  keyFile?: Uint8Array;
  /** The XML refers to them by their index. */
  attachments?: Uint8Array[];
  adjustHeader?: (header: KdbxHeader) => void;
}

/** Stands for a protected value's text until `packSafe` masks it. */
export function toMask(secret: string): string {
  return `«${Buffer.from(secret).toString('hex')}»`;
}

export function setKdfValue(header: KdbxHeader, name: string, value: number): void {
  const { UInt32, UInt64 } = VarDictionary.ValueType;
  if (name === 'P' || name === 'V') header.kdfParameters?.set(name, UInt32, value);
  else header.kdfParameters?.set(name, UInt64, Int64.from(value));
}

/** Any text as the XML of a KDBX 4 file whose key takes no time to derive. */
export async function packSafe(xml: string, options: PackOptions = {}): Promise<Uint8Array> {
  const { password = SAMPLE_PASSWORD, keyFile, attachments = [], adjustHeader } = options;
  const header = newHeader();
  header.setKdf(Consts.KdfId.Aes);
  setKdfValue(header, 'R', 1);
  adjustHeader?.(header);

  const keystream = await Keystream.of(header, nodeDevice.cryptography);
  let offset = 0;
  const masked = xml.replace(/«([\da-f]*)»/g, (_, hex: string) => {
    const bytes = Buffer.from(hex, 'hex');
    keystream.toggleMask(bytes, 0, bytes.length, offset);
    offset += bytes.length;
    return bytes.toString('base64');
  });
  const binaries = attachments.map((bytes, index) => ({
    hash: String(index),
    value: ProtectedValue.fromBinary(Uint8Array.from(bytes).buffer),
  }));

  const masterKey = required((await candidateKeys({ password, keyFile })).at(-1));
  const keys = await deriveFileKeys(masterKey, header, {
    ...nodeDevice,
    pacer: new Pacer(Infinity),
  });
  const appendTo = (start: ArrayBuffer): Uint8Array => joinBytes([start, Buffer.from(masked)]);
  return encrypt({ appendTo, binaries }, header, keys, nodeDevice);
}
