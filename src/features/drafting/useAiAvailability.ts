import { useEffect } from 'react';

import { updateSettings, useSetting } from '@/features/store/settings';
import { onForeground } from '@/utils/lifecycle';

import { device } from './device/device';

function probe(): void {
  void updateSettings({ aiAvailable: device.canRunModel() });
}

/** Keeps `aiAvailable` true to the device. Apple Intelligence can be switched while the app is away. */
export function useAiAvailability(): void {
  // Deleting all data resets the setting, which then needs probing again.
  const stored = useSetting('aiAvailable');
  useEffect(probe, [stored]);
  useEffect(() => onForeground(probe), []);
}
