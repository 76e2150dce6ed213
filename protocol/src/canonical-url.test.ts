import fc from 'fast-check';
import { URL as ExpoUrl } from 'whatwg-url-minimum';

import { canonicalUrl, unicodeHost } from './canonical-url';
import { MAX_URL_LENGTH } from './url-check';

const NodeUrl = globalThis.URL;

function under(parser, text) {
  globalThis.URL = parser;
  try {
    return canonicalUrl(text);
  } finally {
    globalThis.URL = NodeUrl;
  }
}

describe.each([
  ['Node', NodeUrl],
  ['Expo', ExpoUrl],
])("with %s's URL", (_, parser) => {
  test.each([
    ['HTTPS://EXAMPLE.COM:443/T/AB55', 'https://example.com/T/AB55'],
    ['\u0001 ht\ttps://bad.test\u0001\n', 'https://bad.test/'],
    ['https://bad.test./', 'https://bad.test/'],
    ['https://bad.test..:8443', 'https://bad.test:8443/'],
    ['https://ｂａｄ．ｔｅｓｔ。/', 'https://bad.test/'],
    ['https://b\u00ada\u200bd.test/', 'https://bad.test/'],
    ['https://%62ad%2Etest/', 'https://bad.test/'],
    ['https://\u0430pple.test/', 'https://xn--pple-43d.test/'],
    ['https://XN--GRN-IOA.TEST/', 'https://xn--grn-ioa.test/'],
    ['https://straße.test/', 'https://xn--strae-oqa.test/'],
    ['https://ΟΔΟΣ-1.test/', new NodeUrl('https://οδοσ-1.test/').href],
    ['http://１９２.０.２.１/', 'http://192.0.2.1/'],
    ['http://3221226039../', 'http://192.0.2.55/'],
    ['http://0313.0.0161.067/', 'http://203.0.113.55/'],
    ['http://[2001:DB8:0:0:0:0:0:555]:8080/', 'http://[2001:db8::555]:8080/'],
    ['https:\\\\bad.test\\@example.com', 'https://bad.test/@example.com'],
    ['https:bad.test#@example.com', 'https://bad.test/#@example.com'],
    ['https://a@example.com\n@bad.test/', 'https://bad.test/'],
    ['https://example.com/a^b/../wine list^?#', 'https://example.com/wine%20list%5E'],
  ])('%j is %s', (text, href) => {
    expect(under(parser, text)?.href).toBe(href);
  });

  test.each([
    'example.com',
    'https://',
    'https://./',
    'httpsx://example.com/',
    'javascript:void(0)//https://example.com',
    'blob:https://example.com/555',
    'https://example.com:555555/',
    'https://example.com／.bad.test/',
    'https://example.com＠bad.test/',
    'https://example.com%2F.bad.test/',
    'https://%2562ad.test/',
    'https://%ff.test/',
    'https://a\u202eb.test/',
    'https://xn--a.test/',
    'https://example.09/',
    'https://1.2.3.09/',
  ])('%j is refused', (text) => {
    expect(under(parser, text)).toBeNull();
  });

  test('an overlong host or address is refused', () => {
    expect(under(parser, `https://${'a.'.repeat(130)}test/`)).toBeNull();
    expect(under(parser, `https://a.test/${'a'.repeat(MAX_URL_LENGTH)}`)).toBeNull();
  });

  test('the server is told no user name, password or fragment', () => {
    expect(under(parser, 'https://ana:hunter2@example.com:8443/a?b=1#key')).toEqual({
      href: 'https://example.com:8443/a?b=1#key',
      requestUrl: 'https://example.com:8443/a?b=1',
      host: 'example.com',
      path: '/a',
      query: '?b=1',
      hadCredentials: true,
    });
  });
});

test('both parsers agree, with each other and with a browser, and a second pass changes nothing', () => {
  const piece = fc.constantFrom(
    ...'aZ09.-_/\\:@?#%^|[]\'" \tüΣß。／＠\u00ad',
    ...['%2e', '%41', 'xn--', '0x7f', '..', '::1', 'bad.test', ':80'],
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 10 }), (pieces) => {
      const text = `https://${pieces.join('')}`;
      const url = under(NodeUrl, text);
      expect(under(ExpoUrl, text)).toEqual(url);
      if (!url) return;
      expect(under(NodeUrl, url.href)).toEqual({ ...url, hadCredentials: false });
      expect(canonicalUrl(new NodeUrl(text).href)?.host).toBe(url.host);
    }),
    { seed: 1, numRuns: 5000 },
  );
});

test('a host can be read back in its own letters', () => {
  expect(unicodeHost('www.xn--grn-ioa.test')).toBe('www.grün.test');
});
