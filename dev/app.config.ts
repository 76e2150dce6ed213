import type { ExpoConfig } from 'expo/config';

import { expo } from '../app.json';

const config: ExpoConfig = {
  name: expo.name,
  slug: expo.slug,
  scheme: expo.scheme,
  userInterfaceStyle: 'automatic',
  platforms: ['web'],
  plugins: ['expo-router'],
  web: { output: 'single', favicon: '../assets/favicon.png' },
};

export default config;
