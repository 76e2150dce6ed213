export const os = {
  title: 'OS Update',
  names: { ios: 'iOS', android: 'Android' },
  version: '{{os}} {{version}}',
  states: {
    current: { label: 'Up to date', message: 'No newer version of {{os}} is known.' },
    update: {
      label: 'Update available',
      message: '{{os}} {{latest}} is available. You have {{installed}}.',
    },
    unknown: {
      label: 'Unknown',
      message: 'Merlon cannot tell yet whether {{os}} is up to date.',
    },
  },
  installed: 'Installed',
  latest: 'Latest',
  patchLevel: 'Security patch',
  checkedAt: 'Last checked',
  notKnown: 'Not known',
  never: 'Never',
  checkNow: 'Check now',
  unreachable: {
    title: 'Could not get the latest version',
    kept: 'This is the last known status. Check your connection and try again.',
    none: 'Check your connection and try again, or look in the system settings.',
  },
  steps: {
    ios: 'In Settings, go back to the first page, then choose General and Software Update.',
    android: 'In Settings, choose System and Software update. The names vary by maker.',
  },
  makerNote: 'A maker may not offer the latest version for every model.',
  openSettings: 'Open system settings',
  settingsFailed: 'Could not open the settings. Open them from your home screen.',
  notificationChannel: 'System updates',
  notify: {
    title: 'Update alerts',
    hint: 'One notification for each new system version',
    refused: 'Notifications are turned off for Merlon. Allow them in the system settings.',
  },
} as const;
