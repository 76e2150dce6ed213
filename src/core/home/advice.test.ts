import { adviceFor } from './advice';

const DAY_MS = 86_400_000;
const now = 100 * DAY_MS;
const WIFI = { kind: 'wifi', vpn: false, ssid: 'Pier', address: '10.0.0.7' };
const CELLULAR = { kind: 'cellular', vpn: false, ssid: null, address: null };
const check = (result, rest) => ({
  result,
  ranAt: now,
  ssid: 'Pier',
  address: '10.0.0.7',
  ...rest,
});
const WELL = {
  now,
  connection: WIFI,
  passcodeSet: true,
  wifiChecks: [check('safe')],
  os: { state: 'current', checkedAt: now },
  accountsNeedRecovery: false,
  backup: 'current',
  safeUnreadable: false,
  reportRefused: false,
};

test.each([
  ['everything checked and good', {}, []],
  [
    'nothing ever checked',
    { wifiChecks: [], os: { state: 'unknown', checkedAt: null } },
    ['checkWifi', 'checkOs'],
  ],
  ['good results a week old', { now: now + 7 * DAY_MS }, ['checkWifi', 'checkOs']],
  ['good results from the future', { now: now - 1 }, ['checkWifi', 'checkOs']],
  ['a pass on another network', { connection: { ...WIFI, ssid: 'Airport' } }, ['checkWifi']],
  [
    'a pass at another address',
    { connection: { ...WIFI, ssid: null, address: '10.9.9.9' } },
    ['checkWifi'],
  ],
  ['a failure after a pass', { wifiChecks: [check('failed'), check('safe')] }, ['checkWifi']],
  [
    'a failure after a warning',
    { wifiChecks: [check('failed'), check('suspicious')] },
    ['leaveWifi'],
  ],
  ['a pass after a warning', { wifiChecks: [check('safe'), check('suspicious')] }, []],
  [
    'a return to a suspicious network',
    { wifiChecks: [check('safe', { ssid: 'Home' }), check('suspicious')] },
    ['leaveWifi'],
  ],
  [
    'a suspicious network left behind',
    { connection: CELLULAR, wifiChecks: [check('suspicious')] },
    [],
  ],
  [
    'no Wi-Fi ever tested',
    { connection: CELLULAR, wifiChecks: [check('not_wifi')] },
    ['checkWifiLater'],
  ],
  ['no accounts', { backup: 'nothingToBackUp' }, []],
  ['accounts changed since the backup', { backup: 'outdated' }, ['backUpAgain']],
])('%s', (_name, facts, advice) => {
  expect(adviceFor({ ...WELL, ...facts })).toEqual(advice);
});

test('an attack comes before a loss, and a loss before upkeep', () => {
  const advice = adviceFor({
    ...WELL,
    passcodeSet: false,
    wifiChecks: [check('suspicious')],
    os: { state: 'update', checkedAt: 0 },
    accountsNeedRecovery: true,
    backup: 'never',
    safeUnreadable: true,
    reportRefused: true,
  });
  expect(advice.join(' ')).toBe(
    'leaveWifi recoverAccounts openSafe setPasscode updateOs askAdministrator backUp',
  );
});
