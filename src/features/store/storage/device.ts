import { isRunningInExpoGo } from 'expo';

import { SAFETY_COPY_POLICY } from '../repository/copyPolicy';
import { UnsupportedHost, type OpenDeviceStorage } from './keyValue';
import { openMmkv } from './mmkv';
import { withSafetyCopy } from './safetyCopy';

export const openDeviceStorage: OpenDeviceStorage = async () => {
  if (isRunningInExpoGo()) {
    throw new UnsupportedHost(
      'Expo Go lacks the storage that this app uses. Make a development build with "npm run ios" or "npm run android".',
    );
  }
  return withSafetyCopy(openMmkv('journal'), openMmkv('journal-safety-copy'), SAFETY_COPY_POLICY);
};
