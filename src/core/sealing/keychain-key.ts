import { fromHex, toHex } from '@exodus/bytes/hex.js';

import type { Device } from '@/device/device';

import { KEY_LENGTH } from './aes-gcm';

export type KeyHolder = Pick<Device, 'keychain' | 'cryptography'>;

/** Null when the key is absent or lost for good. A rejection is temporary. */
export async function readKey({ keychain }: KeyHolder, name: string): Promise<Uint8Array | null> {
  const hex = await keychain.get({ name, access: 'whenUnlocked' });
  return hex && /^[\da-f]{64}$/.test(hex) ? fromHex(hex) : null;
}

/**
 * Makes the key, or reuses one that outlived an uninstall. Only for a file that does not exist yet.
 * A key that is there is written again, because on a full disk Android keeps it in memory only.
 */
export async function establishKey(device: KeyHolder, name: string): Promise<Uint8Array> {
  const hex = toHex((await readKey(device, name)) ?? device.cryptography.randomBytes(KEY_LENGTH));
  await device.keychain.set({ name, access: 'whenUnlocked' }, hex);
  const stored = await readKey(device, name);
  if (!stored || toHex(stored) !== hex) throw new Error('The keychain did not keep the key.');
  return stored;
}
