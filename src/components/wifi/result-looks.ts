export const RESULT_LOOKS = {
  safe: { icon: 'checkmark-circle', tone: 'good' },
  suspicious: { icon: 'warning', tone: 'danger' },
  not_wifi: { icon: 'cellular', tone: 'muted' },
  failed: { icon: 'help-circle', tone: 'caution' },
} as const;
