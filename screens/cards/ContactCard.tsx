import { useMutation } from '@tanstack/react-query';
import BookUser from 'lucide-react-native/icons/book-user';
import { View } from 'react-native';
import { AppText } from '@/components/design-system/AppText';
import { Button } from '@/components/design-system/Button';
import { IconDisc } from '@/components/design-system/IconDisc';
import { Row } from '@/components/design-system/Row';
import { Tag } from '@/components/design-system/Tag';
import { useServices } from '@/contexts/ServicesContext';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { cardFieldsOf, cardOf } from '@/domain/cards';
import { useDuplicateOf } from '@/hooks/cards/useDuplicateOf';
import { showFailure } from '@/hooks/showFailure';
import { useOpenInTab } from '@/hooks/useOpenInTab';
import { useTranslate } from '@/hooks/useTranslate';
import type { CardContact } from '@/types/cards';
import { labelOf } from '../contacts/wording';
import { fieldText } from './fieldText';

function Saving({ contact }: { contact: CardContact }) {
  const t = useTranslate();
  const open = useOpenInTab();
  const { api } = useServices();
  const { put } = useWorkspace().contacts;
  const { duplicate, isLoading } = useDuplicateOf(contact);
  const saving = useMutation({
    mutationFn: () => api.contacts.create.mutate(contact),
    onSuccess: (saved) => put(saved),
    onError: showFailure,
  });

  if (saving.data)
    return (
      <Button kind="outlined" label={t('cards.contact.open')} onPress={() => open(`/contacts/${saving.data.id}`)} />
    );
  return (
    <>
      {duplicate && (
        <View className="flex-row items-center gap-2">
          <Tag tone="external" label={t('cards.contact.duplicate')} />
          <AppText variant="detail" tone="secondary" className="flex-1">
            {t(`cards.contact.same.${duplicate.by}`, { name: duplicate.name })}
          </AppText>
        </View>
      )}
      <Button
        kind={duplicate ? 'outlined' : 'filled'}
        label={t(duplicate ? 'cards.contact.saveAnyway' : 'cards.contact.save')}
        disabled={isLoading}
        busy={saving.isPending}
        onPress={() => saving.mutate()}
      />
    </>
  );
}

type ContactCardProps = { contact: CardContact; isOwn: boolean };

export function ContactCard({ contact, isOwn }: ContactCardProps) {
  const t = useTranslate();
  return (
    <>
      <Row
        label={contact.name}
        detail={t(`contactFields.types.${contact.type}`)}
        leading={<IconDisc icon={BookUser} />}
      />
      {cardFieldsOf(contact).map((field) => (
        <View key={field} className="px-4 pb-3">
          <AppText variant="caption" tone="quiet">
            {labelOf(t, field, contact.type)}
          </AppText>
          <AppText selectable>{fieldText(contact, field)}</AppText>
        </View>
      ))}
      {!isOwn && (
        <View className="gap-2 px-3 pb-3">
          <Saving contact={cardOf(contact)} />
        </View>
      )}
    </>
  );
}
