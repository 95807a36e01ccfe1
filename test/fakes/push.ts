export function createFakePush({ permission = 'granted' } = {}) {
  return {
    getPermission: async () => permission,
    requestPermission: jest.fn(async () => permission),
    getToken: async () => 'ExponentPushToken[test]',
    addTapListener: () => () => {},
  };
}
