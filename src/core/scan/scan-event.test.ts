import { scannedText } from './scan-event';

const WIFI = 'WIFI:T:WPA;S:Harbour;P:tide;;';

test.each([
  ['iOS', { data: WIFI }, WIFI],
  ['iOS without text', { data: null }, null],
  ['Android', { data: 'Harbour tide', raw: WIFI }, WIFI],
  ['Android without a payload', { data: 'Harbour tide', raw: 'null' }, null],
  ['Android without either', { data: 'null', raw: 'null' }, null],
  ['Android with only a link', { data: 'https://a.test/', raw: 'null' }, 'https://a.test/'],
])('an event from %s', (_, event, text) => {
  expect(scannedText(event)).toBe(text);
});
