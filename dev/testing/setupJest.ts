import { configure } from '@testing-library/react-native';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// React Native loads its components lazily, so with a cold cache the first render also compiles them.
configure({ asyncUtilTimeout: 45_000 });

beforeAll(() => {
  // The sync engine updates screens in the background, outside act(), as it does on a phone.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});
