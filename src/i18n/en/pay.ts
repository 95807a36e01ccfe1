export const pay = {
  title: 'Your bill',
  payWith: 'Pay with',
  remainder: '1 visit used. This is the rest of your bill.',
  leftToPay: 'Left to pay',
  counterHint: 'Or pay {{amount}} at the counter.',
  option: {
    balance: '{{amount}} of your {{balance}}',
    shortfall: 'Needs {{amount}}; you have {{balance}}',
    card_one: 'Service card · {{count}} visit left',
    card_other: 'Service card · {{count}} visits left',
    covers: 'Covers {{serviceName}}',
    coversPart: '{{serviceName}}; {{amount}} to pay after',
    minimumSpend: 'Needs a bill of at least {{amount}}.',
    validFrom: 'Valid from {{date}}.',
  },
  submit: 'Pay {{amount}}',
  useCard: 'Use 1 visit',
  pinSubtitle: '{{amount}} to {{salonName}}',
  pinSubtitleCard: '1 visit from your card at {{salonName}}',
  insufficientBalance: 'Insufficient balance. Add {{amount}} or more to pay this bill.',
  topup: 'Top up',
  pinRequired: 'Choose a 6-digit password first. It confirms each payment.',
  setPin: 'Set payment password',
  unconfirmed:
    'We couldn’t confirm this payment. It’s safe to retry: a bill is only ever paid once.',
  decline: {
    action: 'Decline this bill',
    title: 'Decline this bill?',
    message:
      'Nothing will be charged. {{salonName}} will see that you declined it and can send a corrected bill.',
    confirm: 'Decline bill',
  },
} as const;
