import type { OsState } from '@merlon/protocol/os-version';

import { ranOn, reachedVerdict, type WifiCheck } from '@/core/wifi/record';
import type { Connection } from '@/device/network';

/** A good result older than this no longer counts as well. */
const RECENT_MS = 7 * 24 * 60 * 60 * 1000;

export interface HealthFacts {
  now: number;
  connection: Connection;
  passcodeSet: boolean;
  /** Newest first. */
  wifiChecks: WifiCheck[];
  os: { state: OsState; checkedAt: number | null };
  accountsNeedRecovery: boolean;
  backup: 'nothingToBackUp' | 'never' | 'outdated' | 'current';
  safeUnreadable: boolean;
  reportRefused: boolean;
}

const MOST_URGENT_FIRST = [
  'leaveWifi',
  'recoverAccounts',
  'openSafe',
  'setPasscode',
  'updateOs',
  'askAdministrator',
  'backUp',
  'backUpAgain',
  'checkWifi',
  'checkOs',
  'checkWifiLater',
] as const;
export type Advice = (typeof MOST_URGENT_FIRST)[number];

/** What is worth doing, most urgent first. All is well only when this is empty. */
export function adviceFor(facts: HealthFacts): Advice[] {
  const { now, connection, wifiChecks, os } = facts;
  const isRecent = (time: number | null): boolean =>
    time !== null && time <= now && now - time < RECENT_MS;

  const onWifi = connection.kind === 'wifi';
  const checksHere = wifiChecks.filter((check) => ranOn(check, connection));
  // A check that failed lifts no warning, and outdates a pass.
  const suspicious = checksHere.find(reachedVerdict)?.result === 'suspicious';
  const passed = checksHere[0]?.result === 'safe' && isRecent(checksHere[0].ranAt);

  const applies: Record<Advice, boolean> = {
    leaveWifi: suspicious,
    recoverAccounts: facts.accountsNeedRecovery,
    openSafe: facts.safeUnreadable,
    setPasscode: !facts.passcodeSet,
    updateOs: os.state === 'update',
    askAdministrator: facts.reportRefused,
    backUp: facts.backup === 'never',
    backUpAgain: facts.backup === 'outdated',
    checkWifi: onWifi && !suspicious && !passed,
    checkOs: os.state === 'unknown' || (os.state === 'current' && !isRecent(os.checkedAt)),
    checkWifiLater: !onWifi && !wifiChecks.some(reachedVerdict),
  };
  return MOST_URGENT_FIRST.filter((advice) => applies[advice]);
}
