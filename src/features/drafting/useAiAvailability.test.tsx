import { act, renderHook } from '@testing-library/react-native';

import { PhoneDisk } from '@test/phoneDisk';

import { useAiAvailability } from './useAiAvailability';

jest.mock('./device/device', () => ({ device: { canRunModel: () => true } }));

test('a probe whose answer cannot be saved does not try for ever', async () => {
  const disk = new PhoneDisk();
  await disk.launch();
  let writes = 0;
  disk.beforeChange = () => {
    if (++writes < 20) throw new Error('No space left');
  };
  renderHook(useAiAvailability);
  for (let turn = 0; turn < 5; turn++) await act(async () => {});
  expect(writes).toBe(1);
});
