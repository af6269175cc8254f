import { useServices } from '@/contexts/ServicesContext';
import { askToConfirm, showToast } from '@/stores/overlays';
import type { Unmailed } from '@/types/calendar';
import { showFailure } from '../showFailure';
import { useTranslate } from '../useTranslate';

/** Says whose mail did not go out, and offers to send it again for as long as any fails. */
export function useOfferResend() {
  const t = useTranslate();
  const { api } = useServices();

  return async function offerResend(unmailed: Unmailed | null): Promise<void> {
    if (!unmailed) return;
    const message = t('calendar.unmailed.message', { names: unmailed.names.join(', ') });
    if (!(await askToConfirm({ title: t('calendar.unmailed.title'), message, confirmLabel: t('common.resend') })))
      return;

    const outcome = await api.events.resendMail.mutate({ ticket: unmailed.ticket }).catch((error: unknown) => {
      showFailure(error);
      return { unmailed };
    });
    if (outcome.unmailed) return offerResend(outcome.unmailed);
    showToast({ tone: 'good', message: t('calendar.unmailed.sent') });
  };
}
