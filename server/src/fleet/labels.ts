import type { DeviceHealth, WifiResult } from '@merlon/protocol/managed';

import { PLATFORM_NAMES } from '../os-feed';
import type { Concern } from './devices';

export const CONCERN_LABELS: Record<Concern, string> = {
  suspiciousWifi: 'Suspicious Wi-Fi',
  withoutPasscode: 'No passcode',
  outdated: 'Outdated',
  silent: 'Silent',
};

const WIFI_LABELS: Record<WifiResult, string> = {
  safe: 'Safe',
  suspicious: 'Suspicious',
  not_wifi: 'Not on Wi-Fi',
  failed: 'Check failed',
};

export function wifiLabel({ wifiResult }: Partial<DeviceHealth>): string {
  return wifiResult ? WIFI_LABELS[wifiResult] : 'Not checked';
}

export function systemLabel({ platform, osVersion }: Partial<DeviceHealth>): string {
  if (!osVersion) return 'Unknown';
  return platform ? `${PLATFORM_NAMES[platform]} ${osVersion}` : osVersion;
}
