import { useRouter } from 'expo-router';
import { useServices } from '@/contexts/ServicesContext';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { askToConfirm } from '@/stores/overlays';
import { useTranslate } from '../useTranslate';

/** Signs out after asking, and says so when that would discard unsent messages. */
export function useSignOut({ staysOnPage = false } = {}) {
  const t = useTranslate();
  const router = useRouter();
  const { account } = useServices();
  const { chat } = useWorkspace();

  return async () => {
    const count = chat.queue.store.getState().messages.length;
    const confirmed = await askToConfirm({
      title: t('account.signOut.question'),
      message: count > 0 ? t('account.signOut.unsent', { count }) : t('account.signOut.effect'),
      confirmLabel: t('account.signOut.action'),
      destructive: true,
    });
    if (!confirmed) return;
    // The next sign-in leads to Home, not to where this person left off.
    if (!staysOnPage) router.navigate('/');
    await account.signOut();
  };
}
