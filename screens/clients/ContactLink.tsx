import { ContactAvatar } from '@/components/contacts/ContactAvatar';
import { Row } from '@/components/design-system/Row';
import type { Contact } from '@/types/contacts/contact';
import { summaryOf } from '../contacts/wording';

type ContactLinkProps = { contact: Contact; onPress(): void };

export function ContactLink({ contact, onPress }: ContactLinkProps) {
  return (
    <Row
      label={contact.name}
      detail={summaryOf(contact)}
      leading={<ContactAvatar contact={contact} />}
      onPress={() => onPress()}
    />
  );
}
