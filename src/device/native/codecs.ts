import { bufferToString } from 'react-native-quick-crypto';

import { MerlonSystem } from '../../../modules/merlon-system';
import type { Codecs } from '../codecs';

const decode = ({ buffer, byteOffset, length }: Uint8Array, encoding: string): string =>
  bufferToString(buffer as ArrayBuffer, encoding, byteOffset, byteOffset + length);

export const codecs: Codecs = {
  gzip: (bytes) => MerlonSystem.gzip(bytes),
  gunzip: (bytes, maxBytes) => MerlonSystem.gunzip(bytes, maxBytes),
  decodeUtf8: (bytes) => decode(bytes, 'utf8'),
  decodeLatin1: (bytes) => decode(bytes, 'latin1'),
};
