import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';

import type { Device } from '@/device/device';
import { runBackgroundWork } from '@/stores/due-work';

import { withWebcam } from './browser/camera';
import { browserChooser } from './browser/chooser';
import { mirrorClipboard } from './browser/clipboard';
import { browserCodecs } from './browser/codecs';
import { keepAcrossReloads, keepFile, restoreDisk, restorePhoneStore } from './browser/storage';
import { wasmCryptography } from './cryptography';
import { createPhone, type PhoneControls } from './phone';
import type { Conditions, PhoneStore } from './phone-state';

interface Addresses {
  serverUrl: string;
  standInBackendUrl?: string;
  wifiLabUrl?: string;
}

interface BrowserControls extends PhoneControls {
  /** Does what the system's scheduler would start. */
  runBackgroundTask(): Promise<void>;
}

declare global {
  interface Window {
    /** For Playwright and the browser's console. */
    merlonPhone: BrowserControls;
    /** The conditions that a new phone starts with. Set it before the app loads. */
    merlonPhonePreset?: Partial<Conditions>;
  }
}

export interface BrowserPhone {
  device: Device;
  controls: BrowserControls;
  store: PhoneStore;
}

/** The stand-ins in a browser tab, with their data kept across a reload. */
export async function createBrowserPhone({
  serverUrl,
  standInBackendUrl = serverUrl,
  wifiLabUrl,
}: Addresses): Promise<BrowserPhone> {
  const store = restorePhoneStore(window.merlonPhonePreset);
  const disk = await restoreDisk();
  const phone = createPhone(store, { disk, chooser: browserChooser, wifiLabUrl });
  const { parts } = phone.launch();
  const url = store.getState().usesStandInBackend ? standInBackendUrl : serverUrl;

  const device: Device = {
    ...parts,
    backend: { url, allowLoopbackHttp: true },
    camera: await withWebcam(store, parts.camera),
    codecs: browserCodecs,
    cryptography: wasmCryptography,
    files: keepAcrossReloads(parts.files, disk),
    preferences: AsyncStorage,
  };
  const controls: BrowserControls = {
    ...phone.controls,
    runBackgroundTask: () => runBackgroundWork(device),
    writeFile(path, bytes) {
      phone.controls.writeFile(path, bytes);
      return keepFile(disk, path);
    },
  };

  mirrorClipboard(store, controls);
  AppState.addEventListener('change', (state) =>
    controls.set({ presence: state === 'active' ? 'active' : 'background' }),
  );
  window.addEventListener('offline', () => controls.set({ networkKind: 'none' }));
  window.addEventListener('online', () => controls.set({ networkKind: 'wifi' }));
  window.merlonPhone = controls;
  return { device, controls, store };
}
