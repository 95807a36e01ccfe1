export const FORMULA = 'Roots 6N 30 g, 20 vol, 35 min.';

export const visitNote = {
  id: 'note-1',
  userId: 'user-1',
  customerName: 'Inès Morel',
  text: FORMULA,
  createdAt: '2027-01-11T10:55:00Z',
  author: { staffId: 'staff-2', staffName: 'Maya', staffPhotoUrl: null, salonName: 'Atelier Lune' },
};
