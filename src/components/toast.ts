import Toast from 'react-native-toast-message';

import { announceOnPhone } from './platform/announce';

const READING_MS_PER_CHARACTER = 50;
const LEAST_MS = { success: 2000, error: 5000 };

export type ToastTone = keyof typeof LEAST_MS;

export function showToast(message: string, tone: ToastTone = 'success'): void {
  const visibilityTime = LEAST_MS[tone] + message.length * READING_MS_PER_CHARACTER;
  Toast.show({ type: tone, text1: message, visibilityTime });
  announceOnPhone(message);
}
