export const salonSetup = {
  title: 'Your salon',
  mode: { label: 'Join or create a salon', join: 'Join a salon', create: 'Create a salon' },
  name: 'Salon name',
  nameRequired: 'Enter the salon’s name.',
  nameHint: 'Customers see it in Nearby and on their bills.',
  rename: 'Rename salon',
  renamed: 'Salon renamed',
  create: {
    headline: 'Bring your salon to Plait',
    tagline:
      'Run a live queue and your counter from today. Once you’re approved, customers find you in Nearby and pay from their Plait balance.',
    submit: 'Create salon',
  },
  join: {
    invited: 'You’re invited to join as {{title}}.',
    invitedAsCashier: 'You’re invited to join as {{title}}, with cashier rights.',
    accept: 'Join the team',
    acceptLabel: 'Join the team at {{salonName}}',
    emptyTitle: 'No invitation yet',
    emptyMessage: 'Ask the salon’s owner to invite {{email}}. The invitation will appear here.',
    checkAgain: 'Check again',
  },
  records: {
    deactivatedGroup: 'Deactivated',
    removeTitle: 'Remove {{name}}?',
    deleted: '{{name}} was removed',
    deactivated: '{{name}} was deactivated',
    reactivate: 'Reactivate',
    reactivated: '{{name}} is active again',
    missingTitle: {
      branches: 'We couldn’t find that branch',
      coupons: 'We couldn’t find that coupon',
      services: 'We couldn’t find that service',
      staff: 'We couldn’t find that team member',
    },
    missingMessage: 'It may have been removed on another phone.',
  },
} as const;
