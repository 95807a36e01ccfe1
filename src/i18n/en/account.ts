export const account = {
  notifications: { channelName: 'Your turn and your bills' },
  hairProfile: {
    title: 'Hair profile',
    loadFailed: 'The hair profile didn’t load.',
    lengthSummary: { short: 'Short hair', medium: 'Medium hair', long: 'Long hair' },
    scalpSummary: { dry: 'Dry scalp', normal: 'Normal scalp', oily: 'Oily scalp' },
  },
} as const;
