import {format} from 'node:util';
import fc from 'fast-check';

fc.configureGlobal({seed: 20260912});

// The provider renders nothing until the native side has measured the insets.
jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context'),
  initialWindowMetrics: {
    frame: {x: 0, y: 0, width: 390, height: 844},
    insets: {top: 47, right: 0, bottom: 34, left: 0},
  },
}));

// Queries and animations settle between a test's steps, outside act().
const ACT_WARNING_PATTERN = /not wrapped in act|not configured to support act/;
// Jest has no native views, and react-native-sortables passes dependencies that only the web uses.
const REANIMATED_WARNING_PATTERN =
  /animatedRef is not initialized|Dependencies should only be used on the web/;

const printWarning = console.warn;
let errorMessages: string[] = [];

beforeEach(() => {
  errorMessages = [];
  jest.spyOn(console, 'error').mockImplementation((...values) => {
    errorMessages.push(format(...values));
  });
  jest.spyOn(console, 'warn').mockImplementation((...values) => {
    if (!REANIMATED_WARNING_PATTERN.test(format(...values))) {
      printWarning(...values);
    }
  });
});

// A logged error or a missing translation fails the test that caused it.
afterEach(() => {
  expect(
    errorMessages.filter(message => !ACT_WARNING_PATTERN.test(message)),
  ).toEqual([]);
});
