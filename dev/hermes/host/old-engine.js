// The only packaged Hermes VM is 0.12. This adds the built-ins that a phone's has gained since.

const LONE_SURROGATE = /^[\uD800-\uDFFF]$/;

globalThis.TextEncoder = class {
  encode(text = '') {
    const wellFormed = [...text]
      .map((sign) => (LONE_SURROGATE.test(sign) ? '\uFFFD' : sign))
      .join('');
    return Uint8Array.from(unescape(encodeURIComponent(wellFormed)), (byte) => byte.charCodeAt(0));
  }
};

for (const { prototype } of [Array, String, Object.getPrototypeOf(Uint8Array)]) {
  Object.defineProperty(prototype, 'at', {
    value(index) {
      return this[index < 0 ? this.length + index : index];
    },
  });
}

const BASE64 = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/';
const bitsOf = (value, width) => value.toString(2).padStart(width, '0');

globalThis.btoa = (bytes) =>
  bytes
    .replace(/[^]/g, (byte) => bitsOf(byte.charCodeAt(0), 8))
    .replace(/.{1,6}/g, (bits) => BASE64[parseInt(bits.padEnd(6, '0'), 2)])
    .padEnd(Math.ceil(bytes.length / 3) * 4, '=');

globalThis.atob = (text) => {
  const digits = text.replace(/[\t\n\f\r ]/g, '').replace(/==?$/, '');
  if (/[^A-Za-z0-9+/]/.test(digits)) throw new Error('Not a valid base64 encoded string');
  return digits
    .replace(/./g, (digit) => bitsOf(BASE64.indexOf(digit), 6))
    .replace(/.{1,8}/g, (bits) => (bits.length < 8 ? '' : String.fromCharCode(parseInt(bits, 2))));
};
