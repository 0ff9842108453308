import { getDocumentAsync } from 'expo-document-picker';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AppState, Dimensions, Platform, type AppStateStatus } from 'react-native';

import { useInFront } from '@/features/drafting/device/inFront';
import { loadLlamaModel } from '@/features/drafting/engines/llamaModel';
import type { TextModel } from '@/features/drafting/engines/model';
import { cancelIntake, useModelFile } from '@/features/drafting/model/modelFile';
import { journal } from '@/features/store/journal';

import { copying, disk } from './fileSystem';
import { SITUATION } from './fixedReply';
import { ggufFile } from './gguf';
import { standInModel } from './standIns';

// A phone with an in-memory disk, whose model files load as stand-ins. Import it first.

const mockHardware = { totalMemory: 6e9, supportedCpuArchitectures: ['arm64-v8a'] };
jest.mock('expo-device', () => {
  const get = (_: object, key: string) => key === '__esModule' || Reflect.get(mockHardware, key);
  return new Proxy({}, { get });
});
jest.mock('expo-file-system', () => jest.requireActual('./fileSystem'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('llama.rn', () => ({}));
jest.mock('@/features/drafting/engines/llamaModel');

export const hardware = mockHardware;
const FOLDER = 'file:///documents/models/';
const PICKED = Platform.OS === 'ios' ? 'file:///tmp/picked' : 'content://downloads/1';

export const engine = {
  /** What the next file loads as. */
  next: (): TextModel => standInModel(),
  inMemory: 0,
  mostInMemory: 0,
};

const listeners = new Set<(state: AppStateStatus) => void>();

beforeEach(() => {
  disk.clear();
  copying.gate = Promise.resolve();
  useModelFile.setState({}, true);
  useInFront.setState(true, true);
  Object.assign(hardware, { totalMemory: 6e9, supportedCpuArchitectures: ['arm64-v8a'] });
  Object.assign(engine, { next: () => standInModel(), mostInMemory: 0 });
  // The presets start at double text size.
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  });
  jest.mocked(loadLlamaModel).mockReset();
  jest.mocked(loadLlamaModel).mockImplementation(async (_, path) => {
    if (!disk.has(path)) throw new Error('No such file');
    const model = engine.next();
    engine.inMemory += 1;
    engine.mostInMemory = Math.max(engine.mostInMemory, engine.inMemory);
    return { ...model, release: async () => void (engine.inMemory -= 1) };
  });
});

afterEach(async () => {
  await act(async () => cancelIntake());
  for (const name of ['description', 'proposal']) {
    await journal()?.unsaved.keep({ name, owner: 'none' }, {});
  }
});

export const loads = () => jest.mocked(loadLlamaModel).mock.calls.length;

export const modelFolder = () =>
  [...disk.keys()].flatMap((uri) => (uri.startsWith(FOLDER) ? [uri.slice(FOLDER.length)] : []));

/** As release 1.0 kept one, with no trial on record. */
export function keepModel(name = 'old.gguf') {
  disk.set(FOLDER + name, ggufFile());
}

export function offer(name: string, bytes: Uint8Array = ggufFile()) {
  disk.set(PICKED, bytes);
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri: PICKED, name, lastModified: 0 }] });
}

export const pickedFileRemains = () => disk.has(PICKED);

export const wait = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function moveTo(state: AppStateStatus) {
  act(() => [...listeners].forEach((listener) => listener(state)));
  await wait();
}

export async function open(route: string) {
  renderRouter('./src/app', { initialUrl: route });
  await wait(100);
}

export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await wait();
}

export async function type(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** From the form, until a draft that ends at once can be acted on. */
export async function draft(text = SITUATION) {
  await type('Your situation', text);
  await press('Create from description');
  await wait(1000);
}

/** A promise to hold something up with, and the way to let it go. */
export function gate() {
  let letGo = () => {};
  const passed = new Promise<void>((resolve) => (letGo = resolve));
  return { passed, open: () => (letGo(), wait()) };
}
