import type { Permission } from './permission';

/** Local notifications; the app uses no push service. */
export interface Notifications {
  permission: Permission;
  show(notice: { title: string; body: string; channelName: string }): Promise<void>;
}
