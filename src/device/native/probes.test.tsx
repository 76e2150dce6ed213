import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

import { checkWifi } from '@/core/wifi/check-wifi';

import { builtInTargets } from './probe-targets';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));

const [FIRST, SECOND] = builtInTargets.pinned;
const WIFI = { kind: 'wifi', vpn: false, ssid: null, address: null };
const honestRoot = (host) => (host === SECOND.host ? SECOND : FIRST).pins[0];

let pinning;
let rootOf;
let requests;

// The library's own JavaScript and axios run for real, over these two native halves.
NativeModules.SslPublicKeyPinning = {
  async initialize(options) {
    const tooFew = Object.values(options).some((host) => new Set(host.publicKeyHashes).size < 2);
    if (Platform.OS === 'ios' && tooFew) throw new Error('TrustKit configuration invalid');
    pinning = options;
  },
  addListener() {},
  removeListeners() {},
};

globalThis.XMLHttpRequest = class {
  onloadend = null;
  withCredentials = true;
  open = (method, url) => Object.assign(this, { method, url });
  setRequestHeader() {}
  getAllResponseHeaders = () => '';
  abort() {}

  send() {
    requests.push(this);
    const serverHostname = new URL(this.url).hostname;
    const root = rootOf(serverHostname);
    const pinned = pinning?.[serverHostname]?.publicKeyHashes.includes(root) ?? true;
    if (root !== 'untrusted' && pinned) {
      Object.assign(this, { status: 403, responseURL: this.url, responseText: '' });
      setTimeout(() => this.onloadend());
      return;
    }
    const report = () => DeviceEventEmitter.emit('pinning-error', { serverHostname });
    if (root !== 'untrusted') setTimeout(report, Platform.OS === 'ios' ? 50 : 0);
    setTimeout(() => this.onerror());
  }
};

const { fetch: expoFetch } = jest.requireMock('expo/fetch');
const { probes } = jest.requireActual('./probes');

beforeEach(() => {
  pinning = null;
  requests = [];
  // As on a phone, the global fetch is Expo's, and it succeeds whatever the pins are.
  globalThis.fetch = expoFetch
    .mockReset()
    .mockResolvedValue({ status: 204, headers: new Headers() });
});

function check(roots) {
  rootOf = roots;
  const device = { probes, network: { connection: async () => WIFI }, clock: { now: () => 0 } };
  return checkWifi(device, WIFI, { nonce: 'n1', onStepDone() {} });
}

test('the built-in pins verify their hosts, whatever status those answer with', async () => {
  expect((await check(honestRoot)).result).toBe('safe');
  expect(DeviceEventEmitter.listenerCount('pinning-error')).toBe(0);
});

test.each([
  ['another trusted root', 'pinMismatch'],
  ['untrusted', 'handshakeFailed'],
])('a chain from %s is suspicious', async (root, code) => {
  expect(await check(() => root)).toEqual({
    result: 'suspicious',
    findings: [FIRST, SECOND].map(({ host }) => ({ code, host })),
  });
});

test('pinned requests never touch fetch, and no request carries cookies', async () => {
  await check(honestRoot);
  const { host, path } = builtInTargets.plain;
  expect(expoFetch.mock.calls).toEqual([
    [
      `http://${host}${path}?n1`,
      expect.objectContaining({ redirect: 'manual', credentials: 'omit' }),
    ],
  ]);
  expect(requests.map(({ url }) => new URL(url).hostname)).toEqual([FIRST.host, SECOND.host, host]);
  expect(requests.filter((request) => request.withCredentials)).toEqual([]);
});

test('each pin is a SHA-256 hash, and none is given a date that would end pinning', async () => {
  await check(honestRoot);
  for (const { publicKeyHashes, ...rest } of Object.values(pinning)) {
    expect(rest).toEqual({});
    for (const pin of publicKeyHashes) expect(atob(pin)).toHaveLength(32);
  }
  expect(Date.parse(builtInTargets.pinsExpireOn)).not.toBeNaN();
});
