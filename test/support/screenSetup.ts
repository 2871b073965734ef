import { View } from 'react-native';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// React records a stack for each element, and at Jest's depth of 100 that is a fifth of the run.
Error.stackTraceLimit = 8;

// The dropdown opens only once it has measured itself.
View.prototype.measureInWindow = (report) => report(0, 100, 150, 52);

// Timers run only when a test moves them, so nothing redraws behind its back.
beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
  for (const level of ['log', 'info', 'warn', 'error'] as const)
    jest.spyOn(console, level).mockClear();
});

afterEach(() => {
  const logged = [console.log, console.info, console.warn, console.error].flatMap(
    (spy) => spy.mock.calls,
  );
  expect(logged).toEqual([]);
});
