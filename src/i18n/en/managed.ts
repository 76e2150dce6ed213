const askForNewCode = 'Ask your IT department for a new code.';

export const managed = {
  title: 'Managed Mode',
  organisation: 'Organisation',
  server: 'Server',
  notEnrolled: {
    title: 'Not enrolled',
    message:
      'If your IT department gave you an enrollment code, scan it to let them see whether this phone is up to date and protected.',
  },
  enrollByQr: 'Enroll by QR',
  unavailable: {
    title: 'Status unavailable',
    message: 'The phone’s secure storage could not be read just now. Nothing has changed.',
  },
  enrolled: 'Enrolled',
  reporting: 'Sending a report',
  report: {
    ok: { badge: 'Report ok', message: 'Merlon reports when it starts and once a day.' },
    pending: {
      badge: 'Report pending',
      message:
        'The server has not taken the report yet. Merlon tries again in an hour, or when it next starts.',
    },
    failed: {
      badge: 'Report failed',
      message:
        'The server refused this phone. Ask your IT department whether it is still enrolled.',
    },
  },
  lastReport: 'Last report',
  sentAt: 'Sent',
  noReport: 'No report has been delivered yet.',
  reportNow: 'Report now',
  neverReported: 'Reports never include your codes, your passwords or what you scan.',
  fields: {
    platform: 'System',
    osVersion: 'System version',
    osState: 'Update status',
    patchLevel: 'Security patch',
    passcodeSet: 'Screen lock',
    wifiResult: 'Last Wi-Fi check',
    safeState: 'Password safe',
    appVersion: 'Merlon version',
  },
  values: {
    platform: { ios: 'iOS', android: 'Android' },
    osState: { current: 'Up to date', update: 'Update available', unknown: 'Unknown' },
    passcodeSet: { true: 'On', false: 'Off' },
    wifiResult: {
      safe: 'Safe',
      suspicious: 'Suspicious',
      not_wifi: 'Not on Wi-Fi',
      failed: 'Failed',
      null: 'Never checked',
    },
    safeState: { none: 'None', locked: 'Locked', unlocked: 'Unlocked' },
  },
  unenroll: {
    action: 'Unenroll',
    title: 'Stop reporting?',
    message: '{{org}} will get no more reports from this phone. Enrolling again takes a new code.',
    forbidden: 'Your organisation does not allow unenrolling. Its IT department can change that.',
    failed: 'Could not unenroll. Try again.',
  },
  scanHint: 'Scan the code from your IT department',
  consent: {
    title: 'Enroll this phone?',
    message:
      'Agree only if you know this server. It will get the values below when Merlon starts and once a day, with a random id for this phone.',
    values: 'What will be reported',
    agree: 'Agree and enroll',
  },
  binding: {
    title: 'You cannot unenroll by yourself',
    message:
      'This phone will keep reporting until {{org}} releases it. No report has been sent yet.',
    agree: 'Enroll anyway',
  },
  failure: {
    unreachable: 'The server gave no usable answer. Check your connection and try again.',
    notSaved: 'The enrollment could not be saved on this phone. Free some space and try again.',
  },
  rejected: {
    title: 'Could not enroll',
    scanAgain: 'Scan another code',
    invalid: 'This is not an enrollment code, or it is damaged.',
    several: 'This picture holds several codes. Crop it to your own, or use the camera.',
    insecure: 'This code names a server without HTTPS, so nothing was sent to it.',
    bound: 'This phone is enrolled already, and that organisation does not allow leaving it.',
    unavailable: 'The phone’s secure storage could not be read just now. Try again.',
    refused: `The server refused this code. ${askForNewCode}`,
    unknown_token: `The server does not know this code. ${askForNewCode}`,
    unknown_device: `The server does not know this phone. ${askForNewCode}`,
    expired_token: `This code has expired. ${askForNewCode}`,
    used_token: `This code has been used already. ${askForNewCode}`,
    revoked: `This code was withdrawn. ${askForNewCode}`,
  },
} as const;
