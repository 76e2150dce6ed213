import type { Permission } from './permission';

export interface Connection {
  kind: 'wifi' | 'cellular' | 'other' | 'none';
  /** True when the system shows a VPN. False proves nothing. */
  vpn: boolean;
  /** Null without the location permission. */
  ssid: string | null;
  address: string | null;
}

export interface Network {
  /** Needed only to read the SSID. */
  locationPermission: Permission;
  isOnline(): Promise<boolean>;
  /** Read afresh, never from a cache. */
  connection(): Promise<Connection>;
  /** Tells when the connection may have changed. Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
}
