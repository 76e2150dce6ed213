import AsyncStorage from '@react-native-async-storage/async-storage';
import { install as installWebCrypto } from 'react-native-quick-crypto';

import type { Device } from '../device';
import { addressBook } from './address-book';
import { sweepCaches } from './caches';
import { camera } from './camera';
import { clipboard } from './clipboard';
import { clock } from './clock';
import { codecs } from './codecs';
import { cryptography } from './cryptography';
import { documents } from './documents';
import { files } from './files';
import { keychain } from './keychain';
import { lifecycle } from './lifecycle';
import { createNetwork } from './network';
import { notifications } from './notifications';
import { pictures } from './pictures';
import { probes } from './probes';
import { screenLock } from './screen-lock';
import { createScreenPrivacy } from './screen-privacy';
import { system } from './system';

/** Call it once, before anything uses `crypto`, which Hermes lacks. */
export function createNativeDevice(): Device {
  // app.config.ts refuses to build a release unless this is an HTTPS address.
  const url = process.env.EXPO_PUBLIC_SERVER_URL;
  if (!url) throw new Error('Set EXPO_PUBLIC_SERVER_URL to the address of your Merlon server.');

  installWebCrypto();
  sweepCaches();

  return {
    addressBook,
    backend: { url, allowLoopbackHttp: false },
    camera,
    clipboard,
    clock,
    codecs,
    cryptography,
    documents,
    files,
    keychain,
    lifecycle,
    network: createNetwork(),
    notifications,
    pictures,
    preferences: AsyncStorage,
    probes,
    screenLock,
    screenPrivacy: createScreenPrivacy(),
    system,
  };
}
