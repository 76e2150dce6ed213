import { useEffect, useReducer } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from './use-device';

const MINUTE_MS = 60_000;
const DATE = { year: 'numeric', month: 'short', day: 'numeric' } as const;

/** In the phone's locale, such as "7 Jan 2027". */
export function formatDate(time: number): string {
  return new Date(time).toLocaleDateString(undefined, DATE);
}

/** In the phone's locale, such as "7 Jan 2027, 21:13". */
export function formatDateTime(time: number): string {
  return new Date(time).toLocaleString(undefined, { ...DATE, hour: 'numeric', minute: '2-digit' });
}

/** Gives "2 min ago", or the date after a week, and redraws its component as time passes. */
export function useTimeAgo(): (time: number) => string {
  const { t } = useTranslation('health', { keyPrefix: 'ago' });
  const { clock, lifecycle } = useDevice();
  const [, redraw] = useReducer((count: number) => count + 1, 0);

  useEffect(() => lifecycle.subscribe(redraw), [lifecycle]);
  useEffect(() => {
    const timer = setInterval(redraw, MINUTE_MS);
    return () => clearInterval(timer);
  }, []);

  // Hermes has no Intl.RelativeTimeFormat.
  return (time) => {
    const minutes = Math.floor((clock.now() - time) / MINUTE_MS);
    const hours = Math.floor(minutes / 60);
    const days = Math.floor(hours / 24);
    if (minutes < 0 || days >= 7) return formatDate(time);
    if (days > 0) return t('days', { count: days });
    if (hours > 0) return t('hours', { count: hours });
    return minutes > 0 ? t('minutes', { count: minutes }) : t('now');
  };
}
