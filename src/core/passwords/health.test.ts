import { Pacer } from '@/core/kdbx/pacer';
import { safeWith } from '@/core/safe/testing/safe-with';

import { checkPasswords } from './health';

const NOW = Date.UTC(2030, 0, 1);
const titles = (entries) => entries.map(({ title }) => title);

async function reportsOn(safe, pacer = new Pacer()) {
  const reports = [];
  const report = (health) => reports.push(health);
  await checkPasswords(safe, { now: NOW, pacer, verdicts: new Map(), report });
  return reports;
}

test('weak, reused and expired are found, and nothing else is blamed', async () => {
  const { safe, uuids } = await safeWith(
    { title: 'Binned', password: 'letmein', expiresAt: 0 },
    { title: 'Weak', password: 'letmein' },
    { title: 'Twin 1', password: 'x7$Kq!m2Vd#9LpRz' },
    { title: 'Twin 2', password: 'x7$Kq!m2Vd#9LpRz', expiresAt: NOW + 1000 },
    { title: 'Old', password: 'plinth walrus gossamer tide', expiresAt: NOW },
    { title: 'Link 1', password: '{REF:P@T:Old}' },
    { title: 'Link 2', password: '{REF:P@T:Old}' },
    { title: 'Note 1' },
    { title: 'Note 2' },
  );
  const reports = await reportsOn(safe.remove(uuids[0]));
  const { weak, reused, expired, progress } = reports.at(-1);
  expect([titles(weak), reused.map(titles), titles(expired), progress]).toEqual([
    ['Weak'],
    [['Twin 1', 'Twin 2']],
    ['Old'],
    1,
  ]);
  expect(reports[0]).toEqual({ weak: [], reused, expired, progress: 0 });
});

test('timers run during the check, and can end it', async () => {
  const { safe } = await safeWith(...Array.from({ length: 50 }, (_, n) => ({ password: `p${n}` })));
  const pacer = new Pacer(0);
  setTimeout(() => pacer.cancel(), 5);
  await expect(reportsOn(safe, pacer)).rejects.toThrow('locked');
});
