import { useServices } from '@/contexts/ServicesContext';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { showToast } from '@/stores/overlays';
import type { Person } from '@/types/account';
import { showFailure } from '../showFailure';
import { useTranslate } from '../useTranslate';
import { useContactBook } from './useContactBook';

/** Makes a linked contact of a member. `saved` is the contact that has their address already. */
export function useSaveAsContact({ displayName: name, email, companyName }: Person) {
  const t = useTranslate();
  const { api } = useServices();
  const { put } = useWorkspace().contacts;
  const saved = useContactBook().data?.contacts.find((contact) => contact.email === email);

  async function save() {
    try {
      put(await api.contacts.create.mutate({ type: 'person', name, email, orgName: companyName, linkEnabled: true }));
      showToast({ tone: 'good', message: t('contacts.colleagues.added', { name }) });
    } catch (error) {
      showFailure(error);
    }
  }

  return { saved, save };
}
