export const more = {
  sections: { phone: 'This phone', app: 'The app' },
  history: { title: 'Scan History', hint: 'Codes that you scanned' },
  wifi: { title: 'Wi-Fi Check', hint: 'Test the network you are on' },
  os: { title: 'OS Update', hint: 'Installed and latest version' },
  managed: { title: 'Managed Mode', hint: 'Reports to your organisation' },
  settings: { title: 'Settings', hint: 'App lock, timers and alerts' },
  about: { title: 'About', hint: 'What leaves this phone' },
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
  hint: 'Uses this phone’s passcode, and blocks screenshots',
  needsPasscode:
    'This phone has no passcode, and app lock needs one. Set it in the system settings.',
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
