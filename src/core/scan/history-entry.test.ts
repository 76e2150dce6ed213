import fc from 'fast-check';

import { historyEntry, restoredPayload } from './history-entry';
import { readPayload } from './payload';

const KEY = 'JBSWY3DPEHPK3PXP';
const WORD = 'tide-pool-555';
const SETUP = `otpauth://totp/Example:ana?secret=${KEY}&issuer=Example`;
const CODES = [
  SETUP,
  `otpauth-migration://offline?data=${WORD}`,
  `WIFI:T:WPA;S:Harbour;P:${WORD};;`,
  `{"server":"https://mdm.example","token":"${WORD}","org":"Example"}`,
  `https://ana:${WORD}@example.com/`,
];

const entryOf = (text) => historyEntry(readPayload(text));

function expectNoSecret(text) {
  const payload = readPayload(text);
  const kept = JSON.stringify([historyEntry(payload), payload.inspection?.warnings]);
  expect(kept).not.toMatch(new RegExp(`${KEY}|${WORD}`, 'i'));
}

test.each([
  ...CODES,
  KEY,
  KEY.toLowerCase(),
  `steam://${KEY}`,
  `otpauth://totp/${KEY}?secret=${KEY}`,
  `otpauth://totp/ana&secret=${KEY}`,
  `phonefactor://activate_account?code=${WORD}`,
  `WIFI:T:WPA;P:${WORD};;`,
  `WIFI:Harbour;${WORD}`,
  `WIFI:S:Harbour\\;P:${WORD};;`,
  `WIFI:S:Harbour,T:WPA,P:${WORD}`,
  `WIFI:S:Harbour;PW:${WORD};;`,
  `WIFI:S:Harbour;P:first;${WORD};;`,
  `Network: Harbour\nPassword: ${WORD}`,
  ...['Key:', 'Pass:', 'PW =', 'WPA key:', 'Password', 'Password/PIN:'].map(
    (label) => `Harbour\n${label} ${WORD}`,
  ),
  `SSID: Harbour\nClave: ${WORD}`,
  `{"name":"Harbour","pass":"${WORD}"}`,
  `WIFI:S:Harbour,T:WPA,K:${WORD}`,
  `https://example.com/login?user=ana&pw=${WORD}`,
  `https://example.com/login\nUser: ana\nPassword: ${WORD}`,
  `https://example.com/login User: ana Password: ${WORD}`,
  `password:a@${WORD}`,
  `WIFI:T:WPA;P:a@${WORD};;`,
  `Wi-Fi: Harbour / ${WORD}`,
  `{'server':'https://mdm.example','token':'${WORD}'}`,
  `{“token”: “${WORD}”}`,
  `[Interface]\nPrivateKey = ${WORD}`,
  `ftp://ana:${WORD}@example.com/`,
  `ana:${WORD}@example.com/files`,
  `https://${WORD}@example.com/`,
  `https://ana:${WORD}/x@example.com/`,
  `https://ana:${WORD}@example.com:555555/`,
  `https://example.com/reset?token=${WORD}&lang=en`,
  `https://example.com/#access_token=${WORD}`,
  `https://example.com/go?to=https://ana:${WORD}@example.org/`,
  `BEGIN:VCARD\nFN:Ada\nNOTE:door code ${WORD}\nURL:https://a:${WORD}@example.com\nEND:VCARD`,
  `MECARD:N:Ada;ORG:${SETUP};;`,
])('History keeps no secret of %j', expectNoSecret);

describe.each(CODES)('%s', (code) => {
  test('is stripped wherever it is embedded', () => {
    const encoded = encodeURIComponent(code);
    expectNoSecret(`Scan this: ${code} thanks`);
    expectNoSecret(JSON.stringify({ code }));
    expectNoSecret(`app://open?code=${encoded}`);
    expectNoSecret(`https://example.com/qr?text=${code}`);
    expectNoSecret(`https://example.com/qr#${encoded}`);
    expectNoSecret(`https://example.com/qr?text=${encodeURIComponent(encoded)}`);
  });

  test('is stripped when it is cut short', () => {
    for (let end = 0; end < code.length; end++) expectNoSecret(code.slice(0, end));
  });

  test('is stripped with any one character missing', () => {
    for (let at = 0; at < code.length; at++) expectNoSecret(code.slice(0, at) + code.slice(at + 1));
  });
});

test.each([
  'Table 5',
  'mailto:ada@example.com',
  'Doors open at 19:30, ask ada@example.com',
  'https://example.com/@ada?next=/wifi&t=5#top',
  'https://guestwifi:8443/login',
  '4006381333931',
  'steam is hot',
  'Turkey: 12.50',
])('%j is kept whole', (text) => {
  expect(entryOf(text)).toMatchObject({ raw: text, secretRemoved: false });
});

describe('a reopened record', () => {
  const reopened = (text) => {
    const warnings = readPayload(text).inspection?.warnings ?? [];
    return restoredPayload({ ...entryOf(text), warnings }, []);
  };

  test.each(['WPA', 'WPA3', 'WEP', 'EAP'])('has a %s network without its password', (security) => {
    expect(reopened(`WIFI:T:${security};S:Shop\\:2;P:${WORD};H:true;;`).network).toEqual({
      ssid: 'Shop:2',
      security,
      password: '',
      hidden: true,
    });
  });

  test('still warns about the name before the @ sign', () => {
    expect(reopened('https://paypal.com@bad.test/').inspection.warnings).toEqual([
      { reason: 'credentials', domain: 'bad.test' },
    ]);
  });

  test('has only the name of a setup code', () => {
    expect(entryOf(SETUP).title).toBe('Example: ana');
    expect(reopened(SETUP)).toBeNull();
  });

  test('never fails, whatever was scanned', () => {
    const piece = fc.constantFrom(
      ...['WIFI:', 'MECARD:', 'BEGIN:VCARD\n', 'https://', 'otpauth://totp/', 'S:', 'N:', 'FN'],
      ...[';QUOTED-PRINTABLE', ';CHARSET=x', '=C3', '%', 'a.test', '\ud800', ...';:\\,"@?=&{\n'],
    );
    fc.assert(
      fc.property(fc.array(piece, { maxLength: 12 }), (pieces) => {
        expect(() => reopened(pieces.join(''))).not.toThrow();
      }),
      { seed: 2, numRuns: 2000 },
    );
  });
});
