import { configureReanimatedLogger, ReanimatedLogLevel, setUpTests } from 'react-native-reanimated';

import { fakeTheClock } from './times';

// Each library's own mock of its native side. None of the project's modules is mocked.
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);

setUpTests();
// react-native-sortables measures its views, and Reanimated warns that Jest has none.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

beforeEach(fakeTheClock);
