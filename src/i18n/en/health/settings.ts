export const more = {
  activity: 'Activity',
  history: 'Scan History',
  historyHint: 'Codes that you scanned',
  wifiHint: 'Test the network that you are on',
  osHint: 'Installed and latest version',
  managed: 'Managed Mode',
  managedHint: 'Report this phone’s health to your organisation',
  app: 'App',
  settingsHint: 'App lock, auto-lock and clipboard',
  aboutHint: 'Version, and what leaves this phone',
} as const;

export const settings = {
  title: 'Settings',
  security: 'Security',
  notifications: 'Notifications',
  autoLock: 'Safe auto-lock',
  minutes_one: 'After {{count}} minute',
  minutes_other: 'After {{count}} minutes',
  clipboard: 'Clipboard clearing',
  seconds: 'After {{count}} seconds',
  notSaved: 'The setting could not be saved, and is unchanged. Try again.',
} as const;

export const appLock = {
  title: 'App lock',
  hint: 'Ask for this phone’s passcode, face or fingerprint to open Merlon. Also blocks screenshots.',
  needsPasscode: 'App lock uses this phone’s passcode. Set one in the system settings first.',
  reasons: { unlock: 'Unlock Merlon', enable: 'Turn on app lock', disable: 'Turn off app lock' },
  locked: {
    title: 'Merlon is locked',
    message: 'Use this phone’s passcode, face or fingerprint to open it.',
    action: 'Unlock Merlon',
  },
  passcodeRemoved: {
    title: 'App lock is now off',
    message:
      'This phone no longer has a passcode to ask for. Set one in the system settings, then turn app lock on again.',
    action: 'Continue',
  },
} as const;
