export const safe = {
  strength: {
    label: 'Password strength',
    veryWeak: 'Very weak',
    weak: 'Weak',
    fair: 'Fair',
    good: 'Good',
    strong: 'Strong',
  },
  newPassword: {
    tooShort: 'Use at least {{count}} characters.',
    mismatch: 'The two passwords do not match.',
  },
} as const;
