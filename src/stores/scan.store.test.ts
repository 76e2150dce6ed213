import { startStandInBackend } from '../../dev/backend/stand-in-backend';
import { createMemoryPhone } from '../../dev/stand-ins/memory-phone';
import storedHistory from './fixtures/scan-history.v1.json';
import storedVerdicts from './fixtures/url-verdicts.v1.json';
import { historyStore } from './history.store';
import { ownSitesStore } from './own-sites.store';
import { scanStore } from './scan.store';

const MINUTE = 60_000;
let backend, device, controls, relaunch;

beforeAll(async () => (backend = await startStandInBackend()));
afterAll(() => backend.close());
beforeEach(() => {
  backend.reset();
  ({ device, controls, relaunch } = createMemoryPhone({ backend: { url: backend.url } }));
});

async function check() {
  const { record, payload } = scanStore(device).getState().current;
  return payload.inspection && scanStore(device).getState().check(record.id, payload.inspection);
}

async function scan(text) {
  const { read, open } = scanStore(device).getState();
  open((await read([text]))[0]);
  return check();
}

async function records() {
  await historyStore(device).getState().load();
  return historyStore(device).getState().records;
}

const sentUrls = () => backend.urlChecks.map(({ body }) => body.url);
const answer = (host, reply) =>
  backend.configure({ verdicts: { [host]: { verdict: 'safe', category: 'unlisted', ...reply } } });
const everythingStored = () => JSON.stringify([...controls.preferences]);

describe('a verdict', () => {
  test('is asked for without credentials, fragment or an embedded setup code', async () => {
    await scan('https://ana:hunter2@ＢＡＤ.test./a?b=1#key');
    await scan('https://chart.test/qr?text=otpauth%3A%2F%2Ftotp%2Fa%3Fsecret%3DJBSWY3DPEHPK3PXP');
    expect(sentUrls()).toEqual(['https://bad.test/a?b=1', 'https://chart.test/qr?text=otpauth%3A']);
  });

  test('on one page does not vouch for a link that was sent in part', async () => {
    answer('pages.test', { ttlSeconds: 0 });
    expect((await scan('https://pages.test/wifi:listed-page')).verdict).toBe('unknown');
  });

  test('on an inner link wins when it is worse', async () => {
    const verdict = await scan('https://example.com/go?to=https://bad.test/');
    expect(verdict).toMatchObject({ verdict: 'malicious', host: 'bad.test' });
  });

  test('is not lowered by checking what History kept of a link', async () => {
    answer('forms.test', { verdict: 'malicious', category: 'phishing', ttlSeconds: 0 });
    await scan('https://forms.test/view?token=abc');
    answer('forms.test', {});
    await scanStore(device)
      .getState()
      .reopen((await records())[0]);
    expect(await check()).toMatchObject({ verdict: 'malicious', category: 'phishing' });
  });

  test('for another host is not accepted', async () => {
    answer('a.test', { host: 'b.test' });
    expect(await scan('https://a.test/')).toMatchObject({ basis: 'unverified' });
  });

  test.each([500, 429, 'drop'])('is unknown when the server answers %s', async (failure) => {
    backend.configure({ failure });
    expect(await scan('https://example.com/')).toMatchObject({ basis: 'unverified' });
  });
});

describe('the cache', () => {
  test.each([
    ['an hour at most', { ttlSeconds: 86_400 }, 60],
    ["the server's shorter time", { ttlSeconds: 300 }, 5],
  ])('holds a host for %s, across a restart', async (_, reply, minutes) => {
    answer('a.test', reply);
    await scan('https://a.test/one');
    await records();
    device = relaunch();
    controls.sleep((minutes - 1) * MINUTE);
    await scan('https://a.test/two');
    controls.sleep(MINUTE);
    await scan('https://a.test/three');
    expect(sentUrls()).toEqual(['https://a.test/one', 'https://a.test/three']);
  });

  test.each([{ ttlSeconds: 0 }, { verdict: 'unknown', ttlSeconds: 60 }])(
    'skips %j',
    async (reply) => {
      answer('a.test', reply);
      await scan('https://a.test/');
      await scan('https://a.test/');
      expect(sentUrls()).toHaveLength(2);
    },
  );

  test('is not revived by setting the clock back', async () => {
    await scan('https://a.test/');
    controls.setWallClock(Date.now() - 10 * MINUTE);
    await scan('https://a.test/');
    expect(sentUrls()).toHaveLength(2);
  });

  test('still warns offline, but no longer says safe', async () => {
    await scan('https://bad.test/');
    await scan('https://example.com/');
    controls.set({ networkKind: 'none' });
    expect((await scan('https://bad.test/')).verdict).toBe('malicious');
    expect((await scan('https://example.com/')).basis).toBe('unverified');
  });

  test("keeps the server's verdict, not the one after warnings", async () => {
    expect((await scan('https://ana@a.test/')).basis).toBe('doubted');
    expect((await scan('https://a.test/')).verdict).toBe('safe');
    expect((await scan('https://ana@a.test/')).basis).toBe('doubted');
    expect(sentUrls()).toHaveLength(1);
  });
});

describe('History', () => {
  test('checks a reopened link again, in the same record', async () => {
    backend.configure({ failure: 503 });
    await scan('https://bad.test/');
    backend.configure({ failure: null });
    await scanStore(device)
      .getState()
      .reopen((await records())[0]);
    await check();
    expect(await records()).toMatchObject([{ verdict: 'malicious', category: 'phishing' }]);
  });

  test('holds nothing from the safe, yet does not call the link safe', async () => {
    ownSitesStore(device).setState({ domains: async () => ['examplebank.com'] });
    expect((await scan('https://examp1ebank.com/')).basis).toBe('doubted');
    expect(await records()).toMatchObject([{ verdict: 'unknown', category: null, warnings: [] }]);
    expect(everythingStored() + sentUrls()).not.toContain('examplebank');
  });

  test('leaves no trace of a deleted record, and can put it back in its place', async () => {
    for (const text of ['one', 'https://private.test/', 'three']) await scan(text);
    const before = await records();
    const restore = await historyStore(device).getState().remove(before[1]);
    expect(everythingStored()).not.toContain('private.test');
    await restore();
    expect(await records()).toEqual(before);
  });

  test('failing to save does not stop the verdict, and is reported', async () => {
    jest.spyOn(device.preferences, 'setItem').mockRejectedValue(new Error('Disk full'));
    expect((await scan('https://bad.test/')).verdict).toBe('malicious');
    const { current, unsavedId } = scanStore(device).getState();
    expect(unsavedId).toBe(current.record.id);
  });
});

test('version 1 of both stored formats opens', async () => {
  controls.preferences.set('scan-history', JSON.stringify(storedHistory));
  controls.preferences.set('url-verdicts', JSON.stringify(storedVerdicts));
  controls.stopClockAt(1_800_000_000_000);
  expect(await records()).toEqual(storedHistory.value);
  expect((await scan('https://listed.test/')).category).toBe('malware');
});
