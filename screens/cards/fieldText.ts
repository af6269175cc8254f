import type { CardField } from '@/domain/cards';
import { formatBusinessNumber } from '@/domain/contacts/details';
import type { CardContact } from '@/types/cards';

export function fieldText(contact: CardContact, field: CardField) {
  const text = [contact[field]].flat().join(', ');
  return field === 'businessNumber' ? formatBusinessNumber(text) : text;
}
