import { createCrashReporter } from '../../src/lib/crashReporter';

const PACKAGE_NAME = '@react-native-firebase/crashlytics';

beforeEach(() => jest.resetModules());

function mockFirebase(overrides = {}) {
  const firebase = {
    getCrashlytics: () => 'instance',
    setUserId: jest.fn(async () => null),
    recordError: jest.fn(),
    ...overrides,
  };
  jest.doMock(PACKAGE_NAME, () => firebase);
  return firebase;
}

function throwNativeError() {
  throw new Error('Firebase is unavailable');
}

function callEveryMethod() {
  const reporter = createCrashReporter();
  reporter.setUserId('user-1');
  reporter.recordError(new Error('Render failed'));
}

it('records an error', () => {
  const firebase = mockFirebase();
  const error = new Error('Render failed');

  createCrashReporter().recordError(error);

  expect(firebase.recordError).toHaveBeenCalledWith('instance', error);
});

it.each([
  ['user-1', 'user-1'],
  [null, ''],
])('sends the user id %j as %j', (userId, expectedId) => {
  const firebase = mockFirebase();

  createCrashReporter().setUserId(userId);

  expect(firebase.setUserId).toHaveBeenCalledWith('instance', expectedId);
});

it('does nothing when the native module is not linked', () => {
  jest.doMock(PACKAGE_NAME, throwNativeError);

  expect(callEveryMethod).not.toThrow();
});

it('does nothing when Firebase is not configured', () => {
  mockFirebase({ getCrashlytics: throwNativeError });

  expect(callEveryMethod).not.toThrow();
});

it('does not throw when a Crashlytics call does', () => {
  mockFirebase({ setUserId: throwNativeError, recordError: throwNativeError });

  expect(callEveryMethod).not.toThrow();
});
