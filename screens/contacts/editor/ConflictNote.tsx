import { ChangesNote } from '@/components/form/ChangesNote';
import { useTranslate } from '@/hooks/useTranslate';
import type { ContactField, ContactType } from '@/types/contacts/details';
import { labelOf } from '../wording';
import type { ContactValues } from './useContactForm';

const EXCERPT_LENGTH = 120;

type ConflictNoteProps = { changes: Partial<ContactValues>; type: ContactType };

/** What someone else saved while this form was open. */
export function ConflictNote({ changes, type }: ConflictNoteProps) {
  const t = useTranslate();
  const { type: newType, shared, linkEnabled, groupIds, ...fields } = changes;
  const excerpt = (text: string) => (text.length > EXCERPT_LENGTH ? `${text.slice(0, EXCERPT_LENGTH)}…` : text || '—');
  const onOrOff = (isOn: boolean) => t(isOn ? 'contacts.editor.on' : 'contacts.editor.off');

  const lines = [
    t('contacts.editor.conflict'),
    newType && `${t('contactFields.type')}: ${t(`contactFields.types.${newType}`)}`,
    ...Object.entries(fields).map(
      ([field, value]) => `${labelOf(t, field as ContactField, type)}: ${excerpt([value].flat().join(', '))}`,
    ),
    linkEnabled !== undefined && `${t('contacts.link.toggle')}: ${onOrOff(linkEnabled)}`,
    shared !== undefined && `${t('contacts.sharing.share')}: ${onOrOff(shared)}`,
  ];
  return <ChangesNote lines={lines} />;
}
