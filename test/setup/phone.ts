import 'react-native-mmkv-storage/jest/mmkvJestSetup';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

// The real MMKV library runs on its own in-memory native side, which lasts for one test file.
jest.requireActual('react-native-mmkv-storage/jest/dist/jest/memoryStore.js').mock();
