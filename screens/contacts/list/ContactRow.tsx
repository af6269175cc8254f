import Link from 'lucide-react-native/icons/link';
import Phone from 'lucide-react-native/icons/phone';
import { memo } from 'react';
import { View } from 'react-native';
import { ContactAvatar } from '@/components/contacts/ContactAvatar';
import { CheckRow } from '@/components/design-system/ChoiceRows';
import { Glyph } from '@/components/design-system/Glyph';
import { IconButton } from '@/components/design-system/IconButton';
import { Row } from '@/components/design-system/Row';
import { Tag } from '@/components/design-system/Tag';
import { phonesOf } from '@/domain/contacts/details';
import { dial } from '@/hooks/contacts/useReach';
import { useTranslate } from '@/hooks/useTranslate';
import { classes } from '@/lib/classes';
import type { Contact } from '@/types/contacts/contact';
import { summaryOf } from '../wording';

type ContactRowProps = {
  contact: Contact;
  isOpen: boolean;
  /** Undefined unless several are being selected. */
  isSelected: boolean | undefined;
  onOpen(id: string): void;
  onToggle(id: string): void;
};

export const ContactRow = memo(function ContactRow({ contact, isOpen, isSelected, onOpen, onToggle }: ContactRowProps) {
  const t = useTranslate();
  const { id, name } = contact;
  const [phone] = phonesOf(contact);
  const toggle = () => onToggle(id);
  const content = {
    label: name,
    detail: summaryOf(contact),
    terse: true,
    leading: <ContactAvatar contact={contact} />,
    tag: (
      <>
        {contact.linkEnabled && <Glyph icon={Link} tone="link" size={14} />}
        {contact.shared && <Tag label={t('contacts.sharedTag')} />}
      </>
    ),
  };

  function onContextMenu(event: MouseEvent) {
    event.preventDefault();
    toggle();
  }

  if (isSelected !== undefined) return <CheckRow {...content} checked={isSelected} onChange={toggle} />;
  return (
    <View className={classes('justify-center', isOpen && 'bg-wash')}>
      <Row
        {...content}
        {...{ onContextMenu }}
        tone={isOpen ? 'link' : 'main'}
        trailing={phone ? <View className="w-7" /> : null}
        onPress={() => onOpen(id)}
        onLongPress={toggle}
      />
      {!!phone && (
        <IconButton
          icon={Phone}
          label={t('contacts.reach.callNamed', { name })}
          onPress={() => dial(t, phone)}
          className="absolute right-2"
        />
      )}
    </View>
  );
});
