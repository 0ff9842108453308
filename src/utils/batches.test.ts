import { inBatches } from './batches';

test('a failure is thrown once its batch has settled, and no later batch starts', async () => {
  const finished: number[] = [];
  const items = Array.from({ length: 120 }, (_, index) => index);
  const work = inBatches(items, async (item) => {
    if (item === 0) throw new Error('Disk full');
    await new Promise((resolve) => setTimeout(resolve));
    finished.push(item);
  });
  await expect(work).rejects.toThrow('Disk full');
  expect(finished).toEqual(items.slice(1, 50));
});
