import { toHex } from '@exodus/bytes/hex.js';
import { type EnrollmentCode, enrollmentCodeSchema } from '@merlon/protocol/managed';
import { z } from 'zod';

import type { Device } from '@/device/device';
import type { KeychainItem } from '@/device/keychain';

const MARKER_FOLDER = 'managed';
const CLAIM: KeychainItem = { name: 'enrollment-claim', access: 'background' };
const ENROLLMENT: KeychainItem = { name: 'enrollment', access: 'background' };

const claimSchema = enrollmentCodeSchema.extend({
  version: z.literal(1),
  server: z.string(),
  deviceId: z.string(),
  /**
   * Names an empty file. The keychain can outlive an uninstall and files cannot, so an item without
   * its file is from an earlier install. Preferences would not do: the system may wipe them.
   */
  marker: z.string(),
});
const enrollmentSchema = claimSchema.extend({ allowUnenroll: z.boolean() });

/** A code with the id under which this phone asks for it. */
type Claim = z.infer<typeof claimSchema>;
export type Enrollment = z.infer<typeof enrollmentSchema>;

interface EnrollmentKeeper {
  load(): Promise<Enrollment | null>;
  /** Stored before it is returned, so that a retry after a lost reply asks with the same id. */
  claim(code: EnrollmentCode): Promise<Claim>;
  save(enrollment: Enrollment): Promise<void>;
  remove(enrollment: Enrollment): Promise<void>;
}

export function isSameCode(a: EnrollmentCode, b: EnrollmentCode): boolean {
  return a.server === b.server && a.token === b.token;
}

export function enrollmentKeeper({
  keychain,
  files,
  cryptography,
}: Pick<Device, 'keychain' | 'files' | 'cryptography'>): EnrollmentKeeper {
  const randomId = (): string => toHex(cryptography.randomBytes(16));

  async function read<Kept extends Claim>(
    item: KeychainItem,
    schema: z.ZodType<Kept>,
  ): Promise<Kept | null> {
    const text = await keychain.get(item);
    if (text === null) return null;
    const kept = schema.parse(JSON.parse(text));
    if ((await files.list(MARKER_FOLDER)).includes(kept.marker)) return kept;
    await keychain.remove(item);
    return null;
  }

  return {
    load: () => read(ENROLLMENT, enrollmentSchema),

    async claim(code) {
      const earlier = await read(CLAIM, claimSchema);
      if (earlier && isSameCode(earlier, code)) return { ...earlier, ...code };

      const claim: Claim = { version: 1, ...code, deviceId: randomId(), marker: randomId() };
      const markerPath = `${MARKER_FOLDER}/${claim.marker}`;
      await files.write(markerPath, new Uint8Array());
      await files.sync(markerPath);
      await files.sync(MARKER_FOLDER);
      await keychain.set(CLAIM, JSON.stringify(claim));
      return claim;
    },

    save: (enrollment) => keychain.set(ENROLLMENT, JSON.stringify(enrollment)),

    async remove({ marker }) {
      await keychain.remove(CLAIM);
      await keychain.remove(ENROLLMENT);
      // iOS ignores a keychain delete that fails; without its file the item is void anyway.
      await files.remove(`${MARKER_FOLDER}/${marker}`);
    },
  };
}
