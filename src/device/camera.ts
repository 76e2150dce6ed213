import type { ComponentType } from 'react';

import type { Permission } from './permission';

/**
 * A code as the system reports it. On Android `data` is display text and `raw` the payload, or the
 * string "null". Either may hold a secret, so an event is never stored or logged.
 */
export interface ScanEvent {
  data?: string | null;
  raw?: string | null;
}

export interface CameraPreviewProps {
  torch: boolean;
  /** Fires again and again while a code stays in view. */
  onScan: (event: ScanEvent) => void;
  onFailure: () => void;
}

export interface Camera {
  permission: Permission;
  /** Fills its parent, and holds the camera for as long as it is mounted. */
  Preview: ComponentType<CameraPreviewProps>;
}
