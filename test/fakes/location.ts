/** An 'undetermined' permission becomes `promptAnswer` at the first `getPosition`. */
export function createFakeLocation({
  permission = 'granted',
  promptAnswer = 'granted',
  coordinates = { lat: 48.8566, lng: 2.3522 },
} = {}) {
  let currentPermission = permission;
  return {
    getPermission: async () => currentPermission,
    async getPosition() {
      if (currentPermission === 'undetermined') currentPermission = promptAnswer;
      if (currentPermission === 'denied') return { status: 'denied' };
      return coordinates ? { status: 'available', coordinates } : { status: 'unavailable' };
    },
  };
}
