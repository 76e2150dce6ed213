export const KEY_LENGTH = 32;
export const NONCE_LENGTH = 12;

export interface GcmMessage {
  key: Uint8Array;
  nonce: Uint8Array;
  /** When encrypted, the ciphertext followed by its 16-byte tag. */
  data: Uint8Array;
  associatedData?: Uint8Array;
}

export function encryptGcm(message: GcmMessage): Promise<Uint8Array> {
  return runGcm('encrypt', message);
}

/** Null when the key is wrong or the data was changed, which look the same. */
export function decryptGcm(message: GcmMessage): Promise<Uint8Array | null> {
  return runGcm('decrypt', message).catch(() => null);
}

/** Splits the usual layout: a nonce, then the encrypted data. */
export function splitNonce(bytes: Uint8Array): Pick<GcmMessage, 'nonce' | 'data'> {
  return { nonce: bytes.subarray(0, NONCE_LENGTH), data: bytes.subarray(NONCE_LENGTH) };
}

async function runGcm(
  direction: 'encrypt' | 'decrypt',
  { key, nonce, data, associatedData }: GcmMessage,
): Promise<Uint8Array> {
  const cipherKey = await crypto.subtle.importKey('raw', new Uint8Array(key), 'AES-GCM', false, [
    direction,
  ]);
  const parameters = {
    name: 'AES-GCM',
    iv: new Uint8Array(nonce),
    ...(associatedData && { additionalData: new Uint8Array(associatedData) }),
  };
  const result = await crypto.subtle[direction](parameters, cipherKey, new Uint8Array(data));
  return new Uint8Array(result);
}
