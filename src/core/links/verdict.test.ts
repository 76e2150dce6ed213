import { overallVerdict, unverified } from './verdict';

const unlisted = { host: 'www.a.test', verdict: 'safe', category: 'unlisted' };
const allowed = { host: 'www.a.test', verdict: 'safe', category: 'business' };
const malicious = { host: 'bad.test', verdict: 'malicious', category: 'phishing' };
const inappropriate = { host: 'casino.test', verdict: 'inappropriate', category: 'gambling' };
const warning = (reason, domain = 'a.test') => [{ reason, domain }];

test.each([
  ['an unlisted link is safe', [unlisted], [], 'safe', 'unlisted'],
  ['a warning makes it unknown', [unlisted], warning('shortener'), 'unknown', 'doubted'],
  ['an allow entry outweighs a warning', [allowed], warning('lookAlike'), 'safe', 'listed'],
  ['but not unchecked inner links', [allowed], warning('tooManyLinks'), 'unknown', 'doubted'],
  [
    'nor a warning about an inner link',
    [allowed, { ...unlisted, host: 'b.test' }],
    warning('lookAlike', 'b.test'),
    'unknown',
    'doubted',
  ],
  [
    'an inner link that failed its check',
    [allowed, unverified('b.test')],
    [],
    'unknown',
    'unverified',
  ],
  ['a server with a stale list', [{ ...unlisted, verdict: 'unknown' }], [], 'unknown', 'unknown'],
  [
    'the worst verdict wins',
    [inappropriate, malicious, unverified('b.test')],
    [],
    'malicious',
    'listed',
  ],
])('%s', (_, answers, warnings, verdict, basis) => {
  expect(overallVerdict(answers, warnings)).toMatchObject({ verdict, basis });
});
