import { act, render } from '@testing-library/react-native';
import { memo } from 'react';
import { create } from 'zustand';

import { countRenders } from './countRenders';

test('only the components that render again are counted', async () => {
  const useCount = create(() => 0);
  const Still = memo(function Still() {
    return null;
  });
  const Child = () => null;
  const Follower = () => [<Still key="still" />, <Child key={useCount()} />];
  const Root = () => <Follower />;
  expect(await countRenders(() => render(<Root />))).toEqual([
    'Root',
    'Follower',
    'Still',
    'Child',
  ]);
  expect(await countRenders(() => act(() => useCount.setState(1)))).toEqual(['Follower', 'Child']);
});
