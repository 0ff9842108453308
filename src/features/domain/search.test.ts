import { boardOf } from '@test/builders';
import fc from 'fast-check';

import { createSearch } from './search';
import { summarise } from './summary';

test('search finds every word in the title, question and hypotheses, whatever the case or accents', () => {
  const found = summarise(boardOf({ 'Stay put': '' }, { title: 'São Bento', question: 'Move?' }));
  const other = summarise(boardOf({ 'Stay put': '' }, { title: 'São Bento' }));
  const search = createSearch([other, found]);
  expect(search(' STAY sao move')).toEqual([found]);
  expect(search('sta')).toEqual([other, found]);
  expect(search(' ')).toEqual([other, found]);
});

test('what was typed before never changes what a query finds', () => {
  const titles = ['a', 'b', 'ab', 'ba', 'aa b', 'bb a', 'ab ba', 'aab', 'abb'];
  const summaries = titles.map((title) => ({ ...summarise(boardOf({})), searchText: title }));
  const query = fc.string({ unit: fc.constantFrom('a', 'b', ' '), maxLength: 5 });
  fc.assert(
    fc.property(fc.array(query, { minLength: 20, maxLength: 40 }), (queries) => {
      const search = createSearch(summaries);
      for (const typed of queries) {
        expect(search(typed).map(({ searchText }) => searchText)).toEqual(
          titles.filter((title) => typed.split(' ').every((word) => title.includes(word))),
        );
      }
    }),
  );
});
