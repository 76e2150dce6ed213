export const importing = {
  start: {
    google: 'Google Authenticator',
    googleHint: 'Scan its export codes, or pictures of them',
    file: 'Another app’s export',
    fileHint:
      'Aegis, 2FAS, andOTP, Bitwarden, Ente, FreeOTP+, Proton, Stratum, KeePass, or a list of otpauth links',
    backup: 'A Merlon backup',
    backupHint: 'The .kdbx file that you saved',
    promise: 'You see every account before anything is added. The file is read on this phone only.',
    reading: 'Reading the file',
  },
  sources: {
    aegis: 'Aegis export',
    andOtp: 'andOTP backup',
    bitwarden: 'Bitwarden export',
    freeOtp: 'FreeOTP+ export',
    google: 'Google Authenticator export',
    keePass: 'Merlon backup or KeePass file',
    proton: 'Proton Authenticator export',
    stratum: 'Stratum backup',
    twoFas: '2FAS backup',
    uriList: 'List of setup codes',
  },
  faults: {
    unknownFormat:
      'Merlon does not know this kind of file. Export again as JSON or as a list of otpauth links, and unpack a ZIP file first.',
    picture:
      'That is a picture. For export codes, choose Google Authenticator and then Import image.',
    damaged: 'The file is damaged or incomplete. Export it again.',
    tooLarge: 'The file is too large to be an export of accounts.',
    tooCostly:
      'Opening this file would take more memory or time than a phone has. Export it again with the usual encryption settings.',
    wrongPassword: 'Wrong password',
    invalidKeyFile: 'That key file cannot be used. Choose another.',
    unsupportedKeePass:
      'Merlon cannot open this kind of KeePass file. In KeePassXC, save it as KDBX 4 with AES-256 and Argon2.',
    encryptedAegis:
      'This Aegis vault has no password. In Aegis, export again with a password or without encryption.',
    encryptedBitwarden:
      'Merlon does not read Bitwarden’s encrypted exports. Export again with the file format “.json”, and delete that file afterwards.',
    encryptedEnte:
      'Merlon does not read Ente’s encrypted exports. Export again as “Plain text”, and delete that file afterwards.',
    unreadable: 'The file could not be read. Save it on this phone and try again.',
  },
  unlock: {
    title: 'Unlock the file',
    locked: 'Protected by a password',
    guessed: 'A guess: the file is encrypted, and names no app',
    password: 'Password of the file',
    keyFile: 'Key file',
    noKeyFile: 'Only if the file needs one',
    removeKeyFile: 'Remove the key file',
    open: 'Open',
  },
  google: {
    title: 'Google Authenticator',
    howTo: 'In Google Authenticator, choose Transfer accounts, then Export accounts.',
    next: 'Scan the other codes, in any order',
    progress: '{{read}} of {{total}} read',
    missing_one: 'Still missing: code {{numbers}}',
    missing_other: 'Still missing: codes {{numbers}}',
    notExportCode: 'That is not a Google Authenticator export code.',
    damagedCode: 'That export code is incomplete. Scan it again.',
    otherExport: 'That code belongs to another export. Restart to read that one.',
    startAgain: 'Restart',
    skipRest: 'Skip rest',
  },
  review: {
    title: 'Choose accounts',
    found_zero: 'No accounts found',
    found_one: '1 account found',
    found_other: '{{count, number}} accounts found',
    nothing: 'The file holds no one-time codes. Check that you chose the right one.',
    another: 'Try another export',
    all: 'Select all',
    none: 'Select none',
    standings: {
      present: 'Already here',
      repeated: 'Listed twice',
      ahead: 'Updates the counter',
    },
    missingCodes_one: 'Export code {{numbers}} was not read, so its accounts are not in this list.',
    missingCodes_other:
      'Export codes {{numbers}} were not read, so their accounts are not in this list.',
    skipped: 'Skipped',
    skippedCount_one: '1 row cannot be imported. Keep your old app for it.',
    skippedCount_other: '{{count, number}} rows cannot be imported. Keep your old app for them.',
    row: 'Row {{row}}',
    trashed: 'It was in that app’s trash.',
    confirm_zero: 'Nothing selected',
    confirm_one: 'Import 1 account',
    confirm_other: 'Import {{count, number}} accounts',
  },
  done: {
    title_one: '1 account imported',
    title_other: '{{count, number}} accounts imported',
    message: 'Compare a code or two with your old app before you remove it.',
    deleteOriginal:
      'The export is not encrypted. Delete the file, or any pictures of its codes, wherever you saved or sent them.',
  },
} as const;

export const backup = {
  title: 'Back up accounts',
  state: {
    never: 'Not backed up yet',
    outdated: 'Changed since the last backup',
    current: 'Backed up',
  },
  last: 'Last backup: {{date}}',
  about:
    'The backup is a KeePass file. It restores in Merlon, and KeePassXC shows the same codes from it. Nobody can open it without this password, so write it down.',
  password: 'Backup password',
  repeat: 'Repeat the password',
  reason: 'Back up your accounts',
  create: 'Create backup',
  failed: 'The backup could not be made. Your accounts have not changed. Try again.',
  databaseName: 'Merlon accounts',
  ready: 'Backup ready',
  checked_one: 'Merlon opened the file again and found your 1 account in it.',
  checked_other: 'Merlon opened the file again and found all {{count, number}} accounts in it.',
  where: 'Save it somewhere other than this phone, such as a computer or a cloud drive.',
  share: 'Save or share',
  shareAgain: 'Save or share again',
  shareFailed: 'The file could not be handed over. Free some storage and try again.',
  unsure: 'Merlon cannot see whether the file was saved. Check that it arrived.',
  confirm: 'I have saved it',
} as const;
