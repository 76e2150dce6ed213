import { canonicalUrl } from '@merlon/protocol/canonical-url';

import { MAX_LINKS } from './inner-links';
import { inspectLink } from './inspection';

const inspect = (address, ownDomains = []) =>
  inspectLink(canonicalUrl(`https://${address}`), ownDomains);

test.each([
  ['p\u0430ypal.test', 'lookAlike', 'paypal.com'],
  ['\u0430\u0440\u0440\u04cf\u0435.test', 'lookAlike', 'apple.com'],
  ['netflíx.test', 'lookAlike', 'netflix.com'],
  ['micros0ft.test', 'lookAlike', 'microsoft.com'],
  ['arnazon.test', 'lookAlike', 'amazon.com'],
  ['paypaI.test', 'lookAlike', 'paypal.com'],
  ['vvhatsapp.test', 'lookAlike', 'whatsapp.com'],
  ['gooogle.test', 'lookAlike', 'google.com'],
  ['amazno.test', 'lookAlike', 'amazon.com'],
  ['instagran.test', 'lookAlike', 'instagram.com'],
  ['login.microsoft.com.session.test', 'inFront', 'microsoft.com'],
  ['apple.com-id.test', 'inFront', 'apple.com'],
  ['www-paypal-com.bad.test', 'inFront', 'paypal.com'],
  ['amazon.co.uk.bad.test', 'inFront', 'amazon.com'],
  ['www.dhl.de.bad.test', 'inFront', 'dhl.com'],
  ['paypal.secure-login.test', 'inFront', 'paypal.com'],
  ['www.netflix.bad.test', 'inFront', 'netflix.com'],
  ['dhl-paket.test', 'borrowedName', 'dhl.com'],
  ['paypal24.test', 'borrowedName', 'paypal.com'],
  ['paypal.tk', 'borrowedName', 'paypal.com'],
  ['apple.account-verify.test', 'borrowedName', 'apple.com'],
  ['secure-netflix-verify.test', 'borrowedName', 'netflix.com'],
  ['my-paypa1-refund-24.test', 'borrowedName', 'paypal.com'],
  ['apple-signin.test', 'borrowedName', 'apple.com'],
  ['appleidverify.test', 'borrowedName', 'apple.com'],
  ['coinbase.pages.dev', 'borrowedName', 'coinbase.com'],
  ['ex\u0430mple.test', 'mixedAlphabets', undefined],
  ['paypal.com@bad.test', 'credentials', undefined],
  ['3221226039', 'ipAddress', undefined],
  ['[2001:db8::555]', 'ipAddress', undefined],
  ['www.tinyurl.com/a', 'shortener', undefined],
  ['example.com/go?to=https%3A%2F%2Farnazon.test', 'lookAlike', 'amazon.com'],
])('%s is warned about as %s', (address, reason, imitated) => {
  expect(inspect(address).warnings).toEqual([{ reason, imitated, domain: expect.any(String) }]);
});

test.each([
  'accounts.google.com',
  'www.google.com.au',
  'www.amazon.co.jp',
  'paypal.me/ana',
  'login.microsoftonline.com',
  'pineapple.test',
  'apple-orchard.test',
  'booking.hotel.test',
  'office.example.com',
  'email.test',
  'cloud.test',
  'shopify.test',
  'netflix-fans.wiki.test',
  'amazon.com.co',
  'finance.test',
  'bücher.test',
  'пример.test',
  'it-компания.test',
  'bit.ly',
  `apple${'signin'.repeat(38)}x.test`,
  'example.com/go?to=https://example.org/',
])('%s raises no warning', (address) => {
  expect(inspect(address).warnings).toEqual([]);
});

describe('links inside a link', () => {
  const inner = (address) =>
    inspect(address)
      .links.map(({ href }) => href)
      .slice(1);
  const wrapped = (link) => `https://go.test/?u=${encodeURIComponent(link)}`;

  test.each([
    'a.test/?x=1&to=https://bad.test/',
    'a.test/?to=HTTPS%3a%2f%2fBAD.test',
    'a.test/?to=https%253A%252F%252Fbad.test',
    'a.test/?https://bad.test/',
    'a.test/?to=//bad.test',
    'a.test/?a=1;url=https://bad.test/',
    'a.test/click/https:%2F%2Fbad.test%2F',
    'a.test/#/leave?to=https://bad.test/',
    'a.test/?one=https://bad.test/&two=https://bad.test/',
  ])('%s carries one', (address) => {
    expect(inner(address)).toEqual(['https://bad.test/']);
  });

  test.each([
    'www.google.com/amp/s/sign-in.example.com/a?b=1',
    'www.google.co.uk/amp/sign-in.example.com/a?b=1',
    'www.google.com//AMP/s/sign-in%2Eexample.com%2Fa?b=1',
    'sign--in-example-com.cdn.ampproject.org/c/s/sign-in.example.com/a?b=1',
    'sign--in-example-com.bing-amp.com/v/s/sign-in.example.com/a?b=1',
    'www.google.com/url?q=amp/s/sign-in.example.com/a%3Fb%3D1',
    'sign--in-example-com.translate.goog/a?_x_tr_sl=en&b=1&_x_tr_tl=de',
  ])('%s shows another site’s page', (address) => {
    expect(inner(address)).toEqual(['https://sign-in.example.com/a?b=1']);
  });

  test.each([
    ['www.google.com/amp/s/example.com/two%20words', 'example.com'],
    ['1-en--us-example-com.translate.goog/?_x_tr_enc=1', 'en-us.example.com'],
    ['0-bcher--kva-de.translate.goog/?_x_tr_enc=0', 'xn--bcher-kva.de'],
    ['0-example-com.translate.goog/', '0.example.com'],
    ['ple-com.translate.goog/?_x_tr_hp=www-exam', 'www.example.com'],
  ])('%s mirrors %s', (address, host) => {
    expect(inner(address).map((link) => new URL(link).host)).toEqual([host]);
  });

  test.each(['news.test/amp/story.html', 'shop.test/c/notes.md', 'translate.goog/about'])(
    '%s shows its own page',
    (address) => expect(inner(address)).toEqual([]),
  );

  test('may lack their scheme in a parameter that names a destination', () => {
    expect(inner('a.test/?utm_source=example.org&q=example.com')).toEqual(['https://example.com/']);
  });

  test('are followed to any depth', () => {
    const middle = wrapped('https://bad.test/a?b=1&c=2');
    expect(inner(wrapped(middle).slice(8))).toEqual([middle, 'https://bad.test/a?b=1&c=2']);
  });

  test('raise a warning when there are too many to check', () => {
    const decoys = Array.from({ length: MAX_LINKS }, (_, index) => `u=https://${index}.test/`);
    const { links, warnings } = inspect(`a.test/?${decoys.join('&')}`);
    expect(links).toHaveLength(MAX_LINKS);
    expect(warnings).toEqual([{ reason: 'tooManyLinks', domain: 'a.test' }]);
  });
});

describe('with sites in the safe', () => {
  const own = ['examplebank.com', 'example-bank.net', 'shop.test', 'ana.github.io'];

  test.each([
    'examp1ebank.com',
    'exarnplebank.test',
    'exmaplebank.com',
    'examplebank.com.session.test',
    'examplebank-login.test',
    'examplebank.pages.dev',
    'examplebank.co',
  ])('%s imitates one, in a warning of its own', (address) => {
    const { warnings, ownSiteWarnings } = inspect(address, own);
    expect(ownSiteWarnings).toMatchObject([{ imitated: 'examplebank.com' }]);
    expect(warnings).toEqual([]);
  });

  test.each([
    'login.examplebank.com',
    'example-bank.net',
    'examplebank.co.uk',
    'shop.example.com',
    'ship.test',
    'bo.github.io',
  ])('%s imitates none', (address) => {
    expect(inspect(address, own).ownSiteWarnings).toEqual([]);
  });
});
