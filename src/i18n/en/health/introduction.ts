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
      title: 'Keep codes and passwords',
      message:
        'An authenticator and a KeePass safe, encrypted on this phone. Bring yours from another app.',
    },
    watch: {
      title: 'Look after your phone',
      message: 'Test public Wi-Fi for interception, and hear when a system update is out.',
    },
  },
} as const;
