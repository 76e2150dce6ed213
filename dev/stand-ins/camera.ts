import { useEffect } from 'react';

import type { CameraPreviewProps, ScanEvent } from '@/device/camera';

export interface CameraControls {
  /** Reports a code twice, as a camera does while it stays in view. Throws if no preview is on. */
  scan(code: string | ScanEvent): void;
  failCamera(): void;
  camera(): { on: boolean; torch: boolean };
}

/** A preview that draws nothing and sees whatever the controls show it. */
export function createCameraFeed(): {
  Preview: (props: CameraPreviewProps) => null;
  controls: CameraControls;
} {
  const mounted = new Set<CameraPreviewProps>();
  const previews = (): CameraPreviewProps[] => [...mounted];

  function Preview(props: CameraPreviewProps): null {
    useEffect(() => {
      mounted.add(props);
      return () => void mounted.delete(props);
    }, [props]);
    return null;
  }

  return {
    Preview,
    controls: {
      scan(code) {
        if (mounted.size === 0) throw new Error('The camera is off. Open the scanner first.');
        const event = typeof code === 'string' ? { data: code } : code;
        for (const preview of [...previews(), ...previews()]) preview.onScan(event);
      },
      failCamera: () => previews().forEach((preview) => preview.onFailure()),
      camera: () => ({ on: mounted.size > 0, torch: previews().some(({ torch }) => torch) }),
    },
  };
}
