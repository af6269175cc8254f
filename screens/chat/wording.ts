import type { Translate } from '@/lib/i18n';
import type { Person } from '@/types/account';
import type { Message } from '@/types/chat';

export const nameOf = (t: Translate, person: Person | undefined) => person?.displayName ?? t('chat.formerMember');

export const namesOf = (t: Translate, ids: string[], people: Record<string, Person>) =>
  ids.map((id) => nameOf(t, people[id])).join(', ');

/** Any message in one line. */
export function summaryOf(t: Translate, message: Message, people: Record<string, Person>) {
  const { status, notice, text, attachment, card, senderId } = message;
  if (status === 'deleted') return t('chat.message.deleted');
  if (notice) {
    const { kind, userIds = [], title = '' } = notice;
    return t(`chat.notices.${kind}`, { name: nameOf(t, people[senderId]), names: namesOf(t, userIds, people), title });
  }
  if (text) return text.replace(/\s+/g, ' ');
  if (card?.kind === 'event') return t('cards.event.summary');
  if (card) return t('cards.contact.summary', { name: card.contact.name });
  return attachment?.kind === 'file' ? attachment.name : t('chat.message.photo');
}
