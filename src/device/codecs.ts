/** Conversions of large data, which are too slow in interpreted JavaScript. */
export interface Codecs {
  gzip(bytes: Uint8Array): Promise<Uint8Array>;
  /** Rejects damaged input, and output longer than `maxBytes`. */
  gunzip(bytes: Uint8Array, maxBytes: number): Promise<Uint8Array>;
  /** Keeps a byte order mark, and turns malformed bytes into U+FFFD. */
  decodeUtf8(bytes: Uint8Array): string;
  /** One character for each byte. */
  decodeLatin1(bytes: Uint8Array): string;
}
