import Papa from 'papaparse';

import { installation } from '../testing/installation';

const site = installation();

async function enrollPhones(healthByName) {
  const server = await site.serve();
  for (const [name, health] of Object.entries(healthByName)) {
    const phone = await site.invite('--name', name);
    await server.enroll(phone);
    if (health) expect((await server.report(phone, health)).status).toBe(200);
  }
}

test('finds the phones that need attention', async () => {
  await enrollPhones({
    Fine: { platform: 'ios', osVersion: '18' },
    Behind: { platform: 'ios', osVersion: '17.5.1 (a)', osState: 'current' },
    'Says so': { osState: 'update' },
    Quiet: {},
    Café: { platform: 'ios', osVersion: '9.3', wifiResult: 'suspicious' },
    Open: { passcodeSet: false, wifiResult: null },
    Mute: null,
  });
  await site.invite('--name', 'Invited');
  await site.admin('os', 'set', 'ios', '18.0');
  await site.sql(`UPDATE reports SET received_at = now() - interval '100 hours' WHERE device = 4;
                  UPDATE devices SET enrolled_at = enrolled_at - interval '9 days'`);

  const names = async (...args) =>
    (await site.json('devices', 'list', ...args)).map(({ name }) => name);
  expect(await names('--outdated')).toEqual(['Behind', 'Says so', 'Café']);
  expect(await names('--silent')).toEqual(['Quiet', 'Mute']);
  expect(await names('--silent', '--silent-days', '7')).toEqual(['Mute']);
  expect(await names('--suspicious-wifi', '--outdated', '--org', 'ACME')).toEqual(['Café']);
  expect(await names('--without-passcode')).toEqual(['Open']);
  expect(await names('--status', 'invited')).toEqual(['Invited']);
  expect(await names('--attention', '--search', 'IN')).toEqual(['Behind']);
  await expect(names('--attention', '--org', 'Acne')).rejects.toThrow(
    'No device belongs to "Acne"',
  );
  expect(await site.admin('devices', 'list')).toMatch(
    /^4 +Quiet +enrolled +17\.5\.1 +Safe +4 days ago +Silent$/m,
  );

  await site.admin('devices', 'report');
  const report = site.read('fleet-report.html');
  const rows = [...report.split('<tbody>')[1].matchAll(/<strong>(.*?)</g)];
  expect(rows.map(([, name]) => name)).toEqual([
    'Café',
    'Open',
    'Behind',
    'Says so',
    'Quiet',
    'Mute',
  ]);
  expect(report).toMatch(/>7<\/strong> Enrolled.*>1<\/strong> No concerns.*>6<\/strong> Need/s);
  expect(report).toContain('url(data:font/woff2');
  expect(report).not.toMatch(/url\((?!data:)| src=| href=/);
});

test('hostile names and versions stay text in the terminal, the HTML and the CSV', async () => {
  const name = '=HYPERLINK("x"),<script>alert(1)</script>';
  const osVersion = '"><img src=x onerror=alert(1)>\u202e';
  await enrollPhones({ [name]: { osVersion, appVersion: ' @SUM(A1)', wifiResult: 'suspicious' } });
  // Control characters are refused on the way in, so they can only be planted.
  await site.sql("UPDATE devices SET org = E'\\u001b]0;title\\u0007\\u009b2J\\r\\n+1'");

  for (const args of [['list'], ['list', '--csv'], ['list', '--json'], ['show', '1']]) {
    const printed = await site.admin('devices', ...args);
    expect(printed).toContain('alert(1)>\\u202e');
    expect(printed).not.toMatch(/[\u001b\u0007\u009b\r\u202e]/);
  }
  expect(await site.json('devices', 'list')).toMatchObject([{ name, osVersion }]);

  const csv = await site.admin('devices', 'list', '--csv');
  expect(Papa.parse(csv, { header: true, skipEmptyLines: true }).data).toMatchObject([
    { id: '1', name: `'${name}`, appVersion: "' @SUM(A1)", concerns: 'Suspicious Wi-Fi' },
  ]);

  await site.admin('devices', 'report', '--out', 'report.html');
  expect(site.read('report.html')).toContain('&#34;&#62;&#60;img src=x');
  expect(site.read('report.html')).not.toMatch(/<script|<img|\u202e/);
});
