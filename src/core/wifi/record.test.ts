import { standingResult } from './record';

const check = (result, ssid = 'Harbour') => ({ result, ssid, address: null });

test.each([
  [null, []],
  ['suspicious', [check('failed'), check('failed'), check('suspicious')]],
  ['failed', [check('failed', 'Home'), check('suspicious')]],
  ['failed', [check('failed'), check('safe'), check('suspicious')]],
  ['safe', [check('safe'), check('suspicious')]],
])('the standing result is %s after %j', (result, checks) => {
  expect(standingResult(checks)).toBe(result);
});
