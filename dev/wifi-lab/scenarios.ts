import type { ProbeTargets } from '@/device/probes';

/** The keys of the lab's "Pinned root" and "Spare root" (see certificates.ts). */
const pins = [
  'gaSxnAUy7Wu28wKGBelaFNO2sadfN22c3bX8ssDb1gI=',
  'eLF7sOrTBiEp/EHaptuNlTrqPf3oVNdXIgJzP2OBFOc=',
];

export const labTargets: ProbeTargets = {
  pinned: [
    { host: 'first.wifi-lab.test', path: '/', pins },
    { host: 'second.wifi-lab.test', path: '/', pins },
  ],
  plain: { host: 'plain.wifi-lab.test', path: '/generate_204' },
  pinsExpireOn: '2100-01-01',
};

export type LabServer =
  | 'genuine'
  | 'interceptor'
  | 'selfSigned'
  | 'oldTls'
  | 'toPlainHttp'
  | 'noContent'
  | 'portalRedirect'
  | 'portalPage'
  | 'silent'
  | 'blocked';

export interface LabNetwork {
  label: string;
  /** Who answers HTTPS. */
  secure: LabServer;
  /** Who answers HTTPS for the second pinned host, when that differs. */
  secondHost?: LabServer;
  /** Who answers plain HTTP, when it is not the genuine 204. */
  plain?: LabServer;
  /** The phone accepts pins and ignores them, as iOS does under a network inspector. */
  ignoresPins?: boolean;
}

const networks = {
  healthy: { label: 'No interference', secure: 'genuine' },
  wrongPin: { label: 'Trusted certificate, wrong pin', secure: 'interceptor' },
  selfSigned: { label: 'Self-signed certificate', secure: 'selfSigned' },
  oldTls: { label: 'TLS 1.0 only', secure: 'oldTls' },
  toPlainHttp: { label: 'Redirect to plain HTTP', secure: 'genuine', secondHost: 'toPlainHttp' },
  portalRedirect: { label: 'Captive portal, redirect', secure: 'blocked', plain: 'portalRedirect' },
  portalPage: { label: 'Captive portal, page', secure: 'selfSigned', plain: 'portalPage' },
  oneHostSilent: { label: 'One host silent', secure: 'genuine', secondHost: 'silent' },
  bothHostsSilent: { label: 'Both hosts silent', secure: 'silent' },
  oneHostBlocked: { label: 'One host blocked', secure: 'genuine', secondHost: 'blocked' },
  pinningOff: { label: 'Pinning not in force', secure: 'interceptor', ignoresPins: true },
} satisfies Record<string, LabNetwork>;

export type WifiScenario = keyof typeof networks;
export const wifiScenarios: Record<WifiScenario, LabNetwork> = networks;
