export const home = {
  greeting: { morning: 'Good morning', afternoon: 'Good afternoon', evening: 'Good evening' },
  welcome: 'Welcome',
  memberCode: 'Show member code',
  card: {
    acceptedAt_one: 'Accepted at {{count}} salon',
    acceptedAt_other: 'Accepted at {{count, number}} salons',
    balance: 'Card balance',
    balanceUnavailable: 'Not loaded yet',
    signedOutTitle: 'One card, many salons',
    signedOutMessage: 'Top up once and pay member prices across the city.',
    scan: 'Scan to queue',
    topup: 'Top up',
  },
  salons: { nearby: 'Salons near you', inCity: 'Salons in {{city}}', seeAll: 'See all' },
} as const;
