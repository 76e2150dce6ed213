import {
  type RawToken,
  readName,
  readToken,
  refuseToken,
  renamed,
  STEAM_DIGITS,
  type Token,
  type TokenName,
  type TokenReading,
} from './token';
import { percentDecode, readParameters } from './uri-parameters';

export const STEAM_ISSUER = 'Steam';
const ENCODER_TYPES = new Map([
  ['steam', 'steam'],
  ['none', 'totp'],
]);
/** Keys are spaced in short groups. After a long one, a word is more likely a remark. */
const KEY_AND_MORE = /[a-z2-7]{10}\W*\s\W*\w/i;
const TRANSFER_NAME_LENGTH = 48;
const CODE_PARAMETERS = ['secret', 'algorithm', 'digits', 'period', 'counter', 'encoder'];

/** Whether a text means to set up one account, usable or not. Such a text holds a secret. */
export function isSetupCode(text: string): boolean {
  // Steam's links to games and pages share the scheme, but always have a path.
  return /^(?:(?:apple-)?otpauth:|phonefactor:|steam:\/\/[^/]*$)/i.test(text.trim());
}

/** Whether a text is one of Google Authenticator's export codes, which hold several secrets. */
export function isExportCode(text: string): boolean {
  return /^otpauth-migration:/i.test(text.trim());
}

export function parseSetupCode(text: string): TokenReading {
  const [, scheme = '', rest = ''] = /^([a-z-]+):\/\/([^]*)$/i.exec(text.trim()) ?? [];
  switch (scheme.toLowerCase()) {
    case 'otpauth':
    case 'apple-otpauth':
      return parseOtpauth(rest);
    case 'steam':
      return readToken({ type: 'steam', issuer: STEAM_ISSUER, secret: percentDecode(rest) });
    case 'phonefactor':
      return refuseToken('pushOnly');
    default:
      return refuseToken('malformed');
  }
}

/**
 * A password manager's code field: a setup code, or the bare key. The name of the item that holds
 * it fills in what the field does not say.
 */
export function parseKeyOrSetupCode(text: string, item: RawToken): TokenReading {
  if (!text.includes(':')) return readToken({ ...item, secret: text });
  const fallback = readName(item);
  return renamed(parseSetupCode(text), ({ issuer, label }) => ({
    issuer: issuer || fallback.issuer,
    label: label || fallback.label,
  }));
}

function parseOtpauth(rest: string): TokenReading {
  // Names come with "?" and "#" unescaped, so the query starts where a parameter does.
  const [, host = '', path = '', query = ''] =
    /^([^/?]*)\/?([^]*?)(?:\?(&?[\w-]+=[^]*))?$/.exec(rest) ?? [];
  const { values, conflicts } = readParameters(query.replace(/#[^#&]*$/, ''));
  const name = splitName(percentDecode(path).trim(), values.get('issuer'));
  const runsOn = KEY_AND_MORE.test(values.get('secret') ?? '');
  if (runsOn || CODE_PARAMETERS.some((parameter) => conflicts.has(parameter))) {
    return refuseToken('ambiguous', name);
  }

  const type = tokenType(host.toLowerCase(), name.issuer, values);
  if (!type) return refuseToken('type', name);
  return readToken({
    ...name,
    type,
    secret: values.get('secret'),
    algorithm: values.get('algorithm'),
    digits: values.get('digits'),
    period: values.get('period'),
    counter: values.get('counter'),
  });
}

function tokenType(host: string, issuer: string, values: Map<string, string>): string | undefined {
  if (host !== 'totp') return host;
  const encoder = values.get('encoder')?.toLowerCase();
  if (encoder) return ENCODER_TYPES.get(encoder);
  return passesForSteam(issuer, Number(values.get('digits') ?? STEAM_DIGITS)) ? 'steam' : host;
}

/** Valve's own codes say "Steam" in the issuer and nowhere else. */
function passesForSteam(issuer: string, digits: number): boolean {
  return issuer.toLowerCase() === 'steam' && digits === STEAM_DIGITS;
}

/** Splits "Issuer:Account". An issuer that is stated apart wins, and may hold a colon itself. */
export function splitName(name: string, statedIssuer?: string): TokenName {
  const colon =
    statedIssuer && name.startsWith(`${statedIssuer}:`) ? statedIssuer.length : name.indexOf(':');
  return {
    issuer: statedIssuer || name.slice(0, Math.max(colon, 0)),
    label: name.slice(colon + 1),
  };
}

/** Spells out every value, and marks Steam as KeePassXC does. */
export function toSetupUri(token: Token): string {
  const { type, issuer, label, secret, algorithm, digits, period, counter } = token;
  const names = issuer || label.includes(':') ? [issuer, label] : [label];
  const parameters = {
    secret,
    ...(issuer ? { issuer } : {}),
    algorithm,
    digits,
    ...(type === 'hotp' ? { counter } : { period }),
    ...(type === 'steam' && { encoder: 'steam' }),
    ...(type === 'totp' && passesForSteam(issuer, digits) && { encoder: 'none' }),
  };
  const path = names.map(encodeURIComponent).join(':');
  const query = Object.entries(parameters)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&');
  return `otpauth://${type === 'hotp' ? 'hotp' : 'totp'}/${path}?${query}`;
}

/** For a QR code, which holds only so much: a very long name is cut, which changes no code. */
export function toTransferUri(token: Token): string {
  const cut = (name: string): string => [...name].slice(0, TRANSFER_NAME_LENGTH).join('');
  return toSetupUri({ ...token, issuer: cut(token.issuer), label: cut(token.label) });
}
