import { useEffect, useLayoutEffect } from 'react';

import { setAiAvailable } from '@/features/store/journal';
import { onForeground } from '@/utils/lifecycle';

import { device } from './device/device';
import { followAppState } from './device/inFront';

function probe(): void {
  setAiAvailable(device.canRunModel());
}

/**
 * Keeps `aiAvailable` true to the device, since Apple Intelligence can be switched while the app is
 * away, and follows whether a model may be loaded just now.
 */
export function useAiAvailability(): void {
  // Before the first paint, so that no screen shifts to make room for what it allows.
  useLayoutEffect(probe, []);
  useEffect(() => onForeground(probe), []);
  useEffect(followAppState, []);
}
