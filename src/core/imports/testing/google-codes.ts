import { Secret } from 'otpauth';

import type { Token } from '../../otp/token';

function varint(value: number): number[] {
  const bytes = [];
  let rest = BigInt.asUintN(64, BigInt(value));
  for (; rest > 0x7fn; rest >>= 7n) bytes.push(Number(rest & 0x7fn) | 0x80);
  return [...bytes, Number(rest)];
}

export function field(number: number, value: number | Iterable<number>): number[] {
  if (typeof value === 'number') return [number << 3, ...varint(value)];
  const bytes = [...value];
  return [(number << 3) | 2, ...varint(bytes.length), ...bytes];
}

export function accountFields(token: Token): number[] {
  return [
    field(1, Secret.fromBase32(token.secret).bytes),
    field(2, Buffer.from(token.label)),
    field(3, Buffer.from(token.issuer)),
    field(4, { SHA1: 1, SHA256: 2, SHA512: 3 }[token.algorithm]),
    field(5, token.digits === 8 ? 2 : 1),
    field(6, token.type === 'hotp' ? 1 : 2),
    field(7, token.counter),
  ].flat();
}

export function exportCode(bytes: number[]): string {
  const data = encodeURIComponent(Buffer.from(bytes).toString('base64'));
  return `otpauth-migration://offline?data=${data}`;
}

/** The codes that Google Authenticator would show, written without the reader's protobuf library. */
export function googleCodes(tokens: Token[], batch = -2_000_000_001): string[] {
  const total = Math.ceil(tokens.length / 10);
  return Array.from({ length: total }, (_, index) => {
    const ten = tokens.slice(index * 10, index * 10 + 10);
    const numbering = [field(2, 1), field(3, total), field(4, index), field(5, batch)];
    return exportCode([...ten.map((each) => field(1, accountFields(each))), ...numbering].flat());
  });
}
