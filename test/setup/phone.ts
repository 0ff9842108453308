import 'react-native-mmkv-storage/jest/mmkvJestSetup';
import '@shopify/flash-list/jestSetup';
import './portals';

import { library as mockNotifications } from '../fakeNotifications';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
  ...jest.requireActual('../sheetWithFooter'),
}));
// renderRouter installs Reanimated's mock, which lacks this hook.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  __esModule: true,
  useReducedMotion: () => false,
}));

// The real MMKV library runs on its own in-memory native side, which lasts for one test file.
jest.requireActual('react-native-mmkv-storage/jest/dist/jest/memoryStore.js').mock();

// The preset stands in for Expo Go's native module too, and the app refuses to run there.
jest.mock('expo/src/environment/ExpoGo', () => ({ isRunningInExpoGo: () => false }));

jest.mock('expo-notifications', () => mockNotifications);

// On Android the date picker asks for its native dialogs as soon as it is imported.
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
