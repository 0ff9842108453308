import { useEffect } from 'react';

import { updateSettings } from '@/features/store/settings';
import { onForeground } from '@/utils/lifecycle';

import { device } from './device/device';
import { followAppState } from './device/inFront';

function probe(): void {
  void updateSettings({ aiAvailable: device.canRunModel() });
}

/**
 * Keeps `aiAvailable` true to the device, since Apple Intelligence can be switched while the app is
 * away, and follows whether a model may be loaded just now.
 */
export function useAiAvailability(): void {
  useEffect(probe, []);
  useEffect(() => onForeground(probe), []);
  useEffect(followAppState, []);
}
