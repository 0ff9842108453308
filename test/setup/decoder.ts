// Where Node's Buffer exists, the library takes Expo's TextDecoder for a complete one. Hermes has no
// Buffer, so it is loaded here as it is there.
jest.mock('@exodus/bytes/encoding-browser.js', () => {
  const { Buffer } = globalThis;
  Object.assign(globalThis, { Buffer: undefined, HermesInternal: {} });
  const library = jest.requireActual('@exodus/bytes/encoding-browser.js');
  Object.assign(globalThis, { Buffer, HermesInternal: undefined });
  return library;
});
