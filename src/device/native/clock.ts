import { MerlonSystem } from '../../../modules/merlon-system';
import type { Clock } from '../clock';

export const clock: Clock = {
  now: () => Date.now(),
  // performance.now() stops while the phone sleeps.
  uptime: () => MerlonSystem.uptime(),
};
