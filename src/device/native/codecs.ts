import { bufferToString, toArrayBuffer } from 'react-native-quick-crypto';

import { MerlonSystem } from '../../../modules/merlon-system';
import type { Codecs } from '../codecs';

export const codecs: Codecs = {
  gzip: (bytes) => MerlonSystem.gzip(bytes),
  gunzip: (bytes, maxBytes) => MerlonSystem.gunzip(bytes, maxBytes),
  decodeUtf8: (bytes) => bufferToString(toArrayBuffer(bytes), 'utf8'),
};
