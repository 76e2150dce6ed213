import { FILE_FAULTS, type FileFault, SafeError, type SafeErrorCode } from '@/core/kdbx/errors';

export type SafeFailure = SafeErrorCode | 'device';

/** What is not the engine's own error comes from the phone: its storage, memory or pickers. */
export function failureOf(error: unknown): SafeFailure {
  return error instanceof SafeError ? error.code : 'device';
}

/** Only this may send an unlock to an older generation. A stored file once had a right signature. */
export function isDamage(error: unknown): boolean {
  return ['damaged', 'notKdbx', 'keePass1', 'unsupportedVersion'].includes(failureOf(error));
}

export function isFileFault(failure: SafeFailure): failure is FileFault {
  return FILE_FAULTS.some((fault) => fault === failure);
}
