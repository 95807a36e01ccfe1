export const customerUser = {
  id: 'user-1',
  email: 'ines@example.com',
  displayName: 'Inès Morel',
  phone: null,
  role: 'customer',
  isOperator: false,
  notificationsEnabled: true,
  campaignNotificationsEnabled: false,
  employment: null,
  createdAt: '2027-01-01T10:00:00Z',
};

export const stylistUser = {
  ...customerUser,
  id: 'user-2',
  email: 'maya@example.com',
  displayName: 'Maya',
  role: 'staff',
  employment: {
    staffId: 'staff-2',
    salonId: 'salon-1',
    salonName: 'Atelier Lune',
    title: 'Stylist',
    isOwner: false,
    isCashier: false,
    isStylist: true,
    isPublic: false,
    photoUrl: null,
  },
};

export const ownerUser = {
  ...stylistUser,
  id: 'user-3',
  email: 'camille@example.com',
  displayName: 'Camille',
  role: 'owner',
  employment: {
    ...stylistUser.employment,
    staffId: 'staff-1',
    title: 'Owner',
    isOwner: true,
    isCashier: true,
  },
};
