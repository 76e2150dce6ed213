/** Texts to scan. The links have verdicts both in the demo data and on the stand-in backend. */
export const sampleCodes = [
  { label: 'Safe link', text: 'https://example.com/menu' },
  { label: 'Malicious link', text: 'https://bad.test/login' },
  { label: 'Disguised link', text: 'https://paypal.com.account-check.test/' },
  {
    label: 'Authenticator setup',
    text: 'otpauth://totp/Example:you@example.com?secret=JBSWY3DPEHPK3PXP&issuer=Example',
  },
  { label: 'Wi-Fi network', text: 'WIFI:T:WPA;S:Harbour Cafe;P:flat-white-42;;' },
  {
    label: 'Contact',
    text: 'MECARD:N:Desk,Help;ORG:Example Ltd;TEL:+12025550143;EMAIL:help@example.com;;',
  },
  { label: 'Plain text', text: 'Table 12, by the window' },
];
