import { Mutex } from 'async-mutex';
import { createStore } from 'zustand';

import { managedApi, refusalIn } from '@/api/managed.api';
import { type Enrollment, enrollmentKeeper } from '@/core/managed/enrollment-keeper';
import {
  isReportDue,
  NEVER_REPORTED,
  type ReportStatus,
  reportStatusSchema,
} from '@/core/managed/report-schedule';

import { backendStore } from './backend.store';
import { readDeviceHealth } from './device-health';
import { perDevice } from './per-device';
import { savedValue } from './saved-value';
import { sharedRun } from './shared-run';

interface ManagedState {
  /** `unavailable` while the keychain cannot be read, which is not the same as not enrolled. */
  status: 'loading' | 'unavailable' | 'ready';
  enrollment: Enrollment | null;
  report: ReportStatus;
  isReporting: boolean;
}

interface ManagedActions {
  load: () => Promise<void>;
  /** Both reject when the policy in force forbids leaving, or the change cannot be stored. */
  enroll: (enrollment: Enrollment) => Promise<void>;
  unenroll: () => Promise<void>;
  reportNow: () => Promise<void>;
  reportIfDue: () => Promise<void>;
}

export const managedStore = perDevice((device) => {
  const { clock, lifecycle } = device;
  const keeper = enrollmentKeeper(device);
  const savedReport = savedValue(device.preferences, {
    key: 'managed-report',
    version: 1,
    schema: reportStatusSchema,
    initial: NEVER_REPORTED,
  });
  // Keeps a late reply from bringing back an enrollment that was left meanwhile.
  const turn = new Mutex();
  let hasReportedSinceLaunch = false;

  const store = createStore<ManagedState & ManagedActions>()((set, get) => {
    async function record(report: ReportStatus): Promise<void> {
      set({ report });
      // Storage that fails costs only an earlier report.
      await savedReport.update(() => report).catch(() => undefined);
    }

    async function followPolicy(current: Enrollment, allowUnenroll?: boolean): Promise<void> {
      if (allowUnenroll === undefined || allowUnenroll === current.allowUnenroll) return;
      const enrollment = { ...current, allowUnenroll };
      set({ enrollment });
      // The next reply carries the policy again.
      await keeper.save(enrollment).catch(() => undefined);
    }

    async function report(enrollment: Enrollment): Promise<void> {
      const triedAt = clock.now();
      const { client } = backendStore(device).getState();
      try {
        const health = await readDeviceHealth(device);
        const reply = await managedApi.report(client, enrollment, health);
        await followPolicy(enrollment, reply.allowUnenroll);
        await record({ state: 'ok', triedAt, delivered: { at: triedAt, health } });
      } catch (error) {
        const refusal = refusalIn(error);
        await followPolicy(enrollment, refusal?.allowUnenroll);
        await record({ ...get().report, state: refusal ? 'failed' : 'pending', triedAt });
      }
    }

    async function replaceEnrollment(next: Enrollment | null): Promise<void> {
      await get().load();
      const { status, enrollment } = get();
      if (status !== 'ready' || enrollment?.allowUnenroll === false) {
        throw new Error('The enrollment may not be changed.');
      }
      if (next) await keeper.save(next);
      else if (enrollment) await keeper.remove(enrollment);
      set({ enrollment: next });
      await record(NEVER_REPORTED);
    }

    return {
      status: 'loading',
      enrollment: null,
      report: NEVER_REPORTED,
      isReporting: false,

      load: sharedRun(async () => {
        if (get().status === 'ready') return;
        const kept = await savedReport.read().catch(() => NEVER_REPORTED);
        await keeper.load().then(
          (enrollment) => set({ status: 'ready', enrollment, report: kept }),
          () => set({ status: 'unavailable' }),
        );
      }),

      async enroll(enrollment) {
        await turn.runExclusive(() => replaceEnrollment(enrollment));
        void get().reportNow();
      },

      unenroll: () => turn.runExclusive(() => replaceEnrollment(null)),

      reportNow: sharedRun(() =>
        turn.runExclusive(async () => {
          const { enrollment } = get();
          if (!enrollment) return;
          hasReportedSinceLaunch = true;
          set({ isReporting: true });
          await report(enrollment);
          set({ isReporting: false });
        }),
      ),

      async reportIfDue() {
        await get().load();
        // The system starts the app for each background task, and that is no launch.
        const isLaunch = !hasReportedSinceLaunch && lifecycle.presence() !== 'background';
        if (isLaunch || isReportDue(get().report, clock.now())) await get().reportNow();
      },
    };
  });
  void store.getState().load();
  return store;
});
