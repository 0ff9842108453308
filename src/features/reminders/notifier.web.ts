import type { Notifier } from './types';

/** A closed page can only be woken by a push server, and the app has none. */
export const notifier: Notifier | undefined = undefined;
