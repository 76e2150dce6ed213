export const introduction = {
  skip: 'Skip',
  next: 'Next',
  start: 'Get started',
  position: 'Step {{step}} of {{total}}',
  slides: {
    scan: {
      title: 'Scan before you trust',
      message:
        'Merlon checks the link in a QR code for known threats and disguises before it opens.',
    },
    keep: {
      title: 'Codes and passwords, kept here',
      message:
        'An authenticator and a KeePass-compatible safe, encrypted on this phone. You need no account, and can bring your own from another app.',
    },
    watch: {
      title: 'Know how your phone is doing',
      message:
        'Test public Wi-Fi for interception, and hear when a system update is out. Home shows the one thing most worth doing.',
    },
  },
} as const;
