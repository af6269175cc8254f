import { CONTACT_LIMITS } from '@/constants/contacts';
import type { ErrorCode } from '@/constants/translations/errors';
import { useServices } from '@/contexts/ServicesContext';
import { useUser, useWorkspace } from '@/contexts/WorkspaceContext';
import { mayEditContact } from '@/domain/contacts/details';
import { inBatches } from '@/domain/lists';
import { showToast } from '@/stores/overlays';
import type { Contact, ContactGroup } from '@/types/contacts/contact';
import { showFailure } from '../showFailure';
import { useTranslate } from '../useTranslate';

type Action = {
  done: 'deleted' | 'restored' | 'shared' | 'madePrivate' | 'grouped' | 'ungrouped';
  call(ids: string[]): Promise<unknown>;
  /** The action passes over the contacts that its rule does not allow, and says why. */
  rule?: { allows(contact: Contact): boolean; whyNot: ErrorCode };
  undo?: Action;
};

/** What can be done to one contact or many. Each tells the user how it went, and resolves with whether it worked. */
export function useContactActions() {
  const t = useTranslate();
  const user = useUser();
  const { api } = useServices();
  const { refresh } = useWorkspace().contacts;

  async function apply(contacts: Contact[], { done, call, rule, undo }: Action) {
    const allowed = rule ? contacts.filter(rule.allows) : contacts;
    const whyNotAll = rule && allowed.length < contacts.length ? t(`errors.${rule.whyNot}`) : '';
    if (allowed.length === 0) {
      showToast({ tone: 'bad', message: whyNotAll });
      return false;
    }
    try {
      for (const batch of inBatches(allowed, CONTACT_LIMITS.idsPerCall)) await call(batch.map(({ id }) => id));
      showToast({
        tone: 'good',
        message: [t(`contacts.done.${done}`, { count: allowed.length }), whyNotAll].filter(Boolean).join('. '),
        action: undo && { label: t('common.undo'), onPress: () => void apply(allowed, undo) },
      });
      return true;
    } catch (error) {
      showFailure(error);
      return false;
    } finally {
      void refresh();
    }
  }

  return {
    remove: (contacts: Contact[]) =>
      apply(contacts, {
        done: 'deleted',
        call: (ids) => api.contacts.delete.mutate({ ids }),
        rule: { allows: (contact) => mayEditContact(user, contact), whyNot: 'contact_not_editable' },
        undo: { done: 'restored', call: (ids) => api.contacts.restore.mutate({ ids }) },
      }),
    share: (contacts: Contact[], shared: boolean) =>
      apply(contacts, {
        done: shared ? 'shared' : 'madePrivate',
        call: (ids) => api.contacts.share.mutate({ ids, shared }),
        rule: {
          allows: (contact) => contact.ownerId === user.id || contact.shared === shared,
          whyNot: 'contact_not_owned',
        },
      }),
    addTo: ({ id: groupId, scope }: ContactGroup, contacts: Contact[]) =>
      apply(contacts, {
        done: 'grouped',
        call: (ids) => api.contactGroups.add.mutate({ groupId, ids }),
        rule: { allows: ({ shared }) => shared || scope === 'personal', whyNot: 'contact_not_shared' },
      }),
    removeFrom: ({ id: groupId }: ContactGroup, contacts: Contact[]) =>
      apply(contacts, { done: 'ungrouped', call: (ids) => api.contactGroups.remove.mutate({ groupId, ids }) }),
  };
}
