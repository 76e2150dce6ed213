import type { AddressBook } from './address-book';
import type { Camera } from './camera';
import type { Clipboard } from './clipboard';
import type { Clock } from './clock';
import type { Codecs } from './codecs';
import type { Cryptography } from './cryptography';
import type { Documents } from './documents';
import type { Files } from './files';
import type { Keychain } from './keychain';
import type { Lifecycle } from './lifecycle';
import type { Network } from './network';
import type { Notifications } from './notifications';
import type { Pictures } from './pictures';
import type { Preferences } from './preferences';
import type { Probes } from './probes';
import type { ScreenLock } from './screen-lock';
import type { ScreenPrivacy } from './screen-privacy';
import type { System } from './system';

export interface Backend {
  url: string;
  /** Lets a management server on this machine use plain HTTP. False in a release. */
  allowLoopbackHttp: boolean;
}

/** Everything that the app needs from a phone. An entry point builds one and hands it to `start`. */
export interface Device {
  addressBook: AddressBook;
  backend: Backend;
  camera: Camera;
  clipboard: Clipboard;
  clock: Clock;
  codecs: Codecs;
  cryptography: Cryptography;
  documents: Documents;
  files: Files;
  keychain: Keychain;
  lifecycle: Lifecycle;
  network: Network;
  notifications: Notifications;
  pictures: Pictures;
  preferences: Preferences;
  probes: Probes;
  screenLock: ScreenLock;
  screenPrivacy: ScreenPrivacy;
  system: System;
}
