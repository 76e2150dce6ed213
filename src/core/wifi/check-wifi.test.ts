import { createProbes } from '../../../dev/stand-ins/probes';
import { startWifiLab } from '../../../dev/wifi-lab/lab';
import { labTargets, wifiScenarios } from '../../../dev/wifi-lab/scenarios';
import { checkWifi } from './check-wifi';

const [FIRST, SECOND] = labTargets.pinned.map(({ host }) => host);
const WIFI = { kind: 'wifi', vpn: false, ssid: 'Harbour Café', address: '192.168.1.20' };

let lab;
beforeAll(async () => void (lab = await startWifiLab()));
afterAll(() => lab.close());

const probesFor = (scenario) => createProbes({ labUrl: lab.url, scenario: () => scenario });

async function check(probes, { before = WIFI, after = before, now = Date.now(), ...rest } = {}) {
  const device = { probes, network: { connection: async () => after }, clock: { now: () => now } };
  const options = { nonce: 'n1', onStepDone() {}, ...rest };
  const { result, findings } = await checkWifi(device, before, options);
  return [result, ...findings.map(({ code, host }) => (host ? `${code} ${host}` : code))];
}

describe('over real TLS', () => {
  const expected = {
    healthy: ['safe', `verified ${FIRST}`, `verified ${SECOND}`, 'noPortal', 'pinningProved'],
    wrongPin: ['suspicious', `pinMismatch ${FIRST}`, `pinMismatch ${SECOND}`],
    selfSigned: ['suspicious', `handshakeFailed ${FIRST}`, `handshakeFailed ${SECOND}`],
    oldTls: ['suspicious', `handshakeFailed ${FIRST}`, `handshakeFailed ${SECOND}`],
    toPlainHttp: ['suspicious', `diverted ${SECOND}`],
    portalRedirect: ['suspicious', 'captivePortal'],
    portalPage: ['suspicious', 'captivePortal'],
    oneHostSilent: ['failed', `timedOut ${SECOND}`],
    bothHostsSilent: ['failed', `timedOut ${FIRST}`, `timedOut ${SECOND}`],
    oneHostBlocked: ['failed', `refused ${SECOND}`],
    pinningOff: ['failed', 'pinningUnproved'],
  };

  test.each(Object.keys(wifiScenarios))('%s', async (scenario) => {
    const timeoutMs = scenario.endsWith('Silent') ? 3000 : undefined;
    expect(await check(probesFor(scenario), { timeoutMs })).toEqual(expected[scenario]);
  });
});

describe('once the pins have expired', () => {
  const now = Date.parse(labTargets.pinsExpireOn);

  test('an unknown key asks for an update', async () => {
    expect(await check(probesFor('wrongPin'), { now })).toEqual(['failed', 'pinsExpired']);
  });

  test.each([
    ['healthy', 'safe'],
    ['selfSigned', 'suspicious'],
  ])('%s is still %s', async (scenario, result) => {
    expect((await check(probesFor(scenario), { now }))[0]).toBe(result);
  });
});

test.each([
  [{ kind: 'cellular' }, ['not_wifi', 'cellular']],
  [{ kind: 'cellular', vpn: true }, ['not_wifi', 'cellular']],
  [{ kind: 'none' }, ['not_wifi', 'offline']],
  [{ kind: 'other' }, ['not_wifi', 'otherNetwork']],
  [{ vpn: true }, ['failed', 'vpn']],
  [{ kind: 'other', vpn: true }, ['failed', 'vpn']],
])('nothing is requested on %j', async (connection, outcome) => {
  const probes = { ...probesFor('healthy'), requestPinned: jest.fn(), requestPlain: jest.fn() };
  expect(await check(probes, { before: { ...WIFI, ...connection } })).toEqual(outcome);
  expect(probes.requestPinned).not.toHaveBeenCalled();
  expect(probes.requestPlain).not.toHaveBeenCalled();
});

test.each([{ kind: 'cellular' }, { vpn: true }, { ssid: 'Airport' }, { address: '10.0.0.7' }])(
  'a change to %j midway discards the run',
  async (change) => {
    const outcome = await check(probesFor('healthy'), { after: { ...WIFI, ...change } });
    expect(outcome).toEqual(['failed', 'networkChanged']);
  },
);

test('the name is not needed, and learning it midway is no change of network', async () => {
  const [result] = await check(probesFor('healthy'), {
    before: { ...WIFI, ssid: null },
    after: WIFI,
  });
  expect(result).toBe('safe');
});

test('one dropped connection to each host is not an attack', async () => {
  const probes = probesFor('healthy');
  const tried = new Set();
  const requestPinned = (url, signal) => {
    if (tried.has(url)) return probes.requestPinned(url, signal);
    tried.add(url);
    return Promise.reject(new Error('Network Error'));
  };
  expect((await check({ ...probes, requestPinned }))[0]).toBe('safe');
});

test('Wi-Fi without internet is not an attack', async () => {
  const outcome = await check(createProbes({ scenario: () => 'healthy' }));
  expect(outcome).toEqual(['failed', `refused ${FIRST}`, `refused ${SECOND}`]);
});

test.each([
  [{ status: 511, contentLength: '0' }, 'suspicious'],
  [{ status: 307, contentLength: '0' }, 'suspicious'],
  [{ status: 403, contentLength: null }, 'suspicious'],
  [{ status: 200, contentLength: '0' }, 'safe'],
])(
  'a plain reply of %j is %s, and never vouches that there is no portal',
  async (reply, result) => {
    const outcome = await check({ ...probesFor('healthy'), requestPlain: async () => reply });
    expect(outcome[0]).toBe(result);
    expect(outcome).not.toContain('noPortal');
  },
);

test.each([`https://${FIRST}.evil.test/`, `https://${FIRST}@evil.test/`])(
  'a request that ends on %s was diverted',
  async (end) => {
    const probes = probesFor('healthy');
    const requestPinned = async (url, signal) =>
      url.includes(FIRST) ? end : probes.requestPinned(url, signal);
    expect(await check({ ...probes, requestPinned })).toEqual(['suspicious', `diverted ${FIRST}`]);
  },
);

test('no request is made when pinning cannot start', async () => {
  const probes = { ...probesFor('healthy'), requestPinned: jest.fn() };
  const pinned = labTargets.pinned.map((target) => ({ ...target, pins: target.pins.slice(0, 1) }));
  const outcome = await check({ ...probes, targets: { ...labTargets, pinned } });
  expect(outcome).toEqual(['failed', 'pinningUnproved']);
  expect(probes.requestPinned).not.toHaveBeenCalled();
});

test('each request carries the nonce, and each step is reported', async () => {
  const probes = probesFor('healthy');
  const spies = [jest.spyOn(probes, 'requestPlain'), jest.spyOn(probes, 'requestPinned')];
  const steps = [];
  await check(probes, { onStepDone: (step) => steps.push(step) });
  expect(spies.flatMap((spy) => spy.mock.calls.map(([url]) => url))).toEqual([
    'http://plain.wifi-lab.test/generate_204?n1',
    `https://${FIRST}/?n1`,
    `https://${SECOND}/?n1`,
    'https://plain.wifi-lab.test/generate_204?n1',
  ]);
  expect(steps.sort()).toEqual(['certificates', 'control', 'portal']);
});
