// `npm run bench -- screens`. It prints times and judges none.
import { mergeTests } from '@playwright/test';

import { median, printTable, rounded } from '../bench/measure';
import { generateSafe } from '../dev/safes/generate';
import { SAMPLE_PASSWORD } from '../dev/safes/pack';
import { aegis } from '../src/core/imports/testing/plain-exports';
import { manyAccounts } from '../src/core/otp/testing/samples';
import { test as withAuthenticator } from './support/authenticator';
import { expect, test as withSafe } from './support/safe';

const ROUNDS = 3;
const TICKS = 12;

/** Runs in the page: times from the last input, or from the launch, to the frame with a text. */
function installStopwatch() {
  window.startedAt = 0;
  for (const type of ['click', 'input']) {
    addEventListener(type, ({ timeStamp }) => (window.startedAt = timeStamp), true);
  }
  window.timeUntil = async (text) => {
    const frame = () => new Promise(requestAnimationFrame);
    while (!document.getElementById('root')?.textContent.includes(text)) await frame();
    return performance.now() - window.startedAt;
  };
}

const test = mergeTests(withAuthenticator, withSafe).extend({
  async stopwatch({ page }, provide, { title }) {
    const times = {};
    const note = (step, ms) => (times[step] ??= []).push(ms);
    await page.addInitScript(installStopwatch);
    await provide({
      note,
      async time(step, text, act) {
        await page.evaluate((wanted) => void (window.timing = window.timeUntil(wanted)), text);
        await act?.();
        note(step, await page.evaluate(() => window.timing));
      },
    });
    printTable(
      title,
      Object.entries(times).map(([step, all]) => ({ step, ms: rounded(median(all)) })),
    );
  },
});

// Like Hermes, V8 only interprets. WebAssembly stays, since it plays the native libraries.
test.use({
  v8Flags: '--max-optimized-bytecode-size=0 --no-maglev --no-sparkplug --regexp-interpret-all',
});

for (const count of [50, 500, 5000]) {
  test(`${count} accounts`, async ({ app, page, authenticator, stopwatch }) => {
    const file = JSON.stringify(aegis(manyAccounts(count)));
    await app.open('/accounts/import');
    await stopwatch.time('file to preview', 'Service 0', () =>
      authenticator.pickFile('Another app', file),
    );
    await stopwatch.time('import', 'Show my accounts', () => authenticator.choose('Import \\d'));

    for (let round = 0; round < ROUNDS; round++) {
      await page.goto('/authenticator', { waitUntil: 'commit' });
      await stopwatch.time('start to first code', 'Service 0');
      await stopwatch.time('search', 'Service 41', () => page.getByRole('searchbox').fill('+41@'));
    }

    await page.goto('/authenticator');
    await page.waitForTimeout(2000);
    const browser = await page.context().newCDPSession(page);
    await browser.send('Performance.enable');
    async function busyMs() {
      const { metrics } = await browser.send('Performance.getMetrics');
      return 1000 * metrics.find(({ name }) => name === 'TaskDuration').value;
    }
    for (let tick = 0; tick < TICKS; tick++) {
      const before = await busyMs();
      await page.waitForTimeout(1000);
      stopwatch.note('a second’s tick', (await busyMs()) - before);
    }
  });
}

for (const count of [1500, 15_000]) {
  test(`a safe of ${count} entries`, async ({ app, page, safe, stopwatch }) => {
    await safe.import(await generateSafe(count));
    for (let round = 0; round < ROUNDS; round++) {
      await page.goto('/safe');
      await app.field('Master password').fill(SAMPLE_PASSWORD);
      await stopwatch.time('unlock', 'Group 1', () => app.press('Unlock'));
      const username = `user${1200 + round}@example.com`;
      await stopwatch.time('search', username, () => page.getByRole('searchbox').fill(username));
      await stopwatch.time('open an entry', 'Delete entry', () => safe.row(username).click());
      await app.press('Edit entry');
      // As long as it takes to type it.
      await app.field('Notes').pressSequentially('A new note', { delay: 400 });
      await stopwatch.time('save', 'Saved', () => app.press('Save'));
      await page.waitForURL('/safe/entry?*');
    }
  });
}

for (const count of [50, 500]) {
  test(`${count} scans in History`, async ({ app, page, server, stopwatch }) => {
    await server.admin('threats', 'add', 'bad.test', '--verdict', 'malicious', '--category', 'x');
    const records = Array.from({ length: count }, (_, n) => ({
      id: `${n}`,
      scannedAt: n,
      kind: 'url',
      title: `site-${n}.example`,
      raw: `https://site-${n}.example/menu`,
      secretRemoved: false,
      warnings: [],
      verdict: 'safe',
      category: 'unlisted',
    }));
    const history = JSON.stringify({ version: 1, value: records });
    await page.addInitScript((stored) => localStorage.setItem('scan-history', stored), history);

    for (let round = 0; round < ROUNDS; round++) {
      await app.open('/scanner', { serverUrl: server.url });
      await expect(page.getByRole('switch', { name: 'Torch' })).toBeVisible();
      // As long as it takes to aim.
      await page.waitForTimeout(1000);
      await stopwatch.time('scan to verdict', 'No known threats', () =>
        page.evaluate((link) => {
          window.startedAt = performance.now();
          window.merlonPhone.scan(link);
        }, `https://shop-${round}.example/offer`),
      );
    }
  });
}
