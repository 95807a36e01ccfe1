export const approval = {
  status: {
    pending: 'Waiting for approval',
    approved: 'Approved',
    declined: 'Declined',
    suspended: 'Suspended',
    closed: 'Closed',
  },
  notice: {
    detailsRequired: {
      title: 'Send your business details',
      message:
        'Once {{operatorName}} approves them, you’re listed and can take Plait balances. Your queue and counter already work.',
    },
    pending: {
      title: 'Waiting for approval',
      message:
        '{{operatorName}} is checking your details and will email you. Your queue and counter already work.',
    },
    declined: {
      title: 'Your details weren’t approved',
      message: '{{operatorName}} says: “{{reason}}”. Correct them and send them again.',
    },
    suspended: {
      title: 'Suspended by {{operatorName}}',
      message:
        'You’re hidden from Nearby and can’t take Plait balances or top-ups. Your queue and counter still work.',
    },
    changePending: {
      title: 'New details sent',
      message: '{{operatorName}} will use them once it has approved them.',
    },
    bankAccountRequired: {
      title: 'Add your bank account',
      message: '{{operatorName}} needs it to pay you the {{amount}} you’re owed.',
    },
    nearCreditLimit: {
      title: 'Top-ups you can still take: {{amount}}',
      message: 'Pay {{operatorName}} what you owe to free up more.',
    },
    approved: {
      title: 'Your salon is approved',
      message: 'You can take Plait balances, and each branch is listed once you have a service.',
    },
    dismiss: 'Dismiss',
  },
  details: {
    title: 'Business details',
    summary: 'Legal name and bank account',
    privacy: 'Only {{operatorName}} sees these. It uses them to check who you are and to pay you.',
    legalName: 'Legal name',
    legalNameHint: 'As it appears on the bank account.',
    legalNameRequired: 'Enter the business’s legal name.',
    registrationNumber: 'Registration number',
    registrationNumberRequired: 'Enter the business’s registration number.',
    phone: 'Phone',
    phoneRequired: 'Enter a phone number where you can be reached.',
    iban: 'IBAN',
    ibanRequired: 'Enter the IBAN of the account to be paid.',
    submit: 'Send for approval',
    done: 'Details saved',
    codeTitle: 'Confirm the bank account',
    codeMessage: 'Once approved, your money goes to {{iban}}.',
    codeConfirm: 'Confirm and send',
  },
  payment: {
    title: 'Where to pay',
    beneficiary: 'Beneficiary',
  },
} as const;
