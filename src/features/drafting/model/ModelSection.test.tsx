import {
  draft,
  engine,
  gate,
  hardware,
  keepModel,
  loads,
  modelFolder,
  moveTo,
  offer,
  open,
  pickedFileRemains,
  press,
  wait,
} from '@test/drafting/phone';

import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { Platform, TurboModuleRegistry } from 'react-native';

import { copying, disk } from '@test/drafting/fileSystem';
import { ggufFile } from '@test/drafting/gguf';
import { standInModel } from '@test/drafting/standIns';

import { device } from '../device/device';

const SIZE = ggufFile().length;

async function replaceWith(name: string, bytes?: Uint8Array) {
  offer(name, bytes);
  await press(/Replace model file/);
}

test('the first-time step takes a file once it has passed its trial', async () => {
  await open('/describe');
  expect(await screen.findByText('SmolLM3-Q4_K_M.gguf')).toBeOnTheScreen();
  offer('my model (1).gguf');
  await press('Choose model file');

  expect(await screen.findByLabelText('Your situation')).toBeOnTheScreen();
  expect(modelFolder()).toEqual(['my_model_1_.gguf', `my_model_1_.gguf.${SIZE}.passed`]);
  // iOS's temporary copy is gone, and Android's user keeps their own file.
  expect(pickedFileRemains()).toBe(Platform.OS === 'android');
  expect(engine.mostInMemory).toBe(1);
});

test('a refused file gets its true cause, and the working model stays', async () => {
  keepModel();
  await open('/settings');
  engine.next = () => {
    throw new Error('Failed to load model');
  };
  const cases: [Uint8Array, RegExp][] = [
    [Buffer.from('\n<!DOCTYPE html><html>'), /saved web page/],
    [ggufFile({ parts: 2 }), /one part of a model that was split/],
    [ggufFile().subarray(0, 2000), /is cut off/],
    [ggufFile({ architecture: 'newfangled' }), /Its architecture, “newfangled”/],
    [ggufFile(), /damaged, or the device short of memory/],
  ];
  for (const [bytes, cause] of cases) {
    await replaceWith('new.gguf', bytes);
    expect(screen.getByTestId('model-problem')).toHaveTextContent(cause);
    expect(screen.getByTestId('model-problem')).toHaveTextContent(/earlier model is still in use/);
    expect(modelFolder()).toEqual(['old.gguf']);
  }

  engine.next = () => standInModel('broken');
  await replaceWith('old.gguf', ggufFile({ architecture: 'newfangled' }));
  expect(screen.getByTestId('model-problem')).toHaveTextContent(/wouldn't run/);
  expect(disk.get('file:///documents/models/old.gguf')).toEqual(ggufFile());
  expect(engine.inMemory).toBe(0);
});

test('a model that fails its trial is kept, drafts without ratings and says so', async () => {
  keepModel();
  await open('/settings');
  engine.next = () => standInModel('weak');
  await replaceWith('weak.gguf');
  expect(screen.getByText(/Drafts without ratings/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Get SmolLM3-3B/ })).toBeOnTheScreen();

  // It would now give ratings if it were asked.
  engine.next = () => standInModel();
  act(() => router.push('/describe'));
  await draft();
  expect(screen.getByTestId('suggestion-summary')).toHaveTextContent(/failed.*suggests none/);
  expect(screen.queryAllByRole('button', { name: /suggested/ })).toEqual([]);
});

test.each([
  ['fixed', 'passed', 4],
  ['weak', 'failed', 0],
] as const)('a file kept with no trial has it on first use: %s', async (behaviour, mark, count) => {
  keepModel();
  engine.next = () => standInModel(behaviour);
  await open('/describe');
  await draft();
  expect(screen.queryAllByRole('button', { name: /suggested/ })).toHaveLength(count);
  expect(modelFolder()).toEqual(['old.gguf', `old.gguf.${SIZE}.${mark}`]);
  expect(loads()).toBe(1);
});

test('a file being added in Settings shows in Describe, which goes on once it is in', async () => {
  const copy = gate();
  copying.gate = copy.passed;
  await open('/settings');
  offer('new.gguf');
  await press(/Choose model file/);

  act(() => router.push('/describe'));
  expect(await screen.findByRole('heading', { name: 'Adding your model' })).toBeOnTheScreen();
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  await copy.open();
  expect(await screen.findByLabelText('Your situation')).toBeOnTheScreen();
});

test('the working model waits for a trial, and outlives its being cancelled', async () => {
  keepModel();
  await open('/settings');
  engine.next = () => standInModel({ odds: () => new Promise(() => {}) });
  await replaceWith('new.gguf');
  engine.next = () => standInModel();

  act(() => router.push('/describe'));
  expect(await screen.findByRole('progressbar', { name: 'Testing the model' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create from description' })).toBeDisabled();
  await press('Cancel');
  await draft();
  expect(screen.getByText('The starter has died')).toBeOnTheScreen();
  expect(screen.queryByTestId('model-problem')).toBeNull();
  expect(modelFolder()).toEqual(['old.gguf', `old.gguf.${SIZE}.passed`]);
  expect(engine.mostInMemory).toBe(1);
});

test('a trial that leaving the app stops is run again on return', async () => {
  keepModel();
  await open('/settings');
  engine.next = () => standInModel({ odds: () => new Promise(() => {}) });
  await replaceWith('new.gguf');
  await moveTo('background');
  expect(engine.inMemory).toBe(0);

  engine.next = () => standInModel();
  await moveTo('active');
  expect(modelFolder()).toEqual(['new.gguf', `new.gguf.${SIZE}.passed`]);
});

test('what a killed copy left is cleared, a failed one changes nothing, and Remove empties', async () => {
  keepModel();
  keepModel('incoming.partial');
  await open('/settings');
  expect(await screen.findByText('old.gguf')).toBeOnTheScreen();
  expect(modelFolder()).toEqual(['old.gguf']);

  copying.gate = Promise.reject(new Error('No space left'));
  copying.gate.catch(() => undefined);
  await replaceWith('new.gguf');
  expect(screen.getByTestId('model-problem')).toHaveTextContent(/Couldn't copy/);
  expect(modelFolder()).toEqual(['old.gguf']);

  await press('Remove model file');
  await press('Remove');
  await wait();
  expect(modelFolder()).toEqual([]);
  expect(screen.getByRole('button', { name: /Choose model file/ })).toBeOnTheScreen();
});

test('the recommended model fits the phone', async () => {
  for (const [totalMemory, name] of [
    [3.4e9, 'SmolLM2-1.7B'],
    [5.6e9, 'SmolLM3-3B'],
  ] as const) {
    hardware.totalMemory = totalMemory;
    const model = await device.recommend();
    expect(model.name).toBe(name);
    expect(model.bytes).toBeLessThan((await device.room()).memory);
  }
});

test("a phone can run a model if it is 64-bit with enough memory, or has Apple's ready", () => {
  const available = (changes: object) => (Object.assign(hardware, changes), device.canRunModel());
  expect(available({ totalMemory: 3.7e9 })).toBe(true);
  expect(available({ supportedCpuArchitectures: ['armeabi-v7a'] })).toBe(false);
  expect(available({ supportedCpuArchitectures: ['arm64e'], totalMemory: 2.9e9 })).toBe(false);

  jest.spyOn(TurboModuleRegistry, 'get').mockReturnValue({ isAvailable: () => true } as never);
  expect([device.canRunModel(), device.needsFile()]).toEqual(
    Platform.OS === 'ios' ? [true, false] : [false, true],
  );
});
