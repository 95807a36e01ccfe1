export const coupons = {
  value: '{{discount}} off',
  minimumSpend: 'Spend {{amount}}',
  noMinimumSpend: 'No minimum',
  validUntil: 'until {{to}}',
  validBetween: '{{from}} to {{to}}',
  userStatus: { used: 'Used', expired: 'Expired' },
} as const;
