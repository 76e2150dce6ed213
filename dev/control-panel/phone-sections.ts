import type { PermissionState } from '@/device/permission';

import type { BrowserPhone } from '../stand-ins/browser-phone';
import type { Conditions, PhoneState } from '../stand-ins/phone-state';
import { wifiScenarios } from '../wifi-lab/scenarios';
import { button, element, labelled, section, select } from './widgets';

type ConditionOf<Value> = {
  [Name in keyof Conditions]: Conditions[Name] extends Value ? Name : never;
}[keyof Conditions];

const PERMISSION_STATES: Record<PermissionState, string> = {
  undetermined: 'Not asked',
  granted: 'Granted',
  denied: 'Denied',
  blocked: 'Denied for good',
};
const NETWORK_KINDS = { wifi: 'Wi-Fi', cellular: 'Mobile data', other: 'Other', none: 'Offline' };
const INTERCEPTIONS = Object.fromEntries(
  Object.entries(wifiScenarios).map(([name, { label }]) => [name, label]),
);
const TIME_AWAY_MS = 10 * 60_000;

export function phoneSections({ store, controls }: BrowserPhone): HTMLElement[] {
  function follow(show: (state: PhoneState) => void): void {
    show(store.getState());
    store.subscribe(show);
  }

  function field(label: string, name: ConditionOf<string>, options?: Record<string, string>): Node {
    const input = options ? select(options) : element('input', {});
    input.oninput = () => controls.set({ [name]: input.value });
    follow((state) => (input.value = state[name]));
    return labelled(label, input);
  }

  function toggle(label: string, name: ConditionOf<boolean>): Node {
    const input = element('input', { type: 'checkbox' });
    input.oninput = () => controls.set({ [name]: input.checked });
    follow((state) => (input.checked = state[name]));
    return labelled(label, input);
  }

  function list(lines: (state: PhoneState) => string[]): Node {
    const output = element('pre', {});
    follow((state) => (output.textContent = lines(state).join('\n') || 'None yet'));
    return output;
  }

  return [
    section(
      'Network',
      field('Connection', 'networkKind', NETWORK_KINDS),
      field('Wi-Fi name', 'ssid'),
      field('Interception', 'wifiScenario', INTERCEPTIONS),
      toggle('VPN', 'vpn'),
    ),
    section(
      'System',
      field('Platform', 'platform', { ios: 'iOS', android: 'Android' }),
      field('OS version', 'osVersion'),
      toggle('Passcode is set', 'passcodeSet'),
      toggle('Owner passes prompts', 'ownerConfirms'),
      field('App is', 'presence', { active: 'In front', inactive: 'Covered', background: 'Left' }),
      button('Let 10 minutes pass', () => controls.sleep(TIME_AWAY_MS)),
      button('Set the clock right', () => controls.setWallClock(Date.now())),
      button('Run the background task', () => void controls.runBackgroundTask()),
    ),
    section(
      'Permissions',
      field('Camera', 'cameraPermission', PERMISSION_STATES),
      field('Contacts', 'contactsPermission', PERMISSION_STATES),
      field('Location', 'locationPermission', PERMISSION_STATES),
      field('Notifications', 'notificationsPermission', PERMISSION_STATES),
      toggle('Allow when asked', 'allowsPermissions'),
    ),
    section(
      'Address book',
      list(({ contacts }) => contacts.map((contact) => Object.values(contact).flat().join(' '))),
    ),
    section(
      'Opened links and settings',
      list(({ openedLinks, openedSettings }) => [
        ...openedLinks,
        ...openedSettings.map((page) => `Settings: ${page}`),
      ]),
    ),
    section(
      'Notifications shown',
      list(({ notifications }) => notifications.map(({ title, body }) => `${title}: ${body}`)),
    ),
  ];
}
