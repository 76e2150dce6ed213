import { defineBackgroundWork } from '@/device/native/background-work';
import { createNativeDevice } from '@/device/native/native-device';
import { start } from '@/start';
import { runBackgroundWork } from '@/stores/due-work';

const device = createNativeDevice();

// Defined here, since the system may start the app for it without drawing any screen.
defineBackgroundWork(() => runBackgroundWork(device));
start(device);
