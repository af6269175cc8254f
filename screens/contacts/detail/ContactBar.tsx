import { useRouter } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileDown from 'lucide-react-native/icons/file-down';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { CompactBar } from '@/components/design-system/CompactBar';
import { IconButton } from '@/components/design-system/IconButton';
import { MenuSheet } from '@/components/design-system/MenuSheet';
import { useUser } from '@/contexts/WorkspaceContext';
import { mayEditContact } from '@/domain/contacts/details';
import { useContactActions } from '@/hooks/contacts/useContactActions';
import { useGoBack } from '@/hooks/useGoBack';
import { useTranslate } from '@/hooks/useTranslate';
import type { Contact } from '@/types/contacts/contact';
import { ExportSheet } from '../transfer/ExportSheet';

type ContactBarProps = { contact: Contact };

export function ContactBar({ contact }: ContactBarProps) {
  const t = useTranslate();
  const router = useRouter();
  const goBack = useGoBack('/contacts');
  const mayEdit = mayEditContact(useUser(), contact);
  const { remove } = useContactActions();
  const [sheet, setSheet] = useState<'menu' | 'export' | null>(null);

  async function removeAndLeave() {
    if (await remove([contact])) goBack();
  }

  const actions = (
    <>
      {mayEdit && (
        <IconButton
          icon={Pencil}
          label={t('common.edit')}
          onPress={() => router.push(`/contacts/${contact.id}/edit`)}
        />
      )}
      <IconButton icon={Ellipsis} label={t('common.moreActions')} onPress={() => setSheet('menu')} />
    </>
  );

  return (
    <>
      <CompactBar title="" onBack={goBack} actions={actions} />
      {sheet === 'menu' && (
        <MenuSheet
          title={contact.name}
          onClose={() => setSheet(null)}
          items={[
            { icon: FileDown, label: t('contacts.file.export'), onPress: () => setSheet('export') },
            mayEdit && { icon: Trash, label: t('common.delete'), destructive: true, onPress: removeAndLeave },
          ]}
        />
      )}
      {sheet === 'export' && <ExportSheet contacts={[contact]} onClose={() => setSheet(null)} />}
    </>
  );
}
