import { test as base, expect } from '@playwright/test';

import { startStandInBackend } from '../../dev/backend/stand-in-backend';
import { INTRODUCTION_SEEN } from '../../dev/testing/introduction-seen';
import { startWifiLab } from '../../dev/wifi-lab/lab';
import { createCameraFile } from './camera';
import { checkScreen } from './check-screen';
import { findChromium } from './chromium';
import { realServer } from './real-server';

const LOOPBACK = /^(localhost|127\.0\.0\.1|\[::1\])$/;

export { expect };

export const test = base.extend({
  cameraFile: [
    async ({ browserName: _browserName }, provide) => {
      const file = createCameraFile();
      await provide(file);
      file.remove();
    },
    { scope: 'worker' },
  ],
  v8Flags: ['', { scope: 'worker', option: true }],

  launchOptions: [
    ({ cameraFile, v8Flags }, provide) =>
      provide({
        executablePath: findChromium(),
        args: [
          ...cameraFile.chromiumArguments,
          `--js-flags=${v8Flags}`,
          '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
        ],
      }),
    { scope: 'worker' },
  ],
  wifiLab: [
    async ({ browserName: _browserName }, provide) => {
      const lab = await startWifiLab({ port: 0 });
      await provide(lab);
      await lab.close();
    },
    { scope: 'worker' },
  ],

  server: realServer,

  /** This test's own stand-in backend. */
  async backend({ browserName: _browserName }, provide) {
    const backend = await startStandInBackend();
    await provide(backend);
    await backend.close();
  },

  async app({ page, context, backend, wifiLab, cameraFile }, provide) {
    const faults = [];
    page.on('pageerror', (error) => faults.push(`uncaught: ${error.stack || error.message}`));
    await context.route(
      (url) => !LOOPBACK.test(url.hostname),
      (route) => {
        faults.push(`left loopback: ${route.request().url()}`);
        return route.abort();
      },
    );

    await provide({
      /** Starts the app on a new phone. `phone` holds its conditions. */
      async open(path = '/', { phone = {}, serverUrl = backend.url, firstRun = false } = {}) {
        if (!firstRun)
          await page.addInitScript((seen) => localStorage.setItem(...seen), INTRODUCTION_SEEN);
        await page.addInitScript((globals) => Object.assign(window, globals), {
          merlonPhonePreset: phone,
          merlonAddresses: { serverUrl, standInBackendUrl: backend.url, wifiLabUrl: wifiLab.url },
        });
        await page.goto(path);
        await page.waitForFunction(() => window.merlonPhone);
      },
      /** After going back, the browser's address follows the screen a moment later. */
      async restartAt(path) {
        await expect(page).toHaveURL(path);
        await page.reload();
      },
      /** The stand-ins' controls, each returning a promise: `await app.phone.set({ vpn: true })`. */
      phone: new Proxy(
        {},
        {
          get:
            (_target, control) =>
            (...values) =>
              page.evaluate(([name, rest]) => window.merlonPhone[name](...rest), [control, values]),
        },
      ),
      tab: (name) => page.getByRole('tab', { name }).click(),
      button: (name) => page.getByRole('button', { name, exact: true }),
      press: (name) => page.getByRole('button', { name, exact: true }).click(),
      field: (name) => page.getByRole('textbox', { name, exact: true }),
      text: (text) => page.getByText(text, { exact: true }).filter({ visible: true }),
      /** Answers the picker that `press` opens. */
      async pickFile(press, name, bytes, mimeType = 'application/octet-stream') {
        const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press()]);
        await chooser.setFiles({ name, mimeType, buffer: Buffer.from(bytes) });
      },
      /** The file that `press` hands to the share sheet. */
      async sharedFile(press) {
        const [download] = await Promise.all([page.waitForEvent('download'), press()]);
        return { name: download.suggestedFilename(), path: await download.path() };
      },
      /** Holds a real QR picture before the camera. Null takes it away. */
      showToCamera: cameraFile.show,
      checkScreen: (name) => checkScreen(page, name),
    });

    await cameraFile.show(null);
    expect(faults).toEqual([]);
  },
});
