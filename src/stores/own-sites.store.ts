import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { createStore } from 'zustand';

import type { Safe } from '@/core/kdbx/types';
import { SealedFile } from '@/core/sealing/sealed-file';

import { perDevice } from './per-device';
import { savedValue } from './saved-value';

type Domains = readonly string[];

interface OwnSitesState {
  worksWhileLocked: boolean;
}

interface OwnSitesActions {
  /**
   * The registrable domains of the safe's entries, or none while they are locked away. Never
   * rejects, and gives the same array until they change.
   */
  domains: () => Promise<Domains>;
  setWorksWhileLocked: (works: boolean) => Promise<void>;
  /** Takes each new state of the open safe, and null when it locks. */
  follow: (safe: Safe | null) => void;
  /** Drops the domains of a safe that has been set aside. */
  forget: () => Promise<void>;
}

const NONE: Domains = [];
const NAME = 'own-sites';

export const ownSitesStore = perDevice((device) => {
  const place = { folder: NAME, name: NAME, extension: 'sealed' };
  const file = new SealedFile<Domains>(device, { ...place, keyName: `${NAME}-key`, version: 1 });
  const format = { key: NAME, version: 1, schema: z.boolean(), initial: false };
  const setting = savedValue(device.preferences, format);
  const turn = new Mutex();
  let open: Safe | null = null;
  let latest = NONE;
  let kept: Domains | undefined;
  const gathered = new WeakMap<Safe, Domains>();

  async function domainsOf(safe: Safe): Promise<Domains> {
    const { siteDomains } = await import('@/core/safe/site-domains');
    const found = gathered.get(safe) ?? (await siteDomains(safe));
    if (found !== latest && found.join() !== latest.join()) latest = found;
    gathered.set(safe, latest);
    return latest;
  }

  async function erase(): Promise<void> {
    kept = NONE;
    await file.remove();
  }

  async function readKept(): Promise<Domains> {
    if (kept) return kept;
    const unsealed = await file.open();
    if (unsealed.state === 'open') return (kept = unsealed.value);
    // Nothing is lost with it: the next unlock writes it again.
    await erase();
    return NONE;
  }

  async function keep(safe: Safe): Promise<void> {
    const domains = await domainsOf(safe);
    if (domains.join() === (await readKept()).join()) return;
    await file.save(domains, { dropOlder: true });
    // Read afresh when needed, since these strings may be slices of the whole decrypted safe.
    kept = undefined;
  }

  const quietly = (work: () => Promise<void>): Promise<void> =>
    turn.runExclusive(work).catch(() => undefined);

  return createStore<OwnSitesState & OwnSitesActions>()((set) => {
    void quietly(async () => set({ worksWhileLocked: await setting.read() }));
    return {
      worksWhileLocked: false,
      domains: () =>
        turn
          .runExclusive(async () => {
            if (open) return domainsOf(open);
            return (await setting.read()) ? readKept() : NONE;
          })
          .catch(() => NONE),
      setWorksWhileLocked: (works) =>
        turn.runExclusive(async () => {
          await (works && open ? keep(open) : erase());
          set({ worksWhileLocked: await setting.update(() => works) });
        }),
      follow(safe) {
        open = safe;
        void quietly(async () => {
          if (!safe) latest = NONE;
          else if (await setting.read()) await keep(safe);
        });
      },
      forget: () => quietly(erase),
    };
  });
});
