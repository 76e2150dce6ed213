import type { ConfigContext, ExpoConfig } from 'expo/config';

import { version } from './package.json';

export default function appConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? '';
  if (process.env.NODE_ENV === 'production' && URL.parse(serverUrl)?.protocol !== 'https:') {
    throw new Error('A release needs EXPO_PUBLIC_SERVER_URL: the https:// address of your server.');
  }
  return { ...config, version };
}
