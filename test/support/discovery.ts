export const openStatus = {
  isOpen: true,
  changesAt: '2027-01-11T20:00:00+01:00',
  localDate: '2027-01-11',
  paused: false,
  waitingCount: 0,
  nextCallMin: 0,
};

export const welcomeCoupon = {
  id: 'coupon-1',
  salonId: 'salon-1',
  title: 'Welcome offer',
  kind: 'percent_off',
  value: 15,
  minSpendCents: 5000,
  validFrom: '2027-01-01',
  validTo: '2027-01-31',
};

export const salonDetail = {
  salon: { id: 'salon-1', name: 'Atelier Lune', participating: true },
  branch: {
    id: 'branch-1',
    name: 'Marais',
    address: '18 Rue des Tresses',
    city: 'Paris',
    lat: 48.8589,
    lng: 2.3622,
    phone: '+33 1 99 00 12 34',
    photoUrls: [],
    hours: [{ weekday: 1, opensAt: '09:00', closesAt: '20:00' }],
    upcomingClosedDates: [],
    status: openStatus,
  },
  otherBranches: [],
  stylists: [],
  services: [],
  coupons: [welcomeCoupon],
};

export const visitedSalon = {
  salonId: 'salon-1',
  branchId: 'branch-1',
  name: 'Atelier Lune',
  branchName: 'Marais',
  coverUrl: null,
  status: { ...openStatus, waitingCount: 1, nextCallMin: 20 },
  lastVisitAt: '2026-11-28T11:00:00Z',
  lastStylist: { displayName: 'Maya', isAvailable: true },
  usesLeft: 4,
};

export function buildNearbyPage(names, { distanceMeters = null } = {}) {
  const items = names.map((name, index) => ({
    salonId: `salon-${index + 1}`,
    branchId: `branch-${index + 1}`,
    name,
    branchName: 'Centre',
    lat: 48.86,
    lng: 2.36,
    distanceMeters,
    coverUrl: null,
    lowestMemberPriceCents: 6000,
    status: openStatus,
  }));
  return { items, nextCursor: null };
}
