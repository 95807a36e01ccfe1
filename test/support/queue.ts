export const cutService = {
  id: 'service-1',
  category: 'wash_cut_blowdry',
  name: 'Cut and blow-dry',
  priceCents: 8000,
  memberPriceCents: 6000,
  isFromPrice: false,
  staffPrices: [],
  durationMin: 45,
  active: true,
};

export const colourService = {
  ...cutService,
  id: 'service-2',
  category: 'coloring',
  name: 'Full colour',
  priceCents: 15_000,
  memberPriceCents: 12_000,
};

const branchFields = {
  salonId: 'salon-1',
  salonName: 'Atelier Lune',
  branchId: 'branch-1',
  branchName: 'Marais',
  branchAddress: '18 Rue des Tresses, Paris',
};

export const waitingTicket = {
  ...branchFields,
  id: 'ticket-1',
  number: 12,
  status: 'waiting',
  ahead: 2,
  etaMin: 20,
  callWindowStart: '2027-01-11T12:15:00+01:00',
  callWindowEnd: '2027-01-11T12:30:00+01:00',
  callWindowReason: null,
  noWindowReason: null,
  participating: true,
  services: [cutService],
  companionName: null,
  partyTickets: [],
  canPostpone: true,
  returnsAt: null,
  preferredStaffName: 'Théo',
  calledStaffName: null,
  reminderId: null,
  audioUrl: null,
  audioDurationMs: null,
  removalReason: null,
  isExpired: false,
  joinedAt: '2027-01-11T11:55:00+01:00',
  heldUntil: null,
};

export const calledTicket = {
  ...waitingTicket,
  status: 'called',
  canPostpone: false,
  calledStaffId: 'staff-2',
  calledStaffName: 'Maya',
  reminderId: 'reminder-1',
  heldUntil: '2027-01-11T12:10:00+01:00',
};

export const joinPreview = {
  ...branchFields,
  participating: true,
  isOpen: true,
  openingChangesAt: '2027-01-11T13:00:00+01:00',
  paused: false,
  waitingCount: 2,
  callWindow: {
    start: '2027-01-11T12:15:00+01:00',
    end: '2027-01-11T12:30:00+01:00',
    waitMin: 20,
    isAfterClosing: false,
  },
  services: [cutService],
  stylists: [
    {
      id: 'staff-2',
      displayName: 'Maya',
      categories: ['wash_cut_blowdry'],
      isOnShift: true,
      callWindow: {
        start: '2027-01-11T13:10:00+01:00',
        end: '2027-01-11T13:50:00+01:00',
        isAfterClosing: true,
      },
    },
  ],
};

export function buildQueueEntry(number, fields = {}) {
  return {
    id: `ticket-${number}`,
    number,
    status: 'waiting',
    userId: `customer-${number}`,
    displayName: `Customer ${number}`,
    isGuest: false,
    holderUserId: `customer-${number}`,
    holderNumber: null,
    services: [cutService],
    preferredStaffId: null,
    expectedCallAt: null,
    returnsAt: null,
    durationMin: cutService.durationMin,
    preferredStaffName: null,
    calledStaffId: null,
    calledStaffName: null,
    statusChangedAt: '2027-01-11T10:50:00Z',
    heldUntil: null,
    ...fields,
  };
}

export function buildQueueStylist(fields = {}) {
  return {
    id: 'staff-2',
    displayName: 'Maya',
    categories: ['wash_cut_blowdry'],
    isOnShift: true,
    pendingBreakMin: null,
    breakEndsAt: null,
    nextTicketId: null,
    greeting: null,
    ...fields,
  };
}

export function buildQueue(entries, stylists = [buildQueueStylist()]) {
  return {
    branchId: 'branch-1',
    isOpen: true,
    paused: false,
    nextCallMin: 55,
    finishedCount: 0,
    entries,
    stylists,
  };
}
