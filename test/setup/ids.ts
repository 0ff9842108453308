// expo-crypto needs a native module, and Node has the same `randomUUID`.
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
