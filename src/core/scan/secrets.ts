/** A character as written, or percent-encoded any number of times, as inside a link. */
const anyForm = (characters: string): string => {
  const codes = [...characters].map((character) => character.charCodeAt(0).toString(16));
  return `(?:[${characters.replace('\\', '\\\\')}]|%(?:25)*(?:${codes.join('|')}))`;
};

const COLON = `\\\\?${anyForm(':')}`;
const SLASHES = `${anyForm('/\\')}{2,4}`;
const SECRET_NAME =
  'secret|token|pass(?:word|wort|wd|phrase|code)|pwd|psk|(?:private|preshared|api)[ _-]?key';

const SECRET_CODE = new RegExp(
  `(?:otpauth(?:-migration)?|phonefactor|motp)${COLON}(?!\\d)|steam${COLON}${SLASHES}|wifi ?${COLON}(?!\\d+/)`,
  'i',
);
// What gives a secret away when the start of its code is missing or mistyped.
const SECRET_LABEL = new RegExp(
  [
    `(?:${SECRET_NAME})(?:${anyForm('"\'\\ ')}|[\\s”’]|&quot;){0,8}${anyForm(':=')}`,
    '["“]token["”]',
    'offline/?\\?data=',
    '(?:^|[;:])\\s?P:',
    'PRIVATE KEY-----',
  ].join('|'),
  'i',
);
const SECRET_PARAMETER = new RegExp(`((?:${SECRET_NAME})${anyForm('=')})[^&#]+`, 'gi');
const ENROLLMENT_TOKEN = new RegExp(`${anyForm('"')}token${anyForm('"')}`, 'i');
const BARE_OTP_SECRET =
  /^\s*(?:[A-Z2-7]{16,}|(?=.*\d)(?:[A-Za-z2-7]{4}[ -]?){4,}[A-Za-z2-7]*)=*\s*$/;

const CREDENTIALS = /(:\\?[/\\]{2,4}|https?:[/\\]?)[^/\\?#]*@/gi;
const ENCODED_CREDENTIALS = /(%(?:25)*2F%(?:25)*2F|%3A\/\/)(?:(?!%2F)[^/?#&])*(?:%(?:25)*40|@)/gi;
// `name:password@host` where no parser would accept it: no scheme, or a slash in the password.
const MALFORMED_CREDENTIALS =
  /(^|[\s/])(?!mailto:|sips?:|xmpp:|matmsg:|e-?mail:)[^\s/:]*:(?![/\\])\S*@/gi;

/** Any text, less whatever may be a secret. Where one starts, nothing after it is trusted. */
export function textWithoutSecrets(text: string): string {
  if (BARE_OTP_SECRET.test(text)) return '';
  const anonymous = withoutCredentials(text).replace(MALFORMED_CREDENTIALS, '$1');
  return upTo(SECRET_LABEL, upTo(SECRET_CODE, anonymous));
}

/** A canonical link, less any setup, Wi-Fi or enrollment code and any credentials that it carries. */
export function linkWithoutCodes(href: string): string {
  return upTo(ENROLLMENT_TOKEN, upTo(SECRET_CODE, withoutCredentials(href)));
}

/** The same, and with parameters such as `token` and `password` left empty. */
export function linkWithoutSecrets(href: string): string {
  return linkWithoutCodes(href).replace(SECRET_PARAMETER, '$1');
}

function withoutCredentials(text: string): string {
  return text.replace(CREDENTIALS, '$1').replace(ENCODED_CREDENTIALS, '$1');
}

function upTo(marker: RegExp, text: string): string {
  const found = marker.exec(text);
  return found ? text.slice(0, found.index + found[0].length) : text;
}
