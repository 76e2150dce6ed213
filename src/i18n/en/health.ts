import { about } from './health/about';
import { home } from './health/home';
import { introduction } from './health/introduction';
import { os } from './health/os';
import { appLock, more, settings } from './health/settings';
import { wifi } from './health/wifi';

const ago = {
  now: 'just now',
  minutes: '{{count}} min ago',
  hours: '{{count}} h ago',
  days_one: '{{count}} day ago',
  days_other: '{{count}} days ago',
} as const;

export const health = { about, ago, appLock, home, introduction, more, os, settings, wifi };
