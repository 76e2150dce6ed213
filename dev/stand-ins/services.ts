import type { AddressBook } from '@/device/address-book';
import type { Network } from '@/device/network';
import type { Notifications } from '@/device/notifications';
import type { ScreenPrivacy } from '@/device/screen-privacy';
import type { System } from '@/device/system';

import { version } from '../../package.json';
import { createPermission } from './permission';
import type { PhoneStore } from './phone-state';
import type { SystemUi } from './system-ui';

export function createAddressBook(phone: PhoneStore, systemUi: SystemUi): AddressBook {
  return {
    permission: createPermission(phone, systemUi, 'contactsPermission'),
    async add(contact) {
      const { contactsPermission, contacts } = phone.getState();
      if (contactsPermission !== 'granted') throw new Error('Missing contacts permission');
      phone.setState({ contacts: [...contacts, contact] });
    },
  };
}

export function createNetwork(phone: PhoneStore, systemUi: SystemUi): Network {
  return {
    locationPermission: createPermission(phone, systemUi, 'locationPermission'),
    isOnline: async () => phone.getState().networkKind !== 'none',
    async connection() {
      const { networkKind: kind, vpn, ssid, address, locationPermission } = phone.getState();
      if (kind !== 'wifi') return { kind, vpn, ssid: null, address: null };
      return { kind, vpn, ssid: locationPermission === 'granted' ? ssid : null, address };
    },
    subscribe: (listener) =>
      phone.subscribe((now, before) => {
        const marks = ['networkKind', 'ssid', 'address'] as const;
        if (marks.some((mark) => now[mark] !== before[mark])) listener();
      }),
  };
}

export function createNotifications(phone: PhoneStore, systemUi: SystemUi): Notifications {
  return {
    permission: createPermission(phone, systemUi, 'notificationsPermission'),
    async show({ title, body }) {
      const { notificationsPermission, notifications } = phone.getState();
      if (notificationsPermission !== 'granted') return;
      phone.setState({ notifications: [...notifications, { title, body }] });
    },
  };
}

export function createScreenPrivacy(phone: PhoneStore): ScreenPrivacy {
  const keysBut = (key: string): string[] =>
    phone.getState().privacyKeys.filter((held) => held !== key);
  return {
    hold: (key) => phone.setState({ privacyKeys: [...keysBut(key), key] }),
    release: (key) => phone.setState({ privacyKeys: keysBut(key) }),
  };
}

export function createSystem(phone: PhoneStore): System {
  const openSettings = async (page: 'app' | 'update'): Promise<void> =>
    phone.setState(({ openedSettings }) => ({ openedSettings: [...openedSettings, page] }));

  return {
    get platform() {
      return phone.getState().platform;
    },
    appVersion: version,
    osVersion: () => phone.getState().osVersion,
    patchLevel() {
      const { platform, patchLevel } = phone.getState();
      return platform === 'android' ? patchLevel : null;
    },
    async openLink(url) {
      if (!/^https?:\/\//.test(url)) throw new Error('The browser view opens only web addresses');
      phone.setState(({ openedLinks }) => ({ openedLinks: [...openedLinks, url] }));
    },
    openAppSettings: () => openSettings('app'),
    openUpdateSettings: () => openSettings('update'),
    hapticTick: () => phone.setState(({ hapticTicks }) => ({ hapticTicks: hapticTicks + 1 })),
  };
}
