import { toHex } from '@exodus/bytes/hex.js';
import { createStore } from 'zustand';

import type { Inspection } from '@/core/links/inspection';
import {
  type HostVerdict,
  type LinkVerdict,
  overallVerdict,
  unverified,
} from '@/core/links/verdict';
import type { ScanRecord } from '@/core/scan/history';
import type { HistoryEntry } from '@/core/scan/history-entry';
import type { Payload } from '@/core/scan/payload';

import { historyStore } from './history.store';
import { ownSitesStore } from './own-sites.store';
import { perDevice } from './per-device';
import { verdictsStore } from './verdicts.store';

/** A code that has been understood, but not yet opened or recorded. */
export interface Reading {
  payload: Payload;
  entry: HistoryEntry;
}

export interface OpenScan {
  record: ScanRecord;
  /** Null when History kept only the code's name. */
  payload: Payload | null;
  isFromHistory: boolean;
}

interface ScanState {
  /** What Scan Result shows. It may hold a secret, so it is only ever in memory. */
  current: OpenScan | null;
  /** The id of the last scan that History could not store. */
  unsavedId: string | null;
}

interface ScanActions {
  read: (texts: string[]) => Promise<Reading[]>;
  open: (reading: Reading) => void;
  reopen: (record: ScanRecord) => Promise<void>;
  /** Gets the verdict on a scanned link and those inside it, and notes it on the scan's record. */
  check: (id: string, inspection: Inspection) => Promise<LinkVerdict>;
  close: (scan: OpenScan) => void;
}

/** History holds such a link in part, and a clean verdict on that part does not clear the whole. */
function lastingVerdict(scan: OpenScan | null, id: string): HostVerdict[] {
  if (scan?.record.id !== id || scan.payload?.kind !== 'url') return [];
  const { secretRemoved, verdict, category } = scan.record;
  const wasListed = verdict === 'malicious' || verdict === 'inappropriate';
  return secretRemoved && wasListed ? [{ host: scan.payload.link.host, verdict, category }] : [];
}

export const scanStore = perDevice((device) => {
  const history = historyStore(device).getState();
  const ownDomains = ownSitesStore(device).getState().domains;

  return createStore<ScanState & ScanActions>()((set, get) => ({
    current: null,
    unsavedId: null,

    async read(texts) {
      const [{ readPayload }, { historyEntry }, domains] = await Promise.all([
        import('@/core/scan/payload'),
        import('@/core/scan/history-entry'),
        ownDomains(),
      ]);
      return texts.map((text) => {
        const payload = readPayload(text, domains);
        return { payload, entry: historyEntry(payload) };
      });
    },

    open({ payload, entry }) {
      const record: ScanRecord = {
        ...entry,
        id: toHex(device.cryptography.randomBytes(8)),
        scannedAt: device.clock.now(),
        // A link stays unknown if the app is closed before its verdict comes.
        verdict: payload.kind === 'url' ? 'unknown' : null,
        category: null,
        warnings: payload.kind === 'url' ? payload.inspection.warnings : [],
      };
      set({ current: { record, payload, isFromHistory: false } });
      history.add(record).catch(() => set({ unsavedId: record.id }));
    },

    async reopen(record) {
      const { restoredPayload } = await import('@/core/scan/history-entry');
      const payload = restoredPayload(record, await ownDomains());
      set({ current: { record, payload, isFromHistory: true } });
    },

    async check(id, { links, warnings, ownSiteWarnings }) {
      const answers = await Promise.all(links.map(verdictsStore(device).getState().verdictOn));
      answers.push(...lastingVerdict(get().current, id));
      const shown = overallVerdict(answers, [...warnings, ...ownSiteWarnings]);
      const withoutSafe = overallVerdict(answers, warnings);
      // A doubt that comes from the safe is recorded as a failed check, which gives nothing away.
      const { verdict, category } =
        shown.verdict === withoutSafe.verdict ? withoutSafe : unverified(shown.host);
      history.setVerdict(id, { verdict, category }).catch(() => set({ unsavedId: id }));
      return shown;
    },

    close(scan) {
      if (get().current === scan) set({ current: null });
    },
  }));
});
