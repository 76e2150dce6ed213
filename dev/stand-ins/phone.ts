import type { Device } from '@/device/device';

import { type CameraControls, createCameraFeed } from './camera';
import { type ClipboardControls, createClipboard } from './clipboard';
import { type ClockControls, createClock } from './clock';
import type { Disk } from './disk';
import { createFiles } from './files';
import { createKeychain, dropKeychainItems } from './keychain';
import { type AppProcess, createLifecycle } from './lifecycle';
import { createPermission } from './permission';
import type { Conditions, PhoneState, PhoneStore } from './phone-state';
import { type Chooser, createDocuments, createPictures } from './pickers';
import { createProbes } from './probes';
import { createScreenLock } from './screen-lock';
import {
  createAddressBook,
  createNetwork,
  createNotifications,
  createScreenPrivacy,
  createSystem,
} from './services';
import { createSystemUi } from './system-ui';

export interface PhoneControls extends CameraControls, ClipboardControls, ClockControls {
  set(conditions: Partial<Conditions>): void;
  state(): PhoneState;

  filePaths(): string[];
  readFile(path: string): Uint8Array;
  writeFile(path: string, bytes: Uint8Array): void;
  /** Lets that many file calls finish and kills the app in the next; a write is left half done. */
  crashAfterFileSteps(steps: number): void;
  hasCrashed(): boolean;

  /** Every item reads null from now on, as after a restore to another phone. */
  loseKeychain(): void;
  /** A face or finger is added, which loses the items that are tied to the enrolled set. */
  changeBiometrics(): void;
}

interface Surroundings {
  disk: Disk;
  chooser: Chooser;
  wifiLabUrl?: string;
}

interface Phone {
  controls: PhoneControls;
  /** Kills the running app, if any. The caller adds the parts in which Node and a browser differ. */
  launch(): {
    app: AppProcess;
    parts: Omit<Device, 'backend' | 'codecs' | 'cryptography' | 'preferences'>;
  };
}

/** Wires up the stand-ins that the memory phone and the browser phone share. */
export function createPhone(phone: PhoneStore, { disk, chooser, wifiLabUrl }: Surroundings): Phone {
  const systemUi = createSystemUi(phone);
  const screenLock = createScreenLock(phone, systemUi);
  const { clock, controls: clockControls } = createClock(phone);
  const { clipboard, controls: clipboardControls } = createClipboard(phone, clock);
  const { Preview, controls: cameraControls } = createCameraFeed();
  let app: AppProcess = { alive: false, fileStepsLeft: 0 };

  return {
    controls: {
      ...cameraControls,
      ...clipboardControls,
      ...clockControls,
      set(conditions) {
        if (conditions.presence) systemUi.cancelReturn();
        phone.setState(conditions);
      },
      state: phone.getState,
      filePaths: () => disk.paths(),
      readFile: (path) => disk.read(path),
      writeFile: (path, bytes) => disk.writeDurably(path, bytes),
      crashAfterFileSteps(steps) {
        app.fileStepsLeft = steps;
      },
      hasCrashed: () => !app.alive,
      loseKeychain: () => phone.setState({ keychain: {} }),
      changeBiometrics: () => dropKeychainItems(phone, (_name, biometric) => biometric),
    },
    launch() {
      app.alive = false;
      app = { alive: true, fileStepsLeft: Infinity };
      phone.setState({ privacyKeys: [], pictureCopies: 0, sharedCopies: 0 });
      const parts = {
        addressBook: createAddressBook(phone, systemUi),
        camera: { permission: createPermission(phone, systemUi, 'cameraPermission'), Preview },
        clipboard,
        clock,
        documents: createDocuments(phone, systemUi, chooser),
        files: createFiles(phone, disk, app),
        keychain: createKeychain(phone, screenLock, app),
        lifecycle: createLifecycle(phone, systemUi, app),
        network: createNetwork(phone, systemUi),
        notifications: createNotifications(phone, systemUi),
        pictures: createPictures(phone, systemUi, chooser),
        probes: createProbes({ labUrl: wifiLabUrl, scenario: () => phone.getState().wifiScenario }),
        screenLock,
        screenPrivacy: createScreenPrivacy(phone),
        system: createSystem(phone),
      };
      return { app, parts };
    },
  };
}
