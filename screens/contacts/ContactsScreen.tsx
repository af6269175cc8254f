import BookUser from 'lucide-react-native/icons/book-user';
import { EmptyState } from '@/components/design-system/EmptyState';
import { Screen } from '@/components/design-system/Screen';
import { useIsWide } from '@/hooks/useIsWide';
import { useTranslate } from '@/hooks/useTranslate';
import { ContactList } from './list/ContactList';

export function ContactsScreen() {
  const t = useTranslate();
  const isBesideList = useIsWide();
  if (!isBesideList)
    return (
      <Screen>
        <ContactList />
      </Screen>
    );
  return (
    <Screen>
      <EmptyState icon={BookUser} title={t('contacts.noneOpen.title')} message={t('contacts.noneOpen.message')} />
    </Screen>
  );
}
