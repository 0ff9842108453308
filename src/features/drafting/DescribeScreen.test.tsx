import { getDocumentAsync } from 'expo-document-picker';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { initLlama } from 'llama.rn';
import { Platform, TurboModuleRegistry } from 'react-native';

import { useJournalState } from '@/features/store/state';
import { disk } from '@test/drafting/fileSystem';
import { fixedReply, SITUATION } from '@test/drafting/fixedReply';
import { ggufFile } from '@test/drafting/gguf';

import { device } from './device/device';
import type { Llama } from './engines/llama';

const mockPhone = { totalMemory: 6e9, supportedCpuArchitectures: ['arm64-v8a'] };
jest.mock(
  'expo-device',
  () =>
    new Proxy({}, { get: (_, key) => (key === '__esModule' ? true : Reflect.get(mockPhone, key)) }),
);
jest.mock('expo-file-system', () => jest.requireActual('@test/drafting/fileSystem'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('llama.rn', () => ({ initLlama: jest.fn() }));

const llama: Llama = {
  getFormattedChat: async () => ({ prompt: 'prompt' }),
  completion: async ({ grammar = '' }) => ({ text: fixedReply(grammar) }),
  stopCompletion() {},
  release: jest.fn(async () => {}),
};

const PICKED = Platform.OS === 'ios' ? 'file:///tmp/picked' : 'content://downloads/1';

async function press(name: string) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

function offer(name: string, bytes: Uint8Array) {
  disk.set(PICKED, bytes);
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri: PICKED, name, lastModified: 0 }] });
}

test('on a phone: a bad file, a good one, a draft and a board', async () => {
  jest.mocked(initLlama as (params: object) => Promise<Llama>).mockResolvedValue(llama);
  renderRouter('./src/app', { initialUrl: '/describe' });

  offer('half.gguf', ggufFile().subarray(0, 150));
  await press('Choose model file');
  expect(await screen.findByText(/cut off/)).toBeOnTheScreen();

  offer('my model (1).gguf', ggufFile());
  await press('Choose model file');
  fireEvent.changeText(await screen.findByLabelText('Your situation'), SITUATION);
  const kept = 'file:///documents/models/my_model_1_.gguf';
  // iOS's temporary copy is gone, and Android's user keeps their own file.
  expect([...disk.keys()]).toEqual(Platform.OS === 'ios' ? [kept] : [PICKED, kept]);

  await press('Create from description');
  await screen.findByText('The yeast has died');
  expect(initLlama).toHaveBeenCalledWith(
    expect.objectContaining({ model: kept }),
    expect.any(Function),
  );
  expect(useJournalState.getState().summaries).toEqual([]);
  await press('Create board');
  expect(useJournalState.getState()).toMatchObject({
    summaries: [{ title: 'Why is the sourdough flat?' }],
    settings: { aiAvailable: true },
  });
  expect(llama.release).toHaveBeenCalledTimes(1);
});

test("a phone can run a model if it is 64-bit with enough memory, or has Apple's ready", () => {
  const available = (changes: object) => (Object.assign(mockPhone, changes), device.canRunModel());
  expect(available({ totalMemory: 3.7e9 })).toBe(true);
  expect(available({ supportedCpuArchitectures: ['armeabi-v7a'] })).toBe(false);
  expect(available({ supportedCpuArchitectures: ['arm64e'], totalMemory: 2.9e9 })).toBe(false);

  jest.spyOn(TurboModuleRegistry, 'get').mockReturnValue({ isAvailable: () => true } as never);
  expect([device.canRunModel(), device.needsFile()]).toEqual(
    Platform.OS === 'ios' ? [true, false] : [false, true],
  );
});
