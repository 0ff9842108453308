import { SITUATION } from '@test/drafting/fixedReply';
import { standInModel } from '@test/drafting/standIns';

import type { LanguageModel } from '../engines/model';
import { holdModel } from '../model/holdModel';
import { createBoardDrafter } from '../pipeline/boardDrafter';
import { createDraftingStore } from './draftingStore';

let store: ReturnType<typeof createDraftingStore>;
const drafted = jest.fn();
const draft = () => store.getState().draft(SITUATION, drafted);

function startWith(load: () => Promise<LanguageModel>) {
  store = createDraftingStore(async (loading) => ({
    drafter: createBoardDrafter(await holdModel(load, loading)),
    rates: true,
  }));
}

const after = (ms: number, model: LanguageModel) =>
  new Promise<LanguageModel>((loaded) => setTimeout(loaded, ms, model));

beforeEach(() => {
  jest.useFakeTimers();
  drafted.mockClear();
});
afterEach(() => {
  store.getState().unload();
  jest.useRealTimers();
});

test('the 30 s start once the model is loaded, and closing frees it', async () => {
  const model = standInModel();
  startWith(() => after(45_000, model));
  void draft();
  await jest.advanceTimersByTimeAsync(44_000);
  expect(store.getState()).toMatchObject({ loaded: 0, failure: undefined });
  await jest.advanceTimersByTimeAsync(1000);
  expect(drafted).toHaveBeenCalledTimes(1);

  store.getState().unload();
  await jest.runAllTimersAsync();
  expect(model.release).toHaveBeenCalledTimes(1);
});

test('Cancel during loading is no failure, and the model goes before another comes', async () => {
  const first = standInModel();
  const load = jest.fn().mockReturnValueOnce(after(5000, first)).mockResolvedValue(standInModel());
  startWith(load);
  const cancelled = draft();
  await jest.advanceTimersByTimeAsync(1000);
  store.getState().cancel();
  await cancelled;
  expect(store.getState()).toMatchObject({
    loaded: undefined,
    progress: undefined,
    failure: undefined,
  });

  void draft();
  await jest.advanceTimersByTimeAsync(1000);
  expect(load).toHaveBeenCalledTimes(1);
  await jest.runAllTimersAsync();
  expect(drafted).toHaveBeenCalledTimes(1);
  expect(first.release).toHaveBeenCalledTimes(1);
});

test('a draft that is cancelled at any moment before it is handed over never is', async () => {
  startWith(async () => standInModel());
  for (let turns = 0; drafted.mock.calls.length === 0; turns += 1) {
    const attempt = draft();
    for (let turn = 0; turn < turns; turn += 1) await Promise.resolve();
    const handedOver = drafted.mock.calls.length;
    store.getState().cancel();
    await attempt;
    await jest.runAllTimersAsync();
    expect(drafted).toHaveBeenCalledTimes(handedOver);
    expect(store.getState()).toMatchObject({ progress: undefined, failure: undefined });
  }
});

test('trying again replaces an engine that would not load, has broken or is stuck', async () => {
  const load = jest
    .fn()
    .mockRejectedValueOnce(new Error('No memory'))
    .mockResolvedValueOnce(standInModel('broken'))
    .mockResolvedValueOnce(standInModel('silent'))
    .mockResolvedValue(standInModel());
  startWith(load);
  const failures = [];
  for (let turn = 0; turn < 4; turn += 1) {
    void draft();
    await jest.runAllTimersAsync();
    failures.push(store.getState().failure);
  }
  expect(failures).toEqual(['loading', 'drafting', 'drafting', undefined]);
});

test('an engine that only gave a poor reply is kept for the next try', async () => {
  const load = jest.fn().mockResolvedValue(standInModel('garbage'));
  startWith(load);
  await draft();
  await draft();
  expect(drafted).not.toHaveBeenCalled();
  expect(load).toHaveBeenCalledTimes(1);
});
