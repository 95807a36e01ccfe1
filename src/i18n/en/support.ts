export const support = {
  defaultOperatorName: 'Plait',
  terms: 'Terms',
  contact: 'Contact {{operatorName}}',
  contactSubject: 'A question about Plait',
  rateApp: 'Rate Plait',
  frozen: 'Your card is frozen, and your balance is safe. Contact {{operatorName}} to release it.',
  noMailApp: 'No mail app is set up. Write to {{email}}.',
  order: {
    label: 'A problem with this bill?',
    subject: 'Receipt {{receiptNumber}} from {{salonName}}',
  },
  salon: { label: 'Report this salon', subject: 'Report about {{salonName}}' },
  emailBody: 'What happened?\n\n\nReference: {{reference}}',
} as const;
