import FileDown from 'lucide-react-native/icons/file-down';
import Lock from 'lucide-react-native/icons/lock';
import Tags from 'lucide-react-native/icons/tags';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { View } from 'react-native';
import { useContactActions } from '@/hooks/contacts/useContactActions';
import { useBackButton } from '@/hooks/useBackButton';
import { useTranslate } from '@/hooks/useTranslate';
import { askToConfirm } from '@/stores/overlays';
import type { Contact } from '@/types/contacts/contact';
import { ActionTiles } from '../ActionTiles';
import { GroupingSheet } from '../groups/GroupingSheet';
import { ExportSheet } from '../transfer/ExportSheet';

type SelectionBarProps = { contacts: Contact[]; onDone(): void };

export function SelectionBar({ contacts, onDone }: SelectionBarProps) {
  const t = useTranslate();
  const { share, remove } = useContactActions();
  const [sheet, setSheet] = useState<'group' | 'export' | null>(null);
  const count = contacts.length;
  const areShared = count > 0 && contacts.every(({ shared }) => shared);
  const finish = (worked: boolean) => worked && onDone();
  useBackButton(onDone);

  async function confirmSharing() {
    const title = t('contacts.selection.shareQuestion', { count });
    const question = { title, message: t('contacts.sharing.detail'), confirmLabel: t('contacts.sharing.share') };
    finish((await askToConfirm(question)) && (await share(contacts, true)));
  }

  const actions = [
    { icon: Tags, label: t('contacts.selection.group'), onPress: () => setSheet('group') },
    areShared
      ? { icon: Lock, label: t('contacts.selection.unshare'), onPress: () => share(contacts, false).then(finish) }
      : { icon: Users, label: t('contacts.selection.share'), onPress: confirmSharing },
    { icon: FileDown, label: t('contacts.selection.export'), onPress: () => setSheet('export') },
    { icon: Trash, label: t('common.delete'), destructive: true, onPress: () => remove(contacts).then(finish) },
  ];

  return (
    <View className="border-t border-outline bg-card px-2 py-1">
      <ActionTiles actions={actions.map((action) => ({ ...action, disabled: count === 0 }))} />
      {sheet === 'group' && <GroupingSheet contacts={contacts} onDone={onDone} onClose={() => setSheet(null)} />}
      {sheet === 'export' && <ExportSheet contacts={contacts} onClose={() => setSheet(null)} />}
    </View>
  );
}
