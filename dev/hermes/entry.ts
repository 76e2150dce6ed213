import 'expo';

import { install } from 'react-native-quick-crypto';

import { codecs } from '@/device/native/codecs';
import { cryptography } from '@/device/native/cryptography';

import type { Job } from './tasks';

declare const JOBS: Job[];

install();

// As in the app, most of the core loads once Web Crypto and its Buffer are in place.
import('./tasks')
  .then(({ runJobs }) => runJobs({ codecs, cryptography }, JOBS))
  .then(
    (outcomes) => console.log(JSON.stringify(outcomes)),
    (error: Error) => console.log(error.stack),
  );
