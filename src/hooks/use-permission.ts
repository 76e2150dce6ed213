import { useCallback, useEffect, useState } from 'react';

import type { Permission, PermissionState } from '@/device/permission';

import { useDevice } from './use-device';

interface LivePermission {
  /** Null until the system has answered. */
  state: PermissionState | null;
  request: () => Promise<PermissionState>;
}

/** Follows a permission, also when the user comes back from changing it in the system's settings. */
export function usePermission(permission: Permission): LivePermission {
  const { lifecycle } = useDevice();
  const [state, setState] = useState<PermissionState | null>(null);

  const settle = useCallback(async (asking: Promise<PermissionState>) => {
    const answer = await asking.catch((): PermissionState => 'denied');
    setState(answer);
    return answer;
  }, []);

  useEffect(() => {
    const read = (): void => void settle(permission.state());
    read();
    return lifecycle.subscribe((presence) => presence === 'active' && read());
  }, [lifecycle, permission, settle]);

  return { state, request: useCallback(() => settle(permission.request()), [permission, settle]) };
}
