import { judgeOsVersion } from '@merlon/protocol/os-version';
import { z } from 'zod';
import { createStore } from 'zustand';

import { osApi } from '@/api/os.api';
import { type FeedAnswer, isOsCheckDue, type OsStatus, osStatusOf } from '@/core/os/os-status';
import { i18n } from '@/i18n';

import { backendStore } from './backend.store';
import { perDevice } from './per-device';
import { savedValue } from './saved-value';
import { settingsStore } from './settings.store';
import { sharedRun } from './shared-run';

const savedSchema = z.object({
  latest: z.string().nullable(),
  checkedAt: z.number().nullable(),
  /** The newest version that a notification has named. */
  announced: z.string().nullable(),
});
const NEVER_CHECKED = { latest: null, checkedAt: null, announced: null };

interface OsStoreState extends OsStatus {
  feed: 'idle' | 'asking' | 'unreachable';
}

interface OsActions {
  load: () => Promise<void>;
  /** Keeps the last known status when the feed does not answer. */
  check: () => Promise<void>;
  checkIfDue: () => Promise<void>;
  /** Notifies of a waiting update, once for each version, if the user allows it. */
  announceUpdate: () => Promise<void>;
}

export type OsStore = OsStoreState & OsActions;

export const osStore = perDevice((device) => {
  const { clock, notifications, system } = device;
  const saved = savedValue(device.preferences, {
    key: 'os-status',
    version: 1,
    schema: savedSchema,
    initial: NEVER_CHECKED,
  });

  return createStore<OsStore>()((set, get) => {
    const judge = (answer: FeedAnswer): void => set(osStatusOf(system.osVersion(), answer));
    // Storage that fails costs only an earlier request to the feed.
    const loaded = saved.read().then(judge, () => undefined);

    return {
      ...osStatusOf(system.osVersion(), NEVER_CHECKED),
      feed: 'idle',
      load: () => loaded.then(() => judge(get())),

      check: sharedRun(async () => {
        set({ feed: 'asking' });
        await get().load();
        const { client } = backendStore(device).getState();
        const latest = await osApi.latest(client, system.platform).catch(() => null);
        if (latest === null) return set({ feed: 'unreachable' });

        const answer = { latest, checkedAt: clock.now() };
        judge(answer);
        set({ feed: 'idle' });
        await saved.update((kept) => ({ ...kept, ...answer })).catch(() => undefined);
      }),

      async checkIfDue() {
        await get().load();
        if (isOsCheckDue(get(), clock.now())) await get().check();
      },

      announceUpdate: sharedRun(async () => {
        const settings = settingsStore(device);
        await Promise.all([get().load(), settings.getState().loaded]);
        const { state, installed, latest } = get();
        if (state !== 'update' || !latest || !settings.getState().notifyOfUpdates) return;

        const { announced } = await saved.read();
        if (announced !== null && judgeOsVersion(announced, latest) !== 'update') return;
        if ((await notifications.permission.state()) !== 'granted') return;

        // Stored first, or a full disk would bring the same notification every hour.
        await saved.update((kept) => ({ ...kept, announced: latest }));
        const t = i18n.getFixedT(null, 'health');
        const versions = { os: t(`os.names.${system.platform}`), installed, latest };
        await notifications.show({
          title: t('home.advice.updateOs.title'),
          body: t('os.states.update.message', versions),
          channelName: t('os.notificationChannel'),
        });
      }),
    };
  });
});
