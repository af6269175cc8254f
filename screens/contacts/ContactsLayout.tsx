import { SplitStack } from '@/components/SplitStack';
import { ContactList } from './list/ContactList';

export function ContactsLayout() {
  return <SplitStack list={<ContactList />} />;
}
