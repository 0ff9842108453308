import { SITUATION } from '@test/drafting/fixedReply';
import { answering, FAILURES, standIn } from '@test/drafting/standIns';

import type { Engine } from '../engines/engine';
import { createDraftingStore } from './draftingStore';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const after = (ms: number, engine: Engine) =>
  new Promise<Engine>((loaded) => setTimeout(loaded, ms, engine));

test('the 30 s start once the model is loaded, and closing frees it', async () => {
  const { engine, release } = standIn();
  const store = createDraftingStore(() => after(45_000, engine));
  const board = store.getState().draft(SITUATION);
  await jest.advanceTimersByTimeAsync(44_000);
  expect(store.getState()).toMatchObject({ loaded: 0, failure: undefined });
  await jest.advanceTimersByTimeAsync(1000);
  expect((await board)?.hypotheses).toHaveLength(4);

  store.getState().unload();
  await jest.runAllTimersAsync();
  expect(release).toHaveBeenCalledTimes(1);
});

test('Cancel during loading is no failure, and the model goes before another comes', async () => {
  const [first, second] = [standIn(), standIn()];
  const load = jest
    .fn()
    .mockReturnValueOnce(after(5000, first.engine))
    .mockResolvedValue(second.engine);
  const store = createDraftingStore(load);
  const cancelled = store.getState().draft(SITUATION);
  await jest.advanceTimersByTimeAsync(1000);
  store.getState().cancel();
  expect(await cancelled).toBeUndefined();
  expect(store.getState()).toMatchObject({
    loaded: undefined,
    progress: undefined,
    failure: undefined,
  });

  const board = store.getState().draft(SITUATION);
  await jest.advanceTimersByTimeAsync(1000);
  expect(load).toHaveBeenCalledTimes(1);
  await jest.runAllTimersAsync();
  expect(await board).toBeDefined();
  expect(first.release).toHaveBeenCalledTimes(1);
  expect(first.asked).toEqual([]);
});

test('trying again replaces an engine that would not load or is stuck', async () => {
  const stuck = standIn(answering('Question: ', FAILURES.silent!));
  const load = jest
    .fn()
    .mockRejectedValueOnce(new Error('No memory'))
    .mockResolvedValueOnce(stuck.engine)
    .mockResolvedValue(standIn().engine);
  const store = createDraftingStore(load);
  const failures = [];
  for (let turn = 0; turn < 3; turn += 1) {
    void store.getState().draft(SITUATION);
    await jest.runAllTimersAsync();
    failures.push(store.getState().failure);
  }
  expect(failures).toEqual(['loading', 'drafting', undefined]);
  expect(stuck.release).toHaveBeenCalledTimes(1);
});

test('an engine that only gave a poor reply is kept for the next try', async () => {
  const load = jest.fn().mockResolvedValue(standIn(FAILURES.garbage).engine);
  const store = createDraftingStore(load);
  expect(await store.getState().draft(SITUATION)).toBeUndefined();
  expect(await store.getState().draft(SITUATION)).toBeUndefined();
  expect(load).toHaveBeenCalledTimes(1);
});
