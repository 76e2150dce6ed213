import { decodeText } from './character-sets';

test.each(['Grüße aus Köln', 'René Bär', 'fußläufig', 'ÄÖÜ', 'café', 'Éléphant'])(
  'Latin-1 %s is not taken for Shift-JIS',
  (text) => expect(decodeText(Buffer.from(text, 'latin1'))).toBe(text),
);

test.each([
  ['82b182f182c982bf82cd', 'こんにちは'],
  ['938c8b9e', '東京'],
  ['c3debbdeb2dd5152', 'ﾃﾞｻﾞｲﾝQR'],
  ['e69db1e4baac', '東京'],
])('undeclared bytes %s are %s', (hex, text) => {
  expect(decodeText(Buffer.from(hex, 'hex'))).toBe(text);
});

test('a declared character set wins, unless it is unknown', () => {
  expect(decodeText(Uint8Array.of(0xe9), 'iso-8859-7')).toBe('ι');
  expect(decodeText(Uint8Array.of(0xe9), 'no-such-set')).toBe('é');
});
