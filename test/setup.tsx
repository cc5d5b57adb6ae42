import 'react-native-gesture-handler/jestSetup';
import { notifyManager, timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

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
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('./bottomSheetMock'));

// FlashList mounts only the rows that fit its measured size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 56 }),
}));

// React captures a stack trace for each element, which is slow at Jest's limit of 100 frames.
Error.stackTraceLimit = 10;
// The preset wraps Date.now in a mock function, which would record each of React's many calls.
performance.now = Date.now;

setUpTests();
configure({ asyncUtilTimeout: 15_000 });

// Query results reach React inside the act() scope that caused them.
notifyManager.setScheduler(queueMicrotask);

// The cache's garbage collection timers must not keep the process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

// The tab navigator and FlashList set internal state on timers, outside any act() scope.
const TIMER_COMPONENT_NAMES = ['BottomTabView', 'ForwardRef(FlashList)', 'ViewHolderCollection'];
const logError = console.error;
console.error = (message, ...values) => {
  const isTimerWarning =
    /not wrapped in act/.test(message) && TIMER_COMPONENT_NAMES.includes(values[0]);
  if (!isTimerWarning) logError(message, ...values);
};
