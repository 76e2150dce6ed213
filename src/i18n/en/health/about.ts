export const about = {
  title: 'About',
  version: 'Version {{version}}',
  tagline: 'No account, no adverts and no tracking.',
  stays: {
    title: 'What stays on this phone',
    secrets: {
      title: 'Accounts and passwords',
      detail: 'They are stored encrypted, and Merlon sends them to no server.',
    },
    histories: {
      title: 'Scans and Wi-Fi checks',
      detail: 'Both histories, the names of networks and the pictures that you scan.',
    },
  },
  leaves: {
    title: 'What leaves it, and to whom',
    links: {
      title: 'Links that you scan',
      detail:
        'Sent to {{backend}} for a verdict, without any user name or password before the host, or anything after a “#”.',
    },
    versions: {
      title: 'The daily update check',
      detail: 'Asks {{backend}} for the latest version of {{os}}. Your own version is not sent.',
    },
    probes: {
      title: 'The Wi-Fi check',
      detail:
        'When you run it or refresh Home, empty requests go to {{first}}, {{second}} and {{plain}}.',
    },
    reports: {
      title: 'Health reports, if you enroll',
      detail:
        'Your organisation’s server gets the system and app versions, update status and patch level, the last Wi-Fi result, whether a passcode is set, and whether a safe exists and is locked. Never a secret or a scan.',
    },
    backups: {
      title: 'Exports and backups',
      detail:
        'A file that you export goes where you send it. The phone’s own backup may include Merlon’s encrypted files.',
    },
    codeReader: {
      title: 'Google’s code reader',
      detail:
        'On Android, codes are read on the phone by Google’s ML Kit, which may send Google diagnostics of its own.',
    },
    address: 'Every server that Merlon contacts can see your IP address.',
  },
} as const;
