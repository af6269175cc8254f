import { showToast } from '@/stores/overlays';
import { useTranslate } from '../useTranslate';

/** For an action with no form to show its failure in: that comes as a toast. Resolves with whether it worked. */
export function useAttempt() {
  const t = useTranslate();
  return (action: Promise<unknown>) =>
    action.then(
      () => true,
      (error: unknown) => {
        showToast({ tone: 'bad', message: t.failure(error) });
        return false;
      },
    );
}
