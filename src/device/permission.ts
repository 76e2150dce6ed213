/** After `denied` the system can still ask; after `blocked` only its settings can grant. */
export type PermissionState = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface Permission {
  state(): Promise<PermissionState>;
  request(): Promise<PermissionState>;
}
