import fc from 'fast-check';
import { ProtectedValue } from 'kdbxweb';

import { AttachmentPool } from './attachment-pool';

test('a protected attachment of any length keeps its bytes and stays protected', () =>
  fc.assert(
    fc.asyncProperty(fc.uint8Array({ maxLength: 40, size: 'max' }), async (bytes) => {
      const pool = new AttachmentPool();
      pool.addWithNextId(ProtectedValue.fromBinary(bytes.slice().buffer));
      await pool.computeHashes();
      const { value } = pool.getByRef({ ref: '0' });
      expect(value).toBeInstanceOf(ProtectedValue);
      expect(value.getBinary()).toEqual(bytes);
    }),
    { seed: 1, examples: [[new Uint8Array(0)]] },
  ));
