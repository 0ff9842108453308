import type { Plan } from './plan';
import type { Notifier, Permission } from './types';

/**
 * Makes the device agree with the plan, touching only what differs. `rearm` schedules everything
 * afresh: a force stop on Android clears the alarms but not the list that reports them.
 */
export async function reconcile(
  notifier: Notifier,
  plan: Plan,
  rearm: boolean,
): Promise<Permission> {
  const [permission, pending, delivered] = await Promise.all([
    notifier.permission(),
    notifier.pending(),
    notifier.delivered(),
  ]);
  const wanted = permission === 'granted' ? plan.upcoming : [];

  // Cancelling comes first, to make room under the limit on pending notifications.
  for (const [id, firesAt] of pending) {
    if (!wanted.some((each) => each.id === id && each.firesAt === firesAt)) {
      await notifier.cancel(id);
    }
  }
  const missing = wanted.filter(({ id, firesAt }) => rearm || pending.get(id) !== firesAt);
  if (missing.length > 0) await notifier.schedule(missing);

  for (const id of delivered) {
    if (!plan.fired.some((each) => each.id === id)) await notifier.dismiss(id);
  }
  return permission;
}
