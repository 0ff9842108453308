import type * as Real from 'expo-notifications';
import { Platform } from 'react-native';

// Stands in for expo-notifications, following its source and each platform's documented limits.

const { AndroidImportance } = jest.requireActual<typeof Real>(
  'expo-notifications/build/NotificationChannelManager.types',
);
const { SchedulableTriggerInputTypes } = jest.requireActual<typeof Real>(
  'expo-notifications/build/Notifications.types',
);

const IOS_PENDING_LIMIT = 64;

interface Pending {
  request: Real.NotificationRequest;
  /** When the system will fire it. A force stop on Android clears this and keeps the request. */
  alarm: number | undefined;
}

function freshDevice() {
  return {
    permission: 'undetermined' as 'undetermined' | 'granted' | 'denied',
    /** What the user will answer to the prompt. */
    willAllow: true,
    prompts: 0,
    broken: false,
    scheduleCalls: 0,
    channels: new Set<string>(),
    pending: new Map<string, Pending>(),
    delivered: new Map<string, Real.Notification>(),
    lastResponse: null as Real.NotificationResponse | null,
    listeners: new Set<(response: Real.NotificationResponse) => void>(),
  };
}

export const device = freshDevice();

export function resetDevice(changes: Partial<typeof device> = {}): void {
  Object.assign(device, freshDevice(), changes);
}

/** When each reminder will fire, by its id. */
export function alarms(): Record<string, Date | undefined> {
  return Object.fromEntries(
    [...device.pending].map(([id, { alarm }]) => [id, alarm ? new Date(alarm) : undefined]),
  );
}

export function deliver(id: string): Real.Notification {
  const notification = { date: Date.now(), request: device.pending.get(id)!.request };
  device.pending.delete(id);
  device.delivered.set(id, notification);
  return notification;
}

export function tap(notification: Real.Notification): void {
  const response = { notification, actionIdentifier: 'expo.modules.notifications.actions.DEFAULT' };
  device.delivered.delete(notification.request.identifier);
  device.lastResponse = response;
  device.listeners.forEach((listener) => listener(response));
}

async function getPermissionsAsync(): Promise<Real.NotificationPermissionsStatus> {
  const { permission } = device;
  // Android 13 reports notifications that are not yet enabled as denied.
  const status = Platform.OS === 'android' && permission !== 'granted' ? 'denied' : permission;
  return {
    status: status as Real.PermissionStatus,
    granted: permission === 'granted',
    canAskAgain: permission !== 'denied',
    expires: 'never',
  };
}

function triggerAsReadBack(at: number, channelId: string | undefined): Real.NotificationTrigger {
  const trigger =
    Platform.OS === 'ios'
      ? { type: 'timeInterval', seconds: (at - Date.now()) / 1000, repeats: false }
      : { type: 'date', value: at, repeats: false, channelId };
  return trigger as Real.NotificationTrigger;
}

export const library = {
  AndroidImportance,
  SchedulableTriggerInputTypes,
  getPermissionsAsync,
  setNotificationHandler: () => undefined,

  async requestPermissionsAsync() {
    if (device.broken) throw new Error('The notification service is not available');
    const canPrompt = Platform.OS === 'ios' || device.channels.size > 0;
    if (device.permission === 'undetermined' && canPrompt) {
      device.prompts++;
      device.permission = device.willAllow ? 'granted' : 'denied';
    }
    return getPermissionsAsync();
  },

  async setNotificationChannelAsync(id) {
    device.channels.add(id);
    return null;
  },

  async scheduleNotificationAsync({ identifier = 'random', content, trigger }) {
    device.scheduleCalls++;
    if (device.broken) throw new Error('Failed to schedule notification');
    const { date, channelId } = trigger as Real.DateTriggerInput;
    const alarm = Number(date);
    if (alarm <= Date.now()) throw new Error('time interval must be greater than 0');
    if (Platform.OS === 'android' && !device.channels.has(channelId ?? '')) {
      throw new Error('No such channel');
    }
    const full = Platform.OS === 'ios' && device.pending.size >= IOS_PENDING_LIMIT;
    if (full && !device.pending.has(identifier)) return identifier;
    const request = {
      identifier,
      content: JSON.parse(JSON.stringify(content)),
      trigger: triggerAsReadBack(alarm, channelId),
    };
    device.pending.set(identifier, { request, alarm });
    return identifier;
  },

  getAllScheduledNotificationsAsync: async () =>
    [...device.pending.values()].map(({ request }) => request),
  cancelScheduledNotificationAsync: async (id) => void device.pending.delete(id),
  getPresentedNotificationsAsync: async () => [...device.delivered.values()],
  dismissNotificationAsync: async (id) => void device.delivered.delete(id),
  getLastNotificationResponse: () => device.lastResponse,
  clearLastNotificationResponse: () => void (device.lastResponse = null),

  addNotificationResponseReceivedListener(listener) {
    device.listeners.add(listener);
    return { remove: () => void device.listeners.delete(listener) };
  },
} satisfies Partial<typeof Real>;
