import 'tsx/cjs';

import type { ConfigContext, ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { unusedPermissions } from './plugins/unused-permissions';
import probeTargets from './src/constants/probe-targets.json';

/** Adds to app.json what has to be worked out. */
export default function appConfig({ config }: ConfigContext): ExpoConfig {
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? '';
  if (process.env.NODE_ENV === 'production' && URL.parse(serverUrl)?.protocol !== 'https:') {
    throw new Error('A release needs EXPO_PUBLIC_SERVER_URL: the https:// address of your server.');
  }

  return {
    ...(config as ExpoConfig),
    version,
    android: { ...config.android, blockedPermissions: unusedPermissions },
    plugins: [
      './plugins/without-unused-capabilities.ts',
      // Only a plain request can be caught by a captive portal, and so reveal it.
      ['./plugins/with-cleartext-host.ts', { host: probeTargets.plain.host }],
      ['./plugins/with-backup-rules.ts', { folder: 'safe' }],
      ...(config.plugins ?? []),
    ],
  };
}
