import type { PermissionResponse } from 'expo';

import type { Permission, PermissionState } from '../permission';
import { withSystemUi } from './lifecycle';

function toState({ granted, status, canAskAgain }: PermissionResponse): PermissionState {
  if (granted) return 'granted';
  if (status === 'undetermined') return 'undetermined';
  return canAskAgain ? 'denied' : 'blocked';
}

export function expoPermission(
  get: () => Promise<PermissionResponse>,
  request: () => Promise<PermissionResponse>,
): Permission {
  return {
    state: async () => toState(await get()),
    request: async () => toState(await withSystemUi(request)),
  };
}
