import { createStore } from 'zustand';

import { SafeError } from '@/core/kdbx/errors';
import type {
  Attachment,
  OpenedSafe,
  ProgressListener,
  Safe,
  SafeCredentials,
} from '@/core/kdbx/types';
import { SafeKeeper, type Session } from '@/core/safe/safe-keeper';
import type { SetAsideTime } from '@/core/storage/durable-file';

import { biometricUnlockStore } from './biometric-unlock.store';
import { ownSitesStore } from './own-sites.store';
import { perDevice } from './per-device';
import { fileNameOf, type SafeLabel, safeLabelsStore } from './safe-labels.store';
import { loadEngine, safeFile, safeIdleWatch } from './safe-parts';

export type SafeStatus = 'loading' | 'unreadable' | 'none' | 'locked' | 'unlocked';
export type SafeNotice = 'fellBack' | 'imported' | 'upgraded' | 'biometricOff' | 'oldCopies';

interface SafeState {
  status: SafeStatus;
  /** Resolves once `status` has left `loading`. */
  loaded: Promise<void>;
  session: Session | null;
  /** The session's contents, for screens to subscribe to. */
  safe: Safe | null;
  /** The last save failed, and its edits wait in memory. */
  unsaved: boolean;
  notices: SafeNotice[];
}

interface SafeActions {
  lookAgain: () => Promise<void>;
  /** Like `adopt` and `swapFile`, sets the present safe aside if there is one. */
  create: (name: string, password: string) => Promise<void>;
  adopt: (
    name: string,
    bytes: Uint8Array,
    opened: OpenedSafe,
    notices?: SafeNotice[],
  ) => Promise<void>;
  swapFile: (label: SafeLabel | undefined, change: () => Promise<SetAsideTime>) => Promise<void>;
  unlock: (credentials: SafeCredentials, onProgress?: ProgressListener) => Promise<void>;
  lock: () => void;
  /** Shows the change at once, then saves. Rejects only when the safe refuses the change. */
  edit: (change: (safe: Safe) => Safe) => Promise<boolean>;
  /** Resolves with whether everything is on the disk. */
  save: () => Promise<boolean>;
  /** False when `current` is wrong. */
  changePassword: (current: string, next: string) => Promise<boolean>;
  exportFile: () => Promise<void>;
  shareAttachment: (attachment: Attachment) => Promise<void>;
  dismiss: (notice: SafeNotice) => void;
}

export const safeStore = perDevice((device) =>
  createStore<SafeState & SafeActions>()((set, get) => {
    const file = safeFile(device);
    const keeper = new SafeKeeper(file);
    const idle = safeIdleWatch(device);
    const labels = safeLabelsStore(device);
    const biometric = biometricUnlockStore(device);
    const ownSites = ownSitesStore(device).getState();
    let stopWatching: (() => void) | undefined;

    async function lookAgain(): Promise<void> {
      const status = await file.exists().then(
        (exists): SafeStatus => (exists ? 'locked' : 'none'),
        (): SafeStatus => 'unreadable',
      );
      await Promise.all([labels.getState().loaded, biometric.getState().loaded]);
      if (!get().session) set({ status });
    }

    function begin(
      { safe: encrypted, key }: OpenedSafe,
      notices: SafeNotice[],
      safe = encrypted,
    ): void {
      get().lock();
      stopWatching = idle.watch(get().lock);
      set({ status: 'unlocked', session: { safe, key, encrypted }, safe, notices });
      ownSites.follow(safe);
      void get().save();
    }

    function openSession(): Session {
      idle.touch();
      const { session } = get();
      if (!session) throw new SafeError('locked');
      return session;
    }

    const notify = (notice: SafeNotice): void =>
      set(({ notices }) => ({ notices: [...new Set([...notices, notice])] }));

    // The user may have left to free some space.
    device.lifecycle.subscribe(() => get().unsaved && void get().save());

    return {
      status: 'loading',
      loaded: lookAgain(),
      session: null,
      safe: null,
      unsaved: false,
      notices: [],
      lookAgain,
      async create(name, password) {
        const created = await (await loadEngine()).createSafe(device, name, password);
        const encrypting = created.key.encrypt(created.safe);
        await idle.attend(encrypting.then(() => created));
        await get().adopt(name, await encrypting, created);
      },
      async adopt(name, bytes, opened, notices = []) {
        const label = { name, usesKeyFile: opened.key.usesKeyFile };
        await get().swapFile(label, () => file.replace(bytes));
        begin(opened, notices);
      },
      async swapFile(label, change) {
        const setAsideAt = await keeper.swap(get().session, change);
        get().lock();
        set({ unsaved: false });
        await Promise.all([
          labels.getState().swapIn(label, setAsideAt),
          biometric.getState().disable(),
          ownSites.forget(),
        ]);
      },
      async unlock(credentials, onProgress) {
        const { openSafe } = await loadEngine();
        const opened = await idle.attend(
          keeper.open((bytes) => openSafe(device, bytes, credentials, onProgress)),
        );
        begin(opened, opened.fellBack ? ['fellBack'] : [], opened.edited);
      },
      lock() {
        const { session } = get();
        if (!session) return;
        stopWatching?.();
        void get().save();
        set({ status: 'locked', session: null, safe: null, notices: [] });
        ownSites.follow(null);
        void keeper.close(session);
        // What stays behind is swept at the next launch.
        if (session.sharedPlainCopy) device.documents.discardShared().catch(() => undefined);
      },
      async edit(change) {
        const session = openSession();
        session.safe = change(session.safe);
        set({ safe: session.safe });
        ownSites.follow(session.safe);
        return get().save();
      },
      async save() {
        const [{ status }] = await Promise.allSettled([keeper.save(get().session)]);
        set({ unsaved: status === 'rejected' });
        const { session } = get();
        void session?.key.prepare(session.safe);
        return status === 'fulfilled';
      },
      async changePassword(current, next) {
        const session = openSession();
        if (!(await session.key.matchesPassword(current))) return false;
        const { enabled, enable, disable } = biometric.getState();
        if ((await keeper.changePassword(session, next)) > 0) notify('oldCopies');
        // An exported copy waits in the cache for whoever receives it.
        await Promise.allSettled([device.documents.discardShared(), disable()]);
        await get().save();
        if (get().session !== session) return true;
        set({ safe: session.safe });
        if (enabled) await enable(session.key.passwordDigest()).catch(() => notify('biometricOff'));
        return true;
      },
      async exportFile() {
        const bytes = await keeper.newestBytes(get().session);
        if (!bytes) throw new SafeError('notFound');
        await device.documents.share(fileNameOf(labels.getState().current), bytes);
      },
      async shareAttachment(attachment) {
        openSession().sharedPlainCopy = true;
        await device.documents.share(attachment.name, attachment.read());
      },
      dismiss: (notice) => set({ notices: get().notices.filter((shown) => shown !== notice) }),
    };
  }),
);
