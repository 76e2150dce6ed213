import 'tsx/cjs';

import type { ConfigContext, ExpoConfig } from 'expo/config';
import { AndroidConfig, withPlugins } from 'expo/config-plugins';

import { version } from './package.json';
import { unusedPermissions } from './plugins/unused-permissions';
import { withBackupRules } from './plugins/with-backup-rules';
import { withCleartextHost } from './plugins/with-cleartext-host';
import { withoutUnusedCapabilities } from './plugins/without-unused-capabilities';
import probeTargets from './src/constants/probe-targets.json';

/** Adds to app.json what has to be worked out. */
export default function appConfig({ config }: ConfigContext): ExpoConfig {
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? '';
  if (process.env.NODE_ENV === 'production' && URL.parse(serverUrl)?.protocol !== 'https:') {
    throw new Error('A release needs EXPO_PUBLIC_SERVER_URL: the https:// address of your server.');
  }

  return withPlugins({ ...(config as ExpoConfig), version }, [
    withoutUnusedCapabilities,
    [AndroidConfig.Permissions.withBlockedPermissions, unusedPermissions],
    // Only a plain request can be caught by a captive portal, and so reveal it.
    [withCleartextHost, { host: probeTargets.plain.host }],
    [withBackupRules, { folder: 'safe' }],
  ]);
}
