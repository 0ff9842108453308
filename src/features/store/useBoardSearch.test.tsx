import { act, renderHook, waitFor } from '@testing-library/react-native';

import { boardOf } from '@test/builders';
import { PhoneDisk } from '@test/phoneDisk';

import { onFailure } from './failures';
import { pageKeyOf } from './repository/textPages';
import { useJournalState } from './state';
import { useBoardSearch } from './useBoardSearch';

test('a search that could not read every board says so, and finds what it can', async () => {
  const evidence = [{ title: 'Wet plaster' }];
  const [sound, unreadable] = [1, 2].map(() => boardOf({ A: '+' }, { evidence }));
  const disk = new PhoneDisk({ boards: [sound, unreadable] });
  await disk.launch();
  const stored = new Map(disk.main);
  jest.spyOn(disk.main, 'get').mockImplementation((key) => {
    if (key === pageKeyOf(unreadable.id) || key.endsWith(unreadable.id)) throw new Error('Busy');
    return stored.get(key);
  });
  const told = jest.fn();
  onFailure(told);

  const { summaries } = useJournalState.getState();
  const { result, rerender } = renderHook(
    (query: string) => useBoardSearch(summaries, query, true),
    { initialProps: '' },
  );
  await act(() => new Promise((read) => setTimeout(read)));
  expect(told).not.toHaveBeenCalled();
  rerender('plaster');
  await waitFor(() => expect(result.current.complete).toBe(true));
  expect(result.current.found).toMatchObject([{ id: sound.id }]);
  expect(told.mock.calls).toEqual([[expect.stringMatching('some may be missing')]]);
});
