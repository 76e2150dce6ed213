// `npm run dev`: the real server with demo data, the stand-in services, and the app for a browser.
import { type ChildProcess, spawn } from 'node:child_process';

import getPort, { portNumbers } from 'get-port';
import encodeQr from 'qr';

import { startStandInBackend } from './backend/stand-in-backend';
import { ensureDatabase } from './database';
import { issueDemoCode, loadDemoData } from './demo-data';
import { sampleCodes } from './sample-codes';
import { startServer, untilServing } from './server-process';
import { EXPO_ENVIRONMENT } from './expo-environment';
import { startWifiLab } from './wifi-lab/lab';

// The same port on each run where possible, because the browser keeps the app's data by port.
const portFrom = (first: number): Promise<number> =>
  getPort({ port: portNumbers(first, first + 50) });

function endTogether(child: ChildProcess): void {
  process.on('exit', () => child.kill());
  child.on('exit', (code) => process.exit(code ?? 0));
}

async function run(): Promise<void> {
  const databaseUrl = await ensureDatabase('merlon_dev');
  await loadDemoData(databaseUrl);

  const appPort = await portFrom(8081);
  const appUrl = `http://localhost:${appPort}`;
  const server = await startServer({ databaseUrl, appUrl, port: await portFrom(8080) });
  endTogether(server.child);
  server.child.stdout?.pipe(process.stdout);
  const standIn = await startStandInBackend({ port: await portFrom(8090) });
  const wifiLab = await startWifiLab();

  const expo = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', '--web', '--localhost', '--port', `${appPort}`],
    {
      cwd: __dirname,
      stdio: ['ignore', 'inherit', 'inherit'],
      env: {
        ...process.env,
        ...EXPO_ENVIRONMENT,
        EXPO_PUBLIC_SERVER_URL: server.url,
        EXPO_PUBLIC_STAND_IN_URL: standIn.url,
        EXPO_PUBLIC_WIFI_LAB_URL: wifiLab.url,
      },
    },
  );
  endTogether(expo);
  await untilServing(`${appUrl}/status`, expo);

  const enrollment = JSON.stringify(await issueDemoCode(databaseUrl, server.url));
  const samples = [...sampleCodes, { label: 'Enrollment', text: enrollment }];
  const shownDatabase = Object.assign(new URL(databaseUrl), { password: '' }).href;
  console.log(`
${encodeQr('https://bad.test/login', 'ascii')}
Sample codes. Scan one from the panel beside the app, or show a QR code to the webcam:
${samples.map(({ label, text }) => `  ${label.padEnd(20)} ${text}`).join('\n')}

Server   ${server.url}
Console  DATABASE_URL='${shownDatabase}' npm run -s admin -- --help

Open ${appUrl} for the app. The first load takes about a minute. Ctrl+C stops everything.
`);
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit());

run().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
