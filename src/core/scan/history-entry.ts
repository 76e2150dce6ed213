import { distinctWarnings } from '../links/warning';
import { contactTitle, joined } from './contact';
import type { ScanRecord } from './history';
import { type Payload, readPayload } from './payload';
import { linkWithoutSecrets, textWithoutSecrets } from './secrets';
import { writeVcard } from './vcard';
import { wifiCodeWithoutPassword } from './wifi';

export type HistoryEntry = Pick<ScanRecord, 'kind' | 'title' | 'raw' | 'secretRemoved'>;

// In a malformed Wi-Fi code the name runs on into the password field.
const RUN_ON_PASSWORD = /(?:P|\b(?:[Kp]|[Pp][Ww]|[Pp]ass|PASS))[:=][^]*/;

/**
 * What History may keep of a scan. A code that was understood is written anew from its harmless
 * fields, so nothing that the readers skipped gets through.
 */
export function historyEntry(payload: Payload): HistoryEntry {
  const { kind } = payload;
  const nameOnly = (...names: string[]): HistoryEntry => {
    const title = joined(names.map(textWithoutSecrets), ': ');
    return { kind, title, raw: title, secretRemoved: true };
  };

  switch (payload.kind) {
    case 'url': {
      const { href, host, hadCredentials } = payload.link;
      const raw = linkWithoutSecrets(href);
      return { kind, title: host, raw, secretRemoved: hadCredentials || raw !== href };
    }
    case 'contact': {
      const card = writeVcard(payload.contact);
      const raw = textWithoutSecrets(card);
      const title = textWithoutSecrets(contactTitle(payload.contact));
      return { kind, title, raw, secretRemoved: raw !== card };
    }
    case 'wifi': {
      const { network } = payload;
      const ssid = textWithoutSecrets(network.ssid.replace(RUN_ON_PASSWORD, ''));
      const raw = wifiCodeWithoutPassword({ ...network, ssid });
      return { kind, title: ssid, raw, secretRemoved: !!network.password || ssid !== network.ssid };
    }
    case 'otpauth':
      return nameOnly(payload.token.issuer, payload.token.label);
    case 'enrollment':
      return nameOnly(payload.org);
    case 'invalid':
    case 'migration':
      return nameOnly();
    case 'text': {
      const raw = textWithoutSecrets(payload.text);
      const [title = ''] = raw.trim().split(/[\r\n]/);
      return { kind, title, raw, secretRemoved: raw !== payload.text };
    }
  }
}

/** What can be shown again of a record. Null when only a name was kept. */
export function restoredPayload(record: ScanRecord, ownDomains: readonly string[]): Payload | null {
  if (record.kind === 'text') return record.raw ? { kind: 'text', text: record.raw } : null;
  const payload = readPayload(record.raw, ownDomains);
  if (payload.kind !== record.kind) return null;
  if (payload.kind !== 'url') return payload;
  // The cause of a warning, such as a name before an @ sign, may have gone with the secrets.
  const warnings = distinctWarnings([...payload.inspection.warnings, ...record.warnings]);
  return { ...payload, inspection: { ...payload.inspection, warnings } };
}
