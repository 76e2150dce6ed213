// What the native side of an app puts in place before its bundle runs.
import './old-engine';

import { gunzipSync, gzipSync } from 'fflate';
import { version as nitroVersion } from 'react-native-nitro-modules/package.json';

import { fillRandomly, hybridObjects } from './openssl';

const idleModule = { getConstants: () => ({}), addListener() {}, removeListeners() {} };
const turboModules = {
  Appearance: { ...idleModule, getColorScheme: () => 'light' },
  AccessibilityManager: { getCurrentReduceMotionState() {} },
  AppState: { ...idleModule, getCurrentAppState() {} },
  DeviceInfo: { getConstants: () => ({ Dimensions: { window: { width: 390, height: 844 } } }) },
  NativeMicrotasksCxx: { queueMicrotask: globalThis.setImmediate },
  NativePerformanceCxx: null,
  PlatformConstants: { getConstants: () => ({ reactNativeVersion: { major: 0, minor: 86 } }) },
};

Object.assign(globalThis, {
  RN$Bridgeless: true,
  RN$registerCallableModule() {},
  nativeLoggingHook: (message) => print(message),
  __turboModuleProxy: (name) => (name in turboModules ? turboModules[name] : idleModule),
  nativeModuleProxy: {},
  nativeFabricUIManager: {},
  NitroModulesProxy: { version: nitroVersion, createHybridObject: (name) => hybridObjects[name]() },
  expo: {
    modules: {
      ExpoAsset: {},
      ExpoCrypto: { getRandomValues: fillRandomly },
      ExpoCryptoAES: { EncryptionKey: class {}, SealedData: class {} },
      MerlonSystem: {
        gzip: async (bytes) => gzipSync(bytes),
        gunzip: async (bytes) => gunzipSync(bytes),
      },
    },
  },
});
