import { android, native } from './testing/native-side';

import { render } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { AppState, DeviceEventEmitter, Linking } from 'react-native';

import { addressBook } from './address-book';
import { defineBackgroundWork } from './background-work';
import { camera } from './camera';
import { clock } from './clock';
import { lifecycle } from './lifecycle';
import { createNetwork } from './network';
import { notifications } from './notifications';
import { system } from './system';

const settle = () => new Promise((resolve) => setTimeout(resolve));

describe('network', () => {
  function connect(type, expoType, details = {}) {
    native.RNCNetInfo.getCurrentState.mockResolvedValue({ type, isConnected: true, details });
    native.ExpoNetwork.getNetworkStateAsync.mockResolvedValue({ type: expoType });
  }

  test('reads the connection afresh, and sends no request of its own', async () => {
    globalThis.fetch = jest.fn();
    const network = createNetwork();
    connect('wifi', 'WIFI', { ssid: 'Home', ipAddress: '10.0.0.2' });
    const home = { kind: 'wifi', vpn: false, ssid: 'Home', address: '10.0.0.2' };
    expect(await network.connection()).toEqual(home);
    connect('wifi', 'WIFI', { ipAddress: '10.0.0.2' });
    expect(await network.connection()).toEqual({ ...home, ssid: null });
    connect('cellular', 'CELLULAR');
    expect((await network.connection()).kind).toBe('cellular');
    expect(fetch).not.toHaveBeenCalled();
  });

  test('tells of a change, and not of a mere reading', async () => {
    connect('wifi', 'WIFI', { ssid: 'Home' });
    const network = createNetwork();
    const listener = jest.fn();
    const unsubscribe = network.subscribe(listener);
    await network.connection();
    await network.connection();
    expect(listener).toHaveBeenCalledTimes(1);
    connect('wifi', 'WIFI', { ssid: 'Airport' });
    await network.connection();
    expect(listener).toHaveBeenCalledTimes(2);
    unsubscribe();
  });

  test('sees a VPN in the way that this system shows one', async () => {
    connect(...(android ? ['vpn', 'VPN'] : ['wifi', 'UNKNOWN']));
    expect((await createNetwork().connection()).vpn).toBe(true);
  });

  test('is offline only without any network', async () => {
    connect('unknown', 'UNKNOWN');
    expect(await createNetwork().isOnline()).toBe(true);
    connect('none', 'NONE');
    expect(await createNetwork().isOnline()).toBe(false);
  });
});

test.each([
  [{ granted: true, status: 'granted', canAskAgain: true }, 'granted'],
  [{ granted: false, status: 'undetermined', canAskAgain: true }, 'undetermined'],
  [{ granted: false, status: 'denied', canAskAgain: true }, 'denied'],
  [{ granted: false, status: 'denied', canAskAgain: false }, 'blocked'],
])('the permission %j is %s', async (response, state) => {
  native.ExpoCamera.requestCameraPermissionsAsync.mockResolvedValueOnce(response);
  expect(await camera.permission.request()).toBe(state);
});

test("the preview passes on a code's text, without the fields that Android parsed out", () => {
  const onScan = jest.fn();
  const code = { data: 'Home hunter2', raw: 'WIFI:S:Home;P:hunter2;;' };
  const screen = render(<camera.Preview torch onScan={onScan} onFailure={jest.fn()} />);
  const { props } = screen.UNSAFE_getByType(CameraView);
  props.onBarcodeScanned({ ...code, type: 'qr', extra: { password: 'hunter2' } });
  expect(onScan.mock.calls).toEqual([[code]]);
  expect(props.enableTorch).toBe(true);
});

test('a contact is added through the call that works in this SDK', async () => {
  const name = { givenName: 'Help', familyName: 'Desk' };
  await addressBook.add({ ...name, organisation: 'Acme', phones: ['+1'], emails: ['a@b.test'] });
  expect(native.ExpoContactsNext.Contact.create).toHaveBeenCalledWith({
    ...name,
    company: 'Acme',
    phones: [{ label: 'other', number: '+1' }],
    emails: [{ label: 'other', address: 'a@b.test' }],
  });
});

test('a notification shows at once, on Android in a named channel', async () => {
  await notifications.show({ title: 'Update', body: 'Version 16', channelName: 'Updates' });
  const channels = native.ExpoNotificationChannelManager.setNotificationChannelAsync.mock.calls;
  expect(channels.map(([, { name }]) => name)).toEqual(android ? ['Updates'] : []);
  expect(native.ExpoNotificationScheduler.scheduleNotificationAsync).toHaveBeenCalledWith(
    expect.anything(),
    { title: 'Update', body: 'Version 16' },
    android ? { type: 'channel', channelId: channels[0][0] } : null,
  );
});

describe('system', () => {
  test("reports the system's own facts", () => {
    const facts = [system.platform, system.osVersion(), system.patchLevel()];
    expect(facts).toEqual(android ? ['android', '14', '2024-06-05'] : ['ios', '17.5.1', null]);
    expect(clock.uptime()).toBe(native.MerlonSystem.uptime());
  });

  test('opens web addresses only', async () => {
    await system.openLink('https://example.com/');
    await expect(system.openLink('intent://pay')).rejects.toThrow();
    const opened = native.ExpoWebBrowser.openBrowserAsync.mock.calls.map(([url]) => url);
    expect(opened).toEqual(['https://example.com/']);
  });

  test('reaches the settings on a phone that has no update screen', async () => {
    Linking.sendIntent.mockRejectedValueOnce(new Error('Could not launch Intent'));
    await system.openUpdateSettings();
    if (android) expect(Linking.sendIntent).toHaveBeenLastCalledWith('android.settings.SETTINGS');
    else expect(Linking.openSettings).toHaveBeenCalled();
  });
});

test('an app that is still launching counts as neither in front nor left', () => {
  const listener = jest.fn();
  lifecycle.subscribe(listener);
  ['unknown', 'active', 'background'].forEach(AppState.addEventListener.mock.calls[0][1]);
  expect(listener.mock.calls.flat()).toEqual(['inactive', 'active', 'background']);
});

test('background work is hourly, and tells the system how it went', async () => {
  const run = jest.fn().mockResolvedValueOnce().mockRejectedValueOnce(new Error('Offline'));
  defineBackgroundWork(run);
  await settle();
  const [taskName, options] = native.ExpoBackgroundTask.registerTaskAsync.mock.calls[0];
  expect(options).toEqual({ minimumInterval: 60 });

  const { EVENT_NAME, notifyTaskFinishedAsync } = native.ExpoTaskManager;
  for (const eventId of ['first', 'second']) {
    DeviceEventEmitter.emit(EVENT_NAME, { executionInfo: { taskName, eventId } });
  }
  await settle();
  expect(notifyTaskFinishedAsync.mock.calls.map(([, { result }]) => result)).toEqual([1, 2]);
});
