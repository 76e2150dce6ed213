export const OS_LOOKS = {
  current: { icon: 'checkmark-circle', tone: 'good' },
  update: { icon: 'arrow-up-circle', tone: 'caution' },
  unknown: { icon: 'help-circle', tone: 'muted' },
} as const;
