import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { isExportCode } from '@/core/otp/setup-uri';
import { createImportSession, type ImportSession } from '@/stores/import-session';

import { useDevice } from './use-device';
import { useIncomingCode } from './use-incoming-code';

/** A new import, which begins with the codes, one a line, that a scanner has handed over. */
export function useImportSession(): ImportSession {
  const device = useDevice();
  const [session] = useState(() => createImportSession(device));
  const scanned = useIncomingCode();

  useEffect(() => {
    if (!scanned) return;
    const { readCodes, readFile } = session.getState();
    void (isExportCode(scanned)
      ? readCodes(scanned.split('\n'))
      : readFile(utf8fromStringLoose(scanned)));
  }, [scanned, session]);

  return useStore(session);
}
