import { ProtectSaltGenerator } from 'kdbxweb';

import { wasmCryptography } from '../../../../dev/stand-ins/cryptography';
import { nodeCryptography } from '../../../../dev/stand-ins/node-cryptography';
import { newHeader } from '../container/encrypt';
import { Keystream } from './keystream';

test.each(Object.entries({ nodeCryptography, wasmCryptography }))(
  'with %s the mask is kdbxweb’s, in whatever order it is asked for',
  async (_name, cryptography) => {
    const header = newHeader();
    const { protectedStreamKey, crsAlgorithm } = header;
    const reference = await ProtectSaltGenerator.create(protectedStreamKey, crsAlgorithm);
    const expected = new Uint8Array(reference.getSalt(10_000));

    const keystream = await Keystream.of(header, cryptography);
    for (const offset of [7, 2040, 9000, 0]) {
      const mask = new Uint8Array(100);
      keystream.toggleMask(mask, 0, mask.length, offset);
      expect(mask).toEqual(expected.slice(offset, offset + mask.length));
    }
  },
);
