import { cleanup } from '@testing-library/react-native/pure';

jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  getUIRuntimeHolder: () => ({}),
}));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest')
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);

// The automatic cleanup first yields to timers, so a list could update outside
// `act`. This hook runs before it.
afterEach(cleanup);

// Reanimated stops an unmounted view's animations on the next frame, which
// must not come after Jest has torn the environment down.
afterAll(async () => {
  jest.useRealTimers();
  await new Promise(requestAnimationFrame);
  await new Promise(requestAnimationFrame);
});

/** Sheets and sortable lists print these because Jest has no native views. */
const LIBRARY_WARNINGS =
  /scrollable node handle id|animatedRef is not initialized|Dependencies should only be used on the web/i;

const printWarning = console.warn;
console.warn = (...parts) => {
  if (!LIBRARY_WARNINGS.test(String(parts[0]))) printWarning(...parts);
};
