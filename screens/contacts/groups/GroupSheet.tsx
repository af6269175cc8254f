import { View } from 'react-native';
import { ActionPair } from '@/components/design-system/ActionPair';
import { SwitchRow } from '@/components/design-system/ChoiceRows';
import { Sheet } from '@/components/design-system/Sheet';
import { FormFailure } from '@/components/form/FormFailure';
import { TextField } from '@/components/form/TextField';
import { useServices } from '@/contexts/ServicesContext';
import { useUser, useWorkspace } from '@/contexts/WorkspaceContext';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useTranslate } from '@/hooks/useTranslate';
import { newGroupSchema, type ContactGroup } from '@/types/contacts/contact';

type GroupSheetProps = {
  /** The group to rename. Without one, a group is created. */
  group?: ContactGroup;
  onCreated?(group: ContactGroup): void;
  onClose(): void;
};

export function GroupSheet({ group, onCreated, onClose }: GroupSheetProps) {
  const t = useTranslate();
  const { role } = useUser();
  const { api } = useServices();
  const { refresh } = useWorkspace().contacts;

  const form = useSchemaForm({
    schema: newGroupSchema,
    initialValues: { name: group?.name ?? '', scope: 'personal' },
    fieldOf: { contact_group_exists: 'name' },
    async onSubmit({ name, scope }) {
      if (group) await api.contactGroups.rename.mutate({ id: group.id, name });
      else await api.contactGroups.create.mutate({ name, scope }).then(onCreated);
      await refresh();
      onClose();
    },
  });
  const submit = {
    label: t(group ? 'contacts.groups.rename' : 'contacts.groups.create'),
    busy: form.isSubmitting,
    onPress: form.submitForm,
  };

  return (
    <Sheet
      title={group?.name ?? t('contacts.groups.new')}
      onClose={onClose}
      footer={<ActionPair onCancel={onClose} action={submit} />}
    >
      <View className="gap-3 px-4">
        <TextField form={form} name="name" label={t('contacts.groups.name')} autoFocus />
        <FormFailure form={form} />
      </View>
      {!group && role === 'admin' && (
        <SwitchRow
          label={t('contacts.groups.forCompany')}
          detail={t('contacts.groups.forCompanyDetail')}
          checked={form.values.scope === 'company'}
          onChange={(isCompanys) => void form.setFieldValue('scope', isCompanys ? 'company' : 'personal')}
        />
      )}
    </Sheet>
  );
}
