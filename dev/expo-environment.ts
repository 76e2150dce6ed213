/** Runs Expo without a network, an account or a browser of its own. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  // One bundle, as on a phone, so that no screen waits for the bundler.
  EXPO_NO_METRO_LAZY: '1',
  BROWSER: 'none',
};
