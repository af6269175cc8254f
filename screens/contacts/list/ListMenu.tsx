import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Tags from 'lucide-react-native/icons/tags';
import Upload from 'lucide-react-native/icons/upload';
import { View } from 'react-native';
import { MenuSheet } from '@/components/design-system/MenuSheet';
import { PermissionNote } from '@/components/design-system/PermissionNote';
import { useServices } from '@/contexts/ServicesContext';
import { usePermission } from '@/hooks/usePermission';
import { useTranslate } from '@/hooks/useTranslate';

type ListMenuProps = {
  hasContacts: boolean;
  onOpen(screen: string): void;
  onSelect(): void;
  onExport(): void;
  onClose(): void;
};

export function ListMenu({ hasContacts, onOpen, onSelect, onExport, onClose }: ListMenuProps) {
  const t = useTranslate();
  const hasAddressBook = useServices().device.addressBook !== undefined;
  const { isDenied } = usePermission('contacts');
  const opening = (screen: string) => ({ onPress: () => onOpen(screen) });

  return (
    <MenuSheet
      title={t('common.tabs.contacts')}
      onClose={onClose}
      above={
        isDenied && (
          <View className="px-4 pb-2">
            <PermissionNote message={t('contacts.phone.denied')} />
          </View>
        )
      }
      items={[
        hasAddressBook && {
          icon: Smartphone,
          label: t('contacts.import.phone'),
          disabled: isDenied,
          ...opening('from-phone'),
        },
        hasAddressBook && {
          icon: Upload,
          label: t('contacts.export.phone'),
          disabled: isDenied,
          ...opening('to-phone'),
        },
        { icon: FileUp, label: t('contacts.file.import'), ...opening('from-file') },
        hasContacts && { icon: FileDown, label: t('contacts.file.export'), onPress: onExport },
        hasContacts && { icon: ListChecks, label: t('contacts.selection.start'), onPress: onSelect },
        { icon: Tags, label: t('contactFields.groups'), ...opening('groups') },
      ]}
    />
  );
}
