import type { Device } from '@/lib/device/Device';
import type { Account } from './account/Account';

/**
 * Ties what can alert on this device to the sign-in. Any sign-out ends it, whatever is on screen, and closing the app
 * does not. A device that refuses one of these calls must hold up neither signing in nor signing out.
 */
export function tieAlertsToSignIn({ push, reminders }: Device, { store }: Account) {
  async function follow(userId: string | undefined, previousId?: string) {
    if (userId === previousId) return;
    if (previousId) await Promise.allSettled([push?.unregister(), reminders.clear()]);
    if (userId) await Promise.allSettled([push?.register()]);
  }

  void follow(store.getState().user?.id);
  return store.subscribe(({ user }, previous) => void follow(user?.id, previous.user?.id));
}
