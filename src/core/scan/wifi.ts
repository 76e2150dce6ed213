import { escaped, fieldsOf, splitEscaped, unescaped } from './escaped-text';

export interface WifiNetwork {
  ssid: string;
  security: 'open' | 'WEP' | 'WPA' | 'WPA3' | 'EAP';
  password: string;
  hidden: boolean;
}

/** Null without a network name. */
export function readWifi(code: string): WifiNetwork | null {
  const values = fieldsOf(withWholePassword(code));
  const first = (key: string): string => values(key)[0] ?? '';
  const ssid = textOf(first('S'));
  const password = textOf(first('P'));
  if (!ssid) return null;
  const security = securityOf(first('T'), first('R'), password);
  return {
    ssid,
    security,
    password: security === 'open' && /^(?:none|null|nopass)$/i.test(password) ? '' : password,
    hidden: /^true/i.test(first('H')),
  };
}

export function wifiCodeWithoutPassword({ ssid, security, hidden }: WifiNetwork): string {
  const type = security === 'open' ? 'nopass' : security;
  return `WIFI:T:${type};S:${escaped(ssid)};${hidden ? 'H:true;' : ''};`;
}

/**
 * Some generators leave a password's semicolons unescaped. A piece without a key rejoins only the
 * password: on the name, which History keeps, it could carry a secret.
 */
function withWholePassword(code: string): string {
  let inPassword = false;
  return splitEscaped(code, ';')
    .map((piece, index) => {
      const rejoins = inPassword && !/^\s*(?:[\w-]+:|$)/.test(piece);
      inPassword = rejoins || /^\s*(?:WIFI:\s*)?P:/i.test(piece);
      return index === 0 ? piece : `${rejoins ? '\\' : ''};${piece}`;
    })
    .join('');
}

/** Bare quotes around a value that looks like hex only mark it as text. */
function textOf(value: string): string {
  return unescaped(value.replace(/^"([\da-f]+)"$/i, '$1'));
}

function securityOf(type: string, transition: string, password: string): WifiNetwork['security'] {
  if (/EAP|ENTERPRISE|802\.1X/i.test(type)) return 'EAP';
  if (/WEP/i.test(type)) return 'WEP';
  // Bit 0 of the "transition disable" field forbids falling back to WPA2.
  if (parseInt(transition, 16) & 1 && password) return 'WPA3';
  if (/WPA(?!3)/i.test(type)) return 'WPA';
  if (/WPA3|SAE/i.test(type)) return 'WPA3';
  return password && !/nopass|none|open/i.test(type) ? 'WPA' : 'open';
}
