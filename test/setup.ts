// Its TZDate must extend the real Date, so it loads before a test installs fake timers.
import '@date-fns/tz';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// React captures a stack for each element that it creates, and Jest raises the depth to 100.
Error.stackTraceLimit = 10;
