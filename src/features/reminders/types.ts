import type { Reminder } from './plan';

/** `askable` can still show the system's prompt; `blocked` changes only in the system's settings. */
export type Permission = 'granted' | 'askable' | 'blocked';

/** The device's local notifications. */
export interface Notifier {
  permission(): Promise<Permission>;
  askPermission(): Promise<void>;
  /** When each pending notification fires, by its id. */
  pending(): Promise<Map<string, unknown>>;
  /** Replaces a pending reminder with the same id. */
  schedule(reminders: Reminder[]): Promise<void>;
  cancel(id: string): Promise<void>;
  /** The ids of those on show in the notification centre. */
  delivered(): Promise<string[]>;
  dismiss(id: string): Promise<void>;
  /** Hears each tap on a reminder, including the one that launched the app. */
  onTap(listener: (boardId: string) => void): () => void;
}
