import type { ScanEvent } from '@/device/camera';

/** The text of a code that the system read, or null if it gave none that can be trusted. */
export function scannedText({ raw, data }: ScanEvent): string | null {
  if (raw === undefined) return data || null;
  if (raw && raw !== 'null') return raw;
  // Android's display text for Wi-Fi is the name and the password, with nothing to mark it as such.
  return data && /^https?:\S+$/i.test(data) ? data : null;
}
