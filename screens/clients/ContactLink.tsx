import { ContactAvatar } from '@/components/contacts/ContactAvatar';
import { Row, type RowProps } from '@/components/design-system/Row';
import type { Contact } from '@/types/contacts/contact';
import { summaryOf } from '../contacts/wording';

type ContactLinkProps = Pick<RowProps, 'trailing'> & { contact: Contact; onPress(): void };

export function ContactLink({ contact, trailing, onPress }: ContactLinkProps) {
  return (
    <Row
      terse
      label={contact.name}
      detail={summaryOf(contact)}
      leading={<ContactAvatar contact={contact} />}
      trailing={trailing}
      onPress={() => onPress()}
    />
  );
}
