import { useLocalSearchParams } from 'expo-router';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { CompactBar } from '@/components/design-system/CompactBar';
import { EmptyState } from '@/components/design-system/EmptyState';
import { Screen } from '@/components/design-system/Screen';
import { useContactBook } from '@/hooks/contacts/useContactBook';
import { useGoBack } from '@/hooks/useGoBack';
import { useLastPresent } from '@/hooks/useLastPresent';
import { useTranslate } from '@/hooks/useTranslate';
import type { Contact } from '@/types/contacts/contact';
import { Awaiting } from './Awaiting';

type RoutedContactProps = {
  /** Goes on showing a contact that someone deletes meanwhile, so that what was typed is not lost. */
  lingers?: boolean;
  children(contact: Contact): ReactNode;
};

/** Renders the contact that the address names, once the book has it. */
export function RoutedContact({ lingers, children }: RoutedContactProps) {
  const t = useTranslate();
  const goBack = useGoBack('/contacts');
  const book = useContactBook();
  const { contactId } = useLocalSearchParams<{ contactId: string }>();
  const current = book.data?.contacts.find(({ id }) => id === contactId);
  const last = useLastPresent(current ?? null);
  const contact = lingers && last?.id === contactId ? last : current;

  if (contact) return children(contact);
  return (
    <Screen>
      <CompactBar title="" onBack={goBack} />
      {book.data && !book.isFetching ? (
        <EmptyState icon={UserX} title={t('contacts.detail.missing')} message={t('errors.not_found')} />
      ) : (
        <Awaiting query={book} />
      )}
    </Screen>
  );
}
