export const wifi = {
  title: 'Wi-Fi Check',
  run: 'Run',
  unnamed: 'Wi-Fi network',
  networkAndTime: '{{ssid}} · {{time}}',
  checkedAt: 'Checked {{time}}',
  connection: {
    wifi: 'Connected now',
    vpn: 'Connected through a VPN',
    notWifi: 'No Wi-Fi network',
    cellular: 'Using mobile data',
    other: 'Using another kind of connection',
    none: 'Offline',
  },
  name: {
    show: 'Show name',
    title: 'Show the network’s name?',
    reason:
      'The system gives a network’s name only to apps that may use your location. Merlon reads the name and never where you are. The check works without it.',
    inSettings: 'In the system settings, turn location on and allow Merlon precise location.',
    confirm: 'Continue',
  },
  notChecked: {
    label: 'Not checked yet',
    message:
      'Run the check to see whether anyone on this network is interfering with your traffic.',
  },
  running: {
    label: 'Checking',
    progress: 'Progress of the check',
    stepDone: '{{step}}: done',
    portal: 'Looking for a sign-in page',
    certificates: 'Comparing two sites’ certificates',
    control: 'Testing the check itself',
  },
  results: {
    safe: {
      label: 'Safe',
      message:
        'No interception was found in the tests below. A VPN or a fall-back to mobile data cannot always be seen, and other sites were not tested.',
    },
    suspicious: {
      label: 'Suspicious',
      message: 'Avoid signing in or paying on this network. Use mobile data instead.',
    },
    not_wifi: { label: 'Not on Wi-Fi', message: 'Join a Wi-Fi network, then run the check again.' },
    failed: { label: 'Failed', message: 'The check could not tell whether this network is safe.' },
  },
  hostSeparator: ' and ',
  findingsTitle: 'Findings',
  findings: {
    offline: { title: 'No connection', detail: 'This phone was not connected to any network.' },
    cellular: {
      title: 'Mobile data was in use',
      detail: 'A phone also uses it when the Wi-Fi has no internet or wants you to sign in first.',
    },
    otherNetwork: {
      title: 'Another connection was in use',
      detail: 'Traffic went through something other than Wi-Fi, such as a cable.',
    },
    vpn: {
      title: 'A VPN is on',
      detail: 'The Wi-Fi itself was not tested. To test it, pause the VPN and run the check again.',
    },
    networkChanged: {
      title: 'The network changed during the check',
      detail: 'The Wi-Fi itself was not tested. Stay on one network and run the check again.',
    },
    captivePortal: {
      title: 'The network answers in place of websites',
      detail:
        'This is usually a captive portal: the sign-in page of a hotel or café. Give it no password that you use elsewhere, and check again after signing in.',
    },
    noPortal: {
      title: 'No sign-in page in the way',
      detail: 'An unencrypted request got the answer that was expected.',
    },
    pinsExpired: {
      title: 'Update Merlon',
      detail:
        'A certificate did not match, but the keys built into this version are too old to judge it. Update the app and check again.',
    },
    pinMismatch: {
      title: 'Unexpected certificate',
      detail:
        'A certificate from the wrong issuer was shown for {{hosts}}. Someone may be reading your encrypted traffic. Leave this network, and remove any profile or certificate that it had you install.',
    },
    diverted: {
      title: 'A secure request was diverted',
      detail:
        'The request to {{hosts}} ended on another site or without encryption. Leave this network.',
    },
    handshakeFailed: {
      title: 'No secure connection',
      detail:
        'Unencrypted traffic works, but {{hosts}} failed twice. That points to an untrusted certificate or weakened encryption. If this phone’s date and time are right, leave this network.',
    },
    refused: {
      title: 'Could not connect',
      detail:
        '{{hosts}} may be blocked here, or the network may have no internet. Try again later.',
    },
    timedOut: {
      title: 'Timed out',
      detail: '{{hosts}} gave no answer in 10 seconds. Move closer to the router and try again.',
    },
    verified: {
      title: 'Genuine certificates',
      detail: '{{hosts}} matched the keys built into Merlon.',
    },
    pinningProved: {
      title: 'The check itself works',
      detail: 'A deliberate mismatch was caught, as an interceptor would have been.',
    },
    pinningUnproved: {
      title: 'The check could not prove itself',
      detail:
        'A deliberate mismatch was not caught, so an interceptor could be missed too. Restart Merlon and try again.',
    },
  },
  problems: {
    notRun: 'Merlon could not read the state of the network. Try again.',
    notSaved: 'This result could not be added to the history. Free some storage space.',
  },
  history: {
    title: 'History',
    earlier: 'Earlier check',
    clear: 'Clear history',
    clearTitle: 'Clear the Wi-Fi history?',
    clearMessage: 'Every earlier result and network name is removed from this phone.',
    clearConfirm: 'Clear all',
    clearFailed: 'Could not clear the history. Try again.',
  },
} as const;
