import {notifyManager} from '@tanstack/react-query';
import {act, configure} from '@testing-library/react-native';
import {runningServices} from './runningServices';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('socket.io-client', () => require('./fakeSocket'));

// The first render of a screen transforms its modules, which exceeds the default of 1 s.
configure({asyncUtilTimeout: 10_000});

// Queries notify their components from a timer, which no test can wrap.
notifyManager.setNotifyFunction(notify => act(notify));

afterEach(() => {
  runningServices.forEach(services => services.stop());
  runningServices.clear();
});
