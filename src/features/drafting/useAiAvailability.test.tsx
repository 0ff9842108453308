import { renderHook } from '@testing-library/react-native';

import { useSetting } from '@/features/store/settings';
import { PhoneDisk } from '@test/phoneDisk';

import { useAiAvailability } from './useAiAvailability';

jest.mock('./device/device', () => ({ device: { canRunModel: () => true } }));

test('a device that can run a model offers one, even with its disk full', async () => {
  const disk = new PhoneDisk();
  await disk.launch();
  disk.beforeChange = () => {
    throw new Error('No space left');
  };
  const { result } = renderHook(() => useSetting('aiAvailable'));
  expect(result.current).toBe(false);
  renderHook(useAiAvailability);
  expect(result.current).toBe(true);
});
