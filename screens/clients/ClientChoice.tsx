import Building2 from 'lucide-react-native/icons/building-2';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/design-system/IconButton';
import { IconDisc } from '@/components/design-system/IconDisc';
import { Row } from '@/components/design-system/Row';
import { RowGroup } from '@/components/design-system/RowGroup';
import { useTranslate } from '@/hooks/useTranslate';
import type { Contact } from '@/types/contacts/contact';
import { ClientChooser } from './ClientChooser';
import { ContactLink } from './ContactLink';

type ClientChoiceProps = {
  client: Contact | undefined;
  /** Of the row that stands in a missing client's place. */
  actionLabel?: string;
  /** What a tie leads to. It is said wherever a client is picked. */
  effect: string;
  suggestion?: ReactNode;
  /** Without it, pressing the client changes it. */
  onOpen?(client: Contact): void;
  /** Without it, the choice is only shown. */
  onChange?(client: Contact | undefined): void;
};

export function ClientChoice({ client, actionLabel, effect, suggestion, onOpen, onChange }: ClientChoiceProps) {
  const t = useTranslate();
  const [isChoosing, setIsChoosing] = useState(false);
  const hasPencil = !!onOpen && !!onChange;
  const startChoosing = () => setIsChoosing(true);

  return (
    <>
      <RowGroup label={t('clients.client')}>
        {suggestion}
        {client && (
          <View className="flex-row items-center">
            <View className="flex-1">
              <ContactLink
                contact={client}
                trailing={hasPencil ? null : undefined}
                onPress={() => (onOpen ? onOpen(client) : startChoosing())}
              />
            </View>
            {hasPencil && (
              <IconButton
                icon={Pencil}
                tone="secondary"
                label={t('clients.tie.change')}
                className="mr-1"
                onPress={startChoosing}
              />
            )}
          </View>
        )}
        {!client && onChange && (
          <Row
            label={actionLabel ?? t('clients.tie.action')}
            leading={<IconDisc icon={Building2} />}
            onPress={startChoosing}
          />
        )}
      </RowGroup>
      {isChoosing && onChange && (
        <ClientChooser client={client} effect={effect} onChange={onChange} onClose={() => setIsChoosing(false)} />
      )}
    </>
  );
}
