import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

// The library's own mock: the real provider waits for native measurements that never come here.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

setUpTests();

// Generous, so that a busy machine makes a test slow and never red.
configure({ asyncUtilTimeout: 20_000 });

// A real server answers when it likes, and so outside act(). moti imports a deprecated view.
const EXPECTED_COMPLAINTS = /not wrapped in act|SafeAreaView has been deprecated/;

for (const level of ['warn', 'error'] as const) {
  const print = console[level];
  console[level] = (message, ...rest) => {
    if (!EXPECTED_COMPLAINTS.test(String(message))) print(message, ...rest);
  };
}
