/**
 * Plays the Swift and Kotlin halves of the libraries, so that the adapters are tested through each
 * library's real JavaScript. Import it before any adapter. Files, the clipboard and location use
 * the mocks that their packages ship.
 */
import { NativeModules, Platform } from 'react-native';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

export const android = Platform.OS === 'android';

const resolves = (value?) => jest.fn(async () => value);
const permission = { granted: false, status: 'undetermined', canAskAgain: true };

class Contact {
  static create = resolves();
  getDetails() {}
}

export const native = {
  MerlonSystem: {
    fsync: resolves(),
    copySecret: resolves(),
    clearSecret: resolves(),
    uptime: () => 86_400_000,
    ...(android && { patchLevel: () => '2024-06-05' }),
  },
  ExpoBackgroundTask: { getStatusAsync: resolves(2), registerTaskAsync: resolves() },
  ExpoCamera: {
    getCameraPermissionsAsync: resolves(permission),
    requestCameraPermissionsAsync: resolves(permission),
    scanFromURLAsync: resolves([]),
  },
  ExpoContactsNext: { Contact, Group: Contact, Container: Contact },
  ExpoDevice: { osVersion: android ? '14' : '17.5.1' },
  ExpoDocumentPicker: { getDocumentAsync: resolves({ canceled: true, assets: null }) },
  ExpoImageManipulator: { manipulate: jest.fn() },
  ExponentImagePicker: { launchImageLibraryAsync: resolves({ canceled: true, assets: null }) },
  ExpoLocalAuthentication: { getEnrolledLevelAsync: resolves(0), authenticateAsync: resolves() },
  ExpoNetwork: { getNetworkStateAsync: resolves() },
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: { setNotificationChannelAsync: resolves() },
  ExpoNotificationScheduler: { scheduleNotificationAsync: resolves() },
  ExpoScreenCapture: {
    preventScreenCapture: resolves(),
    allowScreenCapture: resolves(),
    ...(!android && {
      enableAppSwitcherProtection: resolves(),
      disableAppSwitcherProtection: resolves(),
    }),
  },
  ExpoSecureStore: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    WHEN_PASSCODE_SET_THIS_DEVICE_ONLY: 3,
    WHEN_UNLOCKED: 5,
    getValueWithKeyAsync: resolves(null),
    setValueWithKeyAsync: resolves(),
    deleteValueWithKeyAsync: resolves(),
  },
  ExpoSharing: { shareAsync: resolves() },
  ExpoTaskManager: {
    EVENT_NAME: 'TaskManager.executeTask',
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    isTaskRegisteredAsync: resolves(false),
    notifyTaskFinishedAsync: resolves(),
  },
  ExpoWebBrowser: { openBrowserAsync: resolves({ type: 'opened' }) },
  RNCNetInfo: { getCurrentState: resolves() },
};

Object.assign(globalThis.expo.modules, native);
Object.assign(NativeModules.RNCNetInfo, native.RNCNetInfo);

beforeEach(() => jest.clearAllMocks());
