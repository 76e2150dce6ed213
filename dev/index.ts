import '@expo/metro-runtime';

import { start } from '@/start';

import { createBrowserPhone } from './stand-ins/browser-phone';

void createBrowserPhone({ serverUrl: 'http://127.0.0.1:3000' }).then(({ device }) => start(device));
