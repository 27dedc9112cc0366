import {setMaxListeners} from 'node:events';
import {setTimeout as waitForTimers} from 'node:timers/promises';

import {configure} from '@testing-library/react-native';
import moment from 'moment-timezone';
import {Platform, ReactNativeVersion} from 'react-native';

jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

// The preset reports version 1000.0, which makes React Navigation load an API that React Native has deprecated.
Platform.constants.reactNativeVersion = ReactNativeVersion;

// A session's requests share one AbortSignal, and Node warns above 10 listeners.
setMaxListeners(100);

// React's development build captures a stack for each element, and Jest's limit of 100 frames makes that slow.
Error.stackTraceLimit = 10;

// The preset's jest.fn() would record every call from React's scheduler.
performance.now = Date.now;

configure({asyncUtilTimeout: 20_000});

// The app reads the time only through moment, so this aligns its clock with the test server's.
moment.now = () => Date.now() + Number(process.env.TEST_CLOCK_OFFSET_MS);

// Responses of the real server arrive at any time, so React must not expect every update to be inside act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// A stopped store notifies its subscribers in one more frame, which must run before Jest removes the environment.
afterAll(() => waitForTimers());
