import { createStore, type StoreApi } from 'zustand/vanilla';

import type { NewContact } from '@/device/address-book';
import type { AppPresence } from '@/device/lifecycle';
import type { Connection } from '@/device/network';
import type { PermissionState } from '@/device/permission';
import type { System } from '@/device/system';

import type { WifiScenario } from '../wifi-lab/scenarios';

/** How the phone and its user behave. A test or the control panel may change any of it. */
export interface Conditions {
  platform: System['platform'];
  osVersion: string;
  /** Reported on Android only. */
  patchLevel: string;
  presence: AppPresence;

  networkKind: Connection['kind'];
  vpn: boolean;
  ssid: string;
  address: string;
  wifiScenario: WifiScenario;
  /** The browser phone's choice between the real server and the stand-in, made as it starts. */
  usesStandInBackend: boolean;

  cameraPermission: PermissionState;
  contactsPermission: PermissionState;
  locationPermission: PermissionState;
  notificationsPermission: PermissionState;
  /** The user's answer to every permission prompt. */
  allowsPermissions: boolean;

  passcodeSet: boolean;
  biometricsEnrolled: boolean;
  /** False cancels every passcode, face and finger prompt. */
  ownerConfirms: boolean;
  /** While true, the user lingers in whichever prompt, picker or share sheet is open. */
  lingers: boolean;

  /** Every keychain call rejects. */
  keychainFails: boolean;
  /** Only `background` and `restorable` keychain items can be reached. */
  screenLocked: boolean;
  disk: 'healthy' | 'full' | 'shortWrites' | 'unreadable';
}

/** What the app has done to the phone. */
interface Traces {
  contacts: NewContact[];
  openedLinks: string[];
  openedSettings: ('app' | 'update')[];
  notifications: { title: string; body: string }[];
  /** The reason given for each passcode, face or finger prompt. */
  prompts: string[];
  privacyKeys: string[];
  hapticTicks: number;
  /** Picked pictures that the app has not discarded. */
  pictureCopies: number;
  /** Shared files whose copies the app has not discarded. */
  sharedCopies: number;
  keychain: Record<string, { value: string; biometric: boolean }>;
  /** A secret has the uptime at which the system removes it. */
  clip: { text: string; expiresAt: number | null };
}

interface Time {
  sleptMs: number;
  wallClockOffsetMs: number;
  /** Takes the place of `Date.now()` once the clock is stopped. */
  stoppedAt: number | null;
}

/** Plain JSON, so that it can be kept across a reload and passed to and from Playwright. */
export type PhoneState = Conditions & Traces & Time;
export type PhoneStore = StoreApi<PhoneState>;

const NEW_PHONE: PhoneState = {
  platform: 'ios',
  osVersion: '17.5.1',
  patchLevel: '2024-06-05',
  presence: 'active',
  networkKind: 'wifi',
  vpn: false,
  ssid: 'Harbour Cafe',
  address: '192.168.1.23',
  wifiScenario: 'healthy',
  usesStandInBackend: false,
  cameraPermission: 'undetermined',
  contactsPermission: 'undetermined',
  locationPermission: 'undetermined',
  notificationsPermission: 'undetermined',
  allowsPermissions: true,
  passcodeSet: true,
  biometricsEnrolled: true,
  ownerConfirms: true,
  lingers: false,
  keychainFails: false,
  screenLocked: false,
  disk: 'healthy',
  contacts: [],
  openedLinks: [],
  openedSettings: [],
  notifications: [],
  prompts: [],
  privacyKeys: [],
  hapticTicks: 0,
  pictureCopies: 0,
  sharedCopies: 0,
  keychain: {},
  clip: { text: '', expiresAt: null },
  sleptMs: 0,
  wallClockOffsetMs: 0,
  stoppedAt: null,
};

export function createPhoneStore(initial: Partial<PhoneState>): PhoneStore {
  return createStore<PhoneState>(() => ({ ...NEW_PHONE, ...initial }));
}
