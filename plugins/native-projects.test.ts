import plist from '@expo/plist';
import { XML } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const root = path.join(__dirname, '..');
const project = fs.mkdtempSync(path.join(tmpdir(), 'merlon-prebuild-'));

function npx(args, env = {}) {
  return execFileSync('npx', args, {
    cwd: project,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1', ...env },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

const read = (file) => fs.readFileSync(path.join(project, file), 'utf8');
const readPlist = (name) => plist.parse(read(`ios/Merlon/${name}`));
const readXml = (file) => XML.parseXMLAsync(read(file));
const mainManifest = 'android/app/src/main/AndroidManifest.xml';

async function androidResource(attribute, sourceSet = 'main') {
  const { manifest } = await readXml(mainManifest);
  const name = manifest.application[0].$[attribute].replace('@', '');
  return Object.values(await readXml(`android/app/src/${sourceSet}/res/${name}.xml`))[0];
}

beforeAll(() => {
  for (const name of ['package.json', 'app.json', 'app.config.ts']) {
    fs.copyFileSync(path.join(root, name), path.join(project, name));
  }
  for (const name of ['assets', 'modules', 'node_modules', 'plugins', 'src']) {
    fs.symlinkSync(path.join(root, name), path.join(project, name));
  }
  npx(['expo', 'prebuild', '--no-install']);
});

afterAll(() => fs.rmSync(project, { recursive: true }));

describe('iOS', () => {
  test('explains each permission that it asks for', () => {
    const reasons = Object.entries(readPlist('Info.plist')).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );
    const ownWords = expect.stringContaining('Merlon');
    expect(Object.fromEntries(reasons)).toEqual({
      NSCameraUsageDescription: ownWords,
      NSContactsUsageDescription: ownWords,
      NSFaceIDUsageDescription: ownWords,
      NSLocationWhenInUseUsageDescription: ownWords,
      NSPhotoLibraryUsageDescription: ownWords,
      // A build step of the dev client finds this one by its text and strips it from a release.
      NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
    });
  });

  test('may read the Wi-Fi name and run a processing task, and has no push', () => {
    expect(readPlist('Merlon.entitlements')).toEqual({
      'com.apple.developer.networking.wifi-info': true,
    });
    expect(readPlist('Info.plist').UIBackgroundModes).toEqual(['processing']);
  });

  test('allows plain HTTP to one internet host', () => {
    expect(readPlist('Info.plist').NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
      NSExceptionDomains: {
        'connectivitycheck.gstatic.com': { NSExceptionAllowsInsecureHTTPLoads: true },
      },
    });
  });

  test('keeps its documents out of the Files app', () => {
    expect(read('ios/Merlon/Info.plist')).not.toMatch(/FileSharingEnabled|DocumentsInPlace/);
  });

  test('has no network inspector, which would switch pinning off', () => {
    const properties = JSON.parse(read('ios/Podfile.properties.json'));
    expect(properties.EX_DEV_CLIENT_NETWORK_INSPECTOR).toBe('false');
  });
});

describe('Android', () => {
  test('asks, together with its libraries, only for permissions that it uses', async () => {
    const lock = JSON.parse(fs.readFileSync(path.join(root, 'package-lock.json'), 'utf8'));
    const libraryManifests = [...Object.keys(lock.packages), 'modules/merlon-system']
      .map((folder) => `${folder}/android/src/main/AndroidManifest.xml`)
      .filter((file) => fs.existsSync(path.join(project, file)));
    const manifests = await Promise.all([mainManifest, ...libraryManifests].map(readXml));
    const requests = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);

    const names = new Set(requests.map(({ $ }) => $['android:name']));
    for (const { $ } of requests) if ($['tools:node'] === 'remove') names.delete($['android:name']);

    expect([...names].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'CAMERA',
      'DETECT_SCREEN_CAPTURE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'READ_CONTACTS',
      'RECEIVE_BOOT_COMPLETED',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WRITE_CONTACTS',
    ]);
  });

  test('allows plain HTTP to one host in a release, and to any in a debug build', async () => {
    expect(await androidResource('android:networkSecurityConfig')).toEqual({
      'base-config': [{ $: { cleartextTrafficPermitted: 'false' } }],
      'domain-config': [
        {
          $: { cleartextTrafficPermitted: 'true' },
          domain: [{ $: { includeSubdomains: 'false' }, _: 'connectivitycheck.gstatic.com' }],
        },
      ],
    });
    expect(await androidResource('android:networkSecurityConfig', 'debug')).toEqual({
      'base-config': [{ $: { cleartextTrafficPermitted: 'true' } }],
    });
  });

  test('backs up and transfers the safe and nothing else', async () => {
    const onlySafe = { include: [{ $: { domain: 'file', path: 'safe/' } }] };
    expect(await androidResource('android:fullBackupContent')).toEqual(onlySafe);
    expect(await androidResource('android:dataExtractionRules')).toEqual({
      'cloud-backup': [onlySafe],
      'device-transfer': [onlySafe],
    });
  });
});

test.each(['apple', 'android'])('the local module is linked on %s', (platform) => {
  const linked = npx(['expo-modules-autolinking', 'resolve', '--platform', platform, '--json']);
  expect(linked).toContain('MerlonSystemModule');
});

test('a release needs an HTTPS server address', () => {
  const release = (url) => () =>
    npx(['expo', 'export', '--platform', 'ios'], { NODE_ENV: '', EXPO_PUBLIC_SERVER_URL: url });
  expect(release('')).toThrow('A release needs');
  expect(release('http://merlon.test')).toThrow('A release needs');
});
