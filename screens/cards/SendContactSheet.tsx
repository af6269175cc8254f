import { useMutation } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { View } from 'react-native';
import { ContactAvatar } from '@/components/contacts/ContactAvatar';
import { ActionPair } from '@/components/design-system/ActionPair';
import { Banner } from '@/components/design-system/Banner';
import { CheckRow } from '@/components/design-system/ChoiceRows';
import { Row } from '@/components/design-system/Row';
import { Sheet } from '@/components/design-system/Sheet';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { cardFieldsOf, cardOf } from '@/domain/cards';
import { useAttempt } from '@/hooks/useAttempt';
import { useTranslate } from '@/hooks/useTranslate';
import type { Contact } from '@/types/contacts/contact';
import { ContactChooser } from '../clients/ContactChooser';
import { labelOf } from '../contacts/wording';
import { fieldText } from './fieldText';

type SendContactSheetProps = { roomId: string; onClose(): void };

function FieldChoice({ contact, roomId, onClose }: SendContactSheetProps & { contact: Contact }) {
  const t = useTranslate();
  const { queue } = useWorkspace().chat;
  const attempt = useAttempt();
  const fields = cardFieldsOf(contact);
  const [ticked, setTicked] = useState(fields);
  const sending = useMutation({
    mutationFn: () =>
      attempt(queue.enqueue({ roomId, extras: { card: { kind: 'contact', contact: cardOf(contact, ticked) } } })),
    onSuccess: (isQueued) => isQueued && onClose(),
  });
  const action = { label: t('chat.composer.send'), busy: sending.isPending, onPress: () => sending.mutate() };

  return (
    <Sheet
      title={t('cards.contact.choose')}
      onClose={onClose}
      footer={<ActionPair onCancel={onClose} action={action} />}
    >
      <View className="px-4 pb-1">
        <Banner tone="link" icon={Lock} message={t('cards.contact.whatGoes')} />
      </View>
      <Row
        label={contact.name}
        detail={t(`contactFields.types.${contact.type}`)}
        leading={<ContactAvatar contact={contact} />}
      />
      {fields.map((field) => (
        <CheckRow
          key={field}
          label={labelOf(t, field, contact.type)}
          detail={fieldText(contact, field)}
          checked={ticked.includes(field)}
          onChange={(checked) => setTicked(checked ? [...ticked, field] : ticked.filter((other) => other !== field))}
        />
      ))}
    </Sheet>
  );
}

/** Picks a contact, then shows exactly what of it will be sent. */
export function SendContactSheet(props: SendContactSheetProps) {
  const t = useTranslate();
  const [contact, setContact] = useState<Contact>();
  if (contact) return <FieldChoice contact={contact} {...props} />;
  return (
    <ContactChooser
      title={t('cards.contact.choose')}
      whenNone={t('cards.contact.none')}
      onChoose={setContact}
      onClose={props.onClose}
    />
  );
}
