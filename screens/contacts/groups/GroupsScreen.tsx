import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Tags from 'lucide-react-native/icons/tags';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { View } from 'react-native';
import { CompactBar } from '@/components/design-system/CompactBar';
import { EmptyState } from '@/components/design-system/EmptyState';
import { IconButton } from '@/components/design-system/IconButton';
import { Row } from '@/components/design-system/Row';
import { RowGroup } from '@/components/design-system/RowGroup';
import { Screen, ScreenBody } from '@/components/design-system/Screen';
import { PaneOfflineBanner } from '@/components/OfflineBanner';
import { useServices } from '@/contexts/ServicesContext';
import { useUser, useWorkspace } from '@/contexts/WorkspaceContext';
import { mayManageGroup } from '@/domain/contacts/details';
import { useContactBook } from '@/hooks/contacts/useContactBook';
import { showFailure } from '@/hooks/showFailure';
import { useGoBack } from '@/hooks/useGoBack';
import { useTranslate } from '@/hooks/useTranslate';
import { askToConfirm } from '@/stores/overlays';
import { contactGroupSchema, type ContactGroup } from '@/types/contacts/contact';
import { Awaiting } from '../Awaiting';
import { GroupSheet } from './GroupSheet';

export function GroupsScreen() {
  const t = useTranslate();
  const user = useUser();
  const { api } = useServices();
  const { refresh } = useWorkspace().contacts;
  const goBack = useGoBack('/contacts');
  const book = useContactBook();
  const { contacts = [], groups = [] } = book.data ?? {};
  const [sheet, setSheet] = useState<{ group?: ContactGroup } | null>(null);
  const create = { icon: Plus, label: t('contacts.groups.new'), onPress: () => setSheet({}) };

  async function confirmDeletion({ id, name }: ContactGroup) {
    const question = {
      title: t('contacts.groups.deleteQuestion', { name }),
      message: t('contacts.groups.contactsStay'),
    };
    if (!(await askToConfirm({ ...question, confirmLabel: t('common.delete'), destructive: true }))) return;
    await api.contactGroups.delete.mutate({ id }).then(refresh, showFailure);
  }

  function renderGroup(group: ContactGroup) {
    const { id, name } = group;
    const count = contacts.filter(({ groupIds }) => groupIds.includes(id)).length;
    const buttons = mayManageGroup(user, group) && (
      <View className="-mr-2 flex-row">
        <IconButton
          icon={Pencil}
          label={t('contacts.groups.renameNamed', { name })}
          onPress={() => setSheet({ group })}
        />
        <IconButton
          icon={Trash}
          tone="bad"
          label={t('contacts.groups.deleteNamed', { name })}
          onPress={() => confirmDeletion(group)}
        />
      </View>
    );
    return <Row key={id} label={name} detail={t('contacts.count', { count })} trailing={buttons} />;
  }

  function renderGroups() {
    if (!book.data) return <Awaiting query={book} />;
    if (groups.length === 0)
      return (
        <EmptyState
          icon={Tags}
          title={t('contacts.groups.emptyTitle')}
          message={t('contacts.groups.emptyMessage')}
          action={create}
        />
      );
    return (
      <ScreenBody>
        {contactGroupSchema.shape.scope.options.map((scope) => (
          <RowGroup key={scope} label={t(`contacts.groups.${scope}`)}>
            {groups.filter((group) => group.scope === scope).map(renderGroup)}
          </RowGroup>
        ))}
      </ScreenBody>
    );
  }

  return (
    <Screen>
      <CompactBar
        title={t('contactFields.groups')}
        onBack={goBack}
        actions={groups.length > 0 && <IconButton {...create} />}
      />
      <PaneOfflineBanner />
      {renderGroups()}
      {sheet && <GroupSheet group={sheet.group} onClose={() => setSheet(null)} />}
    </Screen>
  );
}
