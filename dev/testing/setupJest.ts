import { configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The preset reports a font scale of 2, which would select every large-text layout.
Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });

// React Native loads its components lazily, so with a cold cache the first render also compiles them.
configure({ asyncUtilTimeout: 45_000 });

beforeAll(() => {
  // The sync engine updates screens in the background, outside act(), as it does on a phone.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});
