import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { useServices } from '@/contexts/ServicesContext';
import type { Translate } from '@/lib/i18n';
import { showToast } from '@/stores/overlays';
import { useStartChat } from '../chat/useStartChat';
import { showFailure } from '../showFailure';
import { useOpenInTab } from '../useOpenInTab';
import { useTranslate } from '../useTranslate';

const open = (t: Translate, url: string) =>
  void openURL(url).catch(() => showToast({ tone: 'bad', message: t('contacts.reach.noApp') }));

/** Dials an extension after a pause, and the first number of a range such as 555-0100~3. */
export function dial(t: Translate, phone: string) {
  const keys = phone
    .normalize('NFKC')
    .replace(/\(0\)|~.*/g, '')
    .replace(/ext|x|내선/i, ',');
  open(t, `tel:${keys.replace(/[^\d+*#,;]/g, '').replaceAll('#', '%23')}`);
}

/** Ways to get hold of someone. */
export function useReach() {
  const t = useTranslate();
  const openInTab = useOpenInTab();
  const { api } = useServices();
  const startChat = useStartChat();

  return {
    mail: (email: string) => open(t, `mailto:${email.split('@').map(encodeURIComponent).join('@')}`),

    async copy(text: string) {
      const wasCopied = await setStringAsync(text).catch(() => false);
      showToast({
        tone: wasCopied ? 'good' : 'bad',
        message: t(`contacts.reach.${wasCopied ? 'copied' : 'notCopied'}`),
      });
    },

    /** Looks the address up, unless the member is known. */
    async chat(email: string, knownId: string | null) {
      try {
        const userId = knownId ?? (await api.people.findByEmail.query({ email }))?.id;
        if (!userId) return showToast({ message: t('contacts.reach.notMember', { email }) });
        openInTab(`/chats/${await startChat({ memberIds: [userId] })}`);
      } catch (error) {
        showFailure(error);
      }
    },
  };
}
