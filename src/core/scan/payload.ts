import type { CanonicalUrl } from '@merlon/protocol/canonical-url';
import { enrollmentCodeSchema } from '@merlon/protocol/managed';

import { type Inspection, inspectLink } from '../links/inspection';
import { isExportCode, isSetupCode, parseSetupCode } from '../otp/setup-uri';
import type { Token, TokenFault } from '../otp/token';
import type { Contact } from './contact';
import { readLinkCode } from './link-code';
import { readMecard } from './mecard';
import { readVcard } from './vcard';
import { readWifi, type WifiNetwork } from './wifi';

export type Payload =
  | { kind: 'url'; link: CanonicalUrl; inspection: Inspection }
  | { kind: 'contact'; contact: Contact }
  | { kind: 'wifi'; network: WifiNetwork }
  | { kind: 'otpauth'; code: string; token: Token }
  /** A setup code that cannot be used. */
  | { kind: 'invalid'; fault: TokenFault }
  /** Accounts exported from Google Authenticator. */
  | { kind: 'migration'; code: string }
  | { kind: 'enrollment'; code: string; org: string }
  | { kind: 'text'; text: string };

/** Sorts a scanned text into its kind. Whatever cannot be read as another kind is text. */
export function readPayload(text: string, ownDomains: readonly string[] = []): Payload {
  // Generators add byte order marks, line breaks and control characters. A last space may be data.
  const code = text.replace(/^[\0-\x20\s]+|[\0-\x1f]+$/g, '');
  return readCode(code, ownDomains) ?? { kind: 'text', text };
}

function readCode(code: string, ownDomains: readonly string[]): Payload | null {
  if (isSetupCode(code)) {
    const reading = parseSetupCode(code);
    return reading.ok
      ? { kind: 'otpauth', code, token: reading.token }
      : { kind: 'invalid', fault: reading.fault };
  }
  if (isExportCode(code)) return { kind: 'migration', code };
  if (code.startsWith('{')) return readEnrollment(code);
  if (/^WIFI:/i.test(code)) {
    const network = readWifi(code);
    return network && { kind: 'wifi', network };
  }
  if (/^(?:MECARD:|BEGIN: ?VCARD)/i.test(code)) {
    const contact = /^MECARD/i.test(code) ? readMecard(code) : readVcard(code);
    return contact && { kind: 'contact', contact };
  }
  const link = readLinkCode(code);
  return link && { kind: 'url', link, inspection: inspectLink(link, ownDomains) };
}

function readEnrollment(code: string): Payload | null {
  try {
    return { kind: 'enrollment', code, org: enrollmentCodeSchema.parse(JSON.parse(code)).org };
  } catch {
    return null;
  }
}
