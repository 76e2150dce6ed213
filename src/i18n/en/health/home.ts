import { os } from './os';

export const home = {
  refresh: 'Check again',
  toDo_one: '{{count}} thing to do',
  toDo_other: '{{count}} things to do',
  toDoTitle: 'Things to do',
  looking: {
    badge: 'Checking',
    title: 'Looking over this phone',
    message: 'This takes a few seconds.',
  },
  allWell: {
    badge: 'Nothing to do',
    title: 'All is well',
    message: 'Merlon’s checks found nothing that needs you.',
  },
  advice: {
    leaveWifi: {
      title: 'Do not trust this Wi-Fi',
      message: 'The check found signs of interference.',
    },
    recoverAccounts: {
      title: 'Recover your accounts',
      message: 'The authenticator’s accounts cannot be opened.',
    },
    openSafe: { title: 'Look at your safe', message: 'Merlon could not read the safe’s files.' },
    setPasscode: {
      title: 'Set a passcode',
      message: 'Anyone can open this phone. Add a screen lock in its settings.',
    },
    updateOs: { title: 'Update your phone', message: os.states.update.message },
    askAdministrator: {
      title: 'Contact your IT department',
      message: 'Your organisation’s server refused this phone’s report.',
    },
    backUp: {
      title: 'Back up your accounts',
      message: 'Without a backup, losing this phone means losing their codes.',
    },
    backUpAgain: {
      title: 'Make a new backup',
      message: 'Your accounts have changed since the last one.',
    },
    checkWifi: {
      title: 'Check this Wi-Fi',
      message: 'This network has not passed a recent check.',
    },
    checkWifiLater: {
      title: 'Check your Wi-Fi',
      message: 'None has been tested yet. Run the check when you next join one.',
    },
    checkOs: {
      title: 'Check for a system update',
      message: 'Merlon has no recent word on the latest version.',
    },
  },
  accounts_one: 'Account',
  accounts_other: 'Accounts',
  noValue: '–',
  safe: 'Password safe',
  safeStates: {
    loading: '–',
    unreadable: 'Unavailable',
    none: 'No safe',
    locked: 'Locked',
    unlocked: 'Unlocked',
  },
  thisDevice: 'This device',
  system: 'System',
  wifi: 'Wi-Fi',
  managed: 'Managed mode',
  enrolledWith: 'Enrolled with {{org}}',
} as const;
