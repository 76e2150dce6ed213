import { createSafe } from '@/core/kdbx/safe-file';

import { nodeDevice } from '../../../../dev/node-device';

/** A safe that holds these entries in its root group. */
export async function safeWith(...contents) {
  const { safe } = await createSafe(nodeDevice, 'Test', 'correct horse');
  return safe.addEntries(safe.rootUuid, contents);
}
