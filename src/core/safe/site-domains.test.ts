import { siteDomains, webAddressOf } from './site-domains';
import { safeWith } from './testing/safe-with';

test.each([
  ['https://login.ExampleBank.com/me?x=1', ['examplebank.com']],
  [' examplebank.co.uk ', ['examplebank.co.uk']],
  ['nas.example.org:8443/admin', ['example.org']],
  ['https://ana.github.io', ['ana.github.io']],
  ['https://bücher.de.', ['xn--bcher-kva.de']],
  ['http://192.168.1.1', []],
  ['router', []],
  ['androidapp://com.example.bank', []],
  ['cmd://putty.exe {USERNAME}', []],
  ['ask at the desk', []],
  ['', []],
])('the URL %j gives %j', async (url, domains) => {
  expect(await siteDomains((await safeWith({ url })).safe)).toEqual(domains);
});

test('further addresses count, and entries in the recycle bin do not', async () => {
  const fields = [
    { name: 'KP2A_URL_1', value: 'https://second.example', isProtected: false },
    { name: 'Support', value: 'https://other.example', isProtected: false },
  ];
  const { safe, uuids } = await safeWith({ url: 'first.example', fields }, { url: 'old.example' });
  expect(await siteDomains(safe.remove(uuids[1]))).toEqual(['first.example', 'second.example']);
});

test.each(['javascript:alert(1)', 'file:///etc/hosts', 'mailto:sam@example.com'])(
  '%s is not opened',
  (text) => expect(webAddressOf(text)).toBeNull(),
);
