import { useMutation } from '@tanstack/react-query';

import type { NewContact } from '@/device/address-book';

import { useDevice } from './use-device';
import { usePermission } from './use-permission';

interface AddContact {
  add: () => void;
  state: 'ready' | 'adding' | 'added' | 'failed' | 'denied' | 'blocked';
}

export function useAddContact(contact: NewContact): AddContact {
  const { addressBook, system } = useDevice();
  const permission = usePermission(addressBook.permission);
  const {
    mutate,
    data: wasAllowed,
    isPending,
    isError,
  } = useMutation({
    async mutationFn() {
      if ((await permission.request()) !== 'granted') return false;
      await addressBook.add(contact);
      system.hapticTick();
      return true;
    },
  });

  const add = (): void => mutate();
  if (isPending) return { add, state: 'adding' };
  if (isError) return { add, state: 'failed' };
  if (wasAllowed) return { add, state: 'added' };
  if (wasAllowed === undefined || permission.state === 'granted') return { add, state: 'ready' };
  return { add, state: permission.state === 'blocked' ? 'blocked' : 'denied' };
}
