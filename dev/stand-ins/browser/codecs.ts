import { latin1toString } from '@exodus/bytes/single-byte.js';

import type { Codecs } from '@/device/codecs';

async function convert(bytes: Uint8Array, ...steps: GenericTransformStream[]): Promise<Uint8Array> {
  const source: ReadableStream = new Blob([new Uint8Array(bytes)]).stream();
  const output = steps.reduce((stream, step) => stream.pipeThrough(step), source);
  return new Uint8Array(await new Response(output).arrayBuffer());
}

function refusePast(maxBytes: number): TransformStream<Uint8Array, Uint8Array> {
  let total = 0;
  return new TransformStream({
    transform(chunk, output) {
      total += chunk.length;
      if (total > maxBytes) throw new Error('The unpacked data is too large');
      output.enqueue(chunk);
    },
  });
}

export const browserCodecs: Codecs = {
  gzip: (bytes) => convert(bytes, new CompressionStream('gzip')),
  gunzip: (bytes, maxBytes) =>
    convert(bytes, new DecompressionStream('gzip'), refusePast(maxBytes)),
  decodeUtf8: (bytes) => new TextDecoder('utf-8', { ignoreBOM: true }).decode(bytes),
  decodeLatin1: latin1toString,
};
