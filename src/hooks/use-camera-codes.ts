import { useEffect, useRef, useState } from 'react';

import { createLatch } from '@/core/scan/latch';
import { scannedText } from '@/core/scan/scan-event';
import type { ScanEvent } from '@/device/camera';

import { useDevice } from './use-device';

interface CameraCodes {
  onScan: (event: ScanEvent) => void;
  /** Set when the user has come back to find the last code still in front of the camera. */
  scanAgain: (() => void) | null;
}

/** Turns a camera's stream of events into one call for each code that comes into view. */
export function useCameraCodes(isOn: boolean, onCodes: (texts: string[]) => void): CameraCodes {
  const { clock, system } = useDevice();
  const [latch] = useState(() => createLatch(() => clock.uptime()));
  const [lingering, setLingering] = useState<string | null>(null);
  const hasReported = useRef(false);

  useEffect(() => {
    if (!isOn) return undefined;
    latch.cameraStarted();
    hasReported.current = false;
    return () => {
      setLingering(null);
      // The user left without a scan, so whatever they aim at next time is meant.
      if (!hasReported.current) latch.forget();
    };
  }, [isOn, latch]);

  function report(text: string): void {
    hasReported.current = true;
    setLingering(null);
    system.hapticTick();
    onCodes([text]);
  }

  return {
    onScan(event) {
      const text = scannedText(event);
      if (!text) return;
      const sighting = latch.see(text);
      if (sighting === 'new') report(text);
      else if (sighting === 'lingering') setLingering(text);
    },
    scanAgain: lingering ? () => report(lingering) : null,
  };
}
