import { configure } from '@testing-library/react-native';

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-constants', () => ({ expoConfig: jest.requireActual('../../app.config') }));

// The first render of a file loads most of React Native, which is slow on a busy machine.
configure({ asyncUtilTimeout: 10_000 });
