import type { EnrollmentCode, Refusal } from '@merlon/protocol/managed';
import { createStore } from 'zustand';

import { CallFailed } from '@/api/client';
import { managedApi, refusalIn } from '@/api/managed.api';
import type { CodeProblem } from '@/core/managed/enrollment-code';
import { type Enrollment, enrollmentKeeper, isSameCode } from '@/core/managed/enrollment-keeper';

import { backendStore } from './backend.store';
import { managedStore } from './managed.store';
import { perDevice } from './per-device';

type EnrollRejection =
  CodeProblem | Refusal['error'] | 'several' | 'refused' | 'bound' | 'unavailable';

export interface EnrollQuestion {
  name: 'question';
  code: EnrollmentCode;
  /** The server's answer, when it forbids leaving and the user is asked once more. */
  binding?: Enrollment;
  isBusy?: boolean;
  failure?: 'unreachable' | 'notSaved';
}

type EnrollStep =
  | { name: 'scanning' | 'reading' | 'enrolled' }
  | { name: 'rejected'; reason: EnrollRejection }
  | EnrollQuestion;

interface EnrollingState {
  step: EnrollStep;
}

interface EnrollingActions {
  /** Reads a scanned code. Nothing is sent until the user agrees. */
  offer: (...texts: string[]) => Promise<void>;
  agree: () => Promise<void>;
  reset: () => void;
}

export const enrollingStore = perDevice((device) => {
  const managed = managedStore(device);

  async function judge([text = '', ...others]: string[]): Promise<EnrollStep> {
    // A picture of a printed sheet holds colleagues' codes too.
    if (others.length > 0) return { name: 'rejected', reason: 'several' };
    const { readEnrollmentCode } = await import('@/core/managed/enrollment-code');
    const code = readEnrollmentCode(text, device.backend);
    if (typeof code === 'string') return { name: 'rejected', reason: code };

    await managed.getState().load();
    const { status, enrollment } = managed.getState();
    if (status !== 'ready') return { name: 'rejected', reason: 'unavailable' };
    if (enrollment && isSameCode(enrollment, code)) return { name: 'enrolled' };
    if (enrollment?.allowUnenroll === false) return { name: 'rejected', reason: 'bound' };
    return { name: 'question', code };
  }

  async function proceed({ code, binding }: EnrollQuestion): Promise<EnrollStep> {
    try {
      let enrollment = binding;
      if (!enrollment) {
        const claim = await enrollmentKeeper(device).claim(code);
        const { client } = backendStore(device).getState();
        const { allowUnenroll } = await managedApi.enroll(client, claim);
        enrollment = { ...claim, allowUnenroll };
        if (!allowUnenroll) return { name: 'question', code, binding: enrollment };
      }
      await managed.getState().enroll(enrollment);
      return { name: 'enrolled' };
    } catch (error) {
      const refusal = refusalIn(error);
      if (refusal) return { name: 'rejected', reason: refusal.error ?? 'refused' };
      const failure = error instanceof CallFailed ? 'unreachable' : 'notSaved';
      return { name: 'question', code, binding, failure };
    }
  }

  return createStore<EnrollingState & EnrollingActions>()((set, get) => {
    async function advance(waiting: EnrollStep, work: Promise<EnrollStep>): Promise<void> {
      set({ step: waiting });
      const step = await work;
      // The user may have left, or scanned another code, meanwhile.
      if (get().step === waiting) set({ step });
    }

    return {
      step: { name: 'scanning' },
      offer: (...texts) => advance({ name: 'reading' }, judge(texts)),
      async agree() {
        const { step } = get();
        if (step.name !== 'question' || step.isBusy) return;
        await advance({ ...step, isBusy: true, failure: undefined }, proceed(step));
      },
      reset: () => set({ step: { name: 'scanning' } }),
    };
  });
});
