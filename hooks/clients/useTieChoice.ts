import { askToConfirm } from '@/stores/overlays';
import type { Subject } from '@/types/clients';
import type { Contact } from '@/types/contacts/contact';
import { useRoom } from '../chat/useChat';
import { useTranslate } from '../useTranslate';
import { useTie, useTying } from './useTie';

/** A tie, the ways to change it, and the words that say what tying leads to. */
export function useTieChoice(subject: Subject) {
  const t = useTranslate();
  const tie = useTying();
  const kind = useRoom(subject.id)?.type ?? subject.kind;
  const handover = kind === 'group' || kind === 'event' ? ` ${t(`clients.tie.${kind}`)}` : '';
  const effect = t('clients.tie.hidden') + handover;
  const current = useTie(subject);
  // Offline, there may be a tie that this device has not heard of.
  const withoutClient = current.isUntied ? 'clients.tie.action' : 'clients.tie.choose';
  const actionLabel = t(current.client ? 'clients.tie.change' : withoutClient);
  const change = (client: Contact | undefined) => void tie(subject, client?.id ?? null);

  async function acceptSuggested(client: Contact) {
    const title = t('clients.tie.question', { name: client.name });
    if (await askToConfirm({ title, message: effect, confirmLabel: t('clients.tie.confirm') })) change(client);
  }

  return { ...current, actionLabel, effect, change, acceptSuggested };
}
