import '@testing-library/react-native/dont-cleanup-after-each';
import {timeoutManager} from '@tanstack/react-query';
import {cleanupAsync, configure} from '@testing-library/react-native';
import {runningServices} from './runningServices';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('socket.io-client', () => require('./fakeSocket'));

// The first render of a screen transforms its modules, which exceeds the default of 1 s.
configure({asyncUtilTimeout: 10_000});

// The query cache saves itself up to 1 s after a test, which must not keep the worker alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearInterval: timer => clearInterval(timer),
});

afterEach(async () => {
  // The automatic cleanup first lets pending updates run outside `act`.
  await cleanupAsync();
  runningServices.forEach(services => services.stop());
  runningServices.clear();
});
