export function createFakeLocation({
  permission = 'granted',
  coordinates = { lat: 48.8566, lng: 2.3522 },
} = {}) {
  return {
    getPermission: async () => permission,
    getPosition: async () =>
      permission === 'denied' ? { status: 'denied' } : { status: 'available', coordinates },
  };
}
