/** One of these characters, as written or percent-encoded any number of times, as inside a link. */
function anyForm(characters: string): string {
  const codes = [...characters].map((character) => character.charCodeAt(0).toString(16));
  return `(?:[${characters.replace('\\', '\\\\')}]|%(?:25)*(?:${codes.join('|')}))`;
}

function anyOf(...patterns: string[]): RegExp {
  return new RegExp(patterns.join('|'), 'i');
}

const COLON = `\\\\?${anyForm(':')}`;
const SLASH = anyForm('/\\');
const QUOTE = anyForm('"\'');
const LONG_NAMES =
  'secret|token|pass(?:word|wort|wd|phrase|code)|pwd|psk|(?:private|preshared|api)[ _-]?key';
const SECRET_NAME = `(?:${LONG_NAMES}|(?<![a-z])(?:pass|pw|pin|key))`;

/** The start of a setup, Wi-Fi or enrollment code. A host and its port are not one. */
const SECRET_CODE = anyOf(
  `(?:otpauth(?:-migration)?|phonefactor|motp|wi-?fi ?)${COLON}(?!\\d+/)`,
  `steam${COLON}${SLASH}`,
  `${QUOTE}token${QUOTE}`,
  // Words that followed a link, and became part of it.
  `%20${SECRET_NAME}${COLON}`,
);

/** What gives a secret away in free text, or when the start of its code is missing or mistyped. */
const SECRET_LABEL = anyOf(
  `${SECRET_NAME}(?:${anyForm('"\'\\ ')}|[\\s”’]|&quot;){0,8}${anyForm(':="')}`,
  '\\{(?=[^{]*"server")',
  '\\bpasswor[dt]\\b',
  '\\bSSID\\W?[:=]',
  'offline/?\\?data=',
  '(?:^|[;:])\\s?P:',
  'PRIVATE KEY-----',
);

const SECRET_PARAMETER = new RegExp(`(${SECRET_NAME}${anyForm('=')})[^&#]+`, 'gi');
/** Base32 alone: in capitals, or in any case and in groups if a digit shows that it is no word. */
const BARE_OTP_SECRET = /^(?:[A-Z2-7]{16,}|(?=.*\d)(?:[A-Za-z2-7]{4}[ -]?){4,}[A-Za-z2-7]{0,3})=*$/;

const SCHEME_END = `(?:${COLON}${SLASH}{2,4}|https?${COLON}${SLASH}?)`;
const CREDENTIALS = `(?:[^/\\\\?#]*@|(?:(?!%2F)[^/?#&])*${anyForm('@')})`;
const INNER_CREDENTIALS = new RegExp(`(${SCHEME_END})${CREDENTIALS}`, 'gi');
const BEFORE_CREDENTIALS = anyOf(
  `${SCHEME_END}(?=${CREDENTIALS})`,
  // Where no parser would accept them: no scheme, a slash in the password, or no @ sign.
  '(?:^|[\\s/])(?!mailto:|sips?:|xmpp:|matmsg:|e-?mail:)(?=[^\\s/:]*:(?![/\\\\])\\S*@)',
  '//(?=[\\w.%+-]+:(?!\\d*(?:[/?#\\s]|$)))',
);

/** Any text, less whatever may be a secret. Where one starts, nothing after it is trusted. */
export function textWithoutSecrets(text: string): string {
  if (BARE_OTP_SECRET.test(text.trim())) return '';
  // Each sign is looked for in the whole text, since cutting at one could hide another.
  return [SECRET_CODE, SECRET_LABEL, BEFORE_CREDENTIALS]
    .map((marker) => upTo(marker, text))
    .reduce((shortest, kept) => (kept.length < shortest.length ? kept : shortest));
}

/** A canonical link, less any setup, Wi-Fi or enrollment code and any credentials that it carries. */
export function linkWithoutCodes(href: string): string {
  return upTo(SECRET_CODE, href.replace(INNER_CREDENTIALS, '$1'));
}

/** The same, and with parameters such as `token` and `password` left empty. */
export function linkWithoutSecrets(href: string): string {
  return linkWithoutCodes(href).replace(SECRET_PARAMETER, '$1');
}

function upTo(marker: RegExp, text: string): string {
  const found = marker.exec(text);
  return found ? text.slice(0, found.index + found[0].length) : text;
}
