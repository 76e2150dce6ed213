import type { Verdict } from '@merlon/protocol/url-check';

import type { IconName } from '@/components/ui';
import type { Payload } from '@/core/scan/payload';
import type { Tone } from '@/theme/use-palette';

interface Look {
  icon: IconName;
  tone: Tone;
}

export const KIND_LOOKS: Record<Payload['kind'], Look> = {
  url: { icon: 'link', tone: 'info' },
  contact: { icon: 'person', tone: 'info' },
  wifi: { icon: 'wifi', tone: 'info' },
  otpauth: { icon: 'timer', tone: 'accent' },
  invalid: { icon: 'alert-circle', tone: 'danger' },
  migration: { icon: 'download', tone: 'accent' },
  enrollment: { icon: 'business', tone: 'accent' },
  text: { icon: 'document-text', tone: 'info' },
};

export const VERDICT_LOOKS: Record<Verdict, Look> = {
  safe: { icon: 'shield-checkmark', tone: 'good' },
  malicious: { icon: 'warning', tone: 'danger' },
  inappropriate: { icon: 'ban', tone: 'danger' },
  unknown: { icon: 'help-circle', tone: 'caution' },
};
