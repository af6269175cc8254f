import { View } from 'react-native';
import { ActionPair } from '@/components/design-system/ActionPair';
import { Sheet } from '@/components/design-system/Sheet';
import { FormFailure } from '@/components/form/FormFailure';
import { TextField } from '@/components/form/TextField';
import { useChatChange } from '@/hooks/chat/useChatChange';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useTranslate } from '@/hooks/useTranslate';
import { roomRenameSchema, type Room } from '@/types/chat';

type RenameSheetProps = { room: Room; onClose(): void };

export function RenameSheet({ room, onClose }: RenameSheetProps) {
  const t = useTranslate();
  const change = useChatChange();
  const form = useSchemaForm({
    schema: roomRenameSchema,
    initialValues: { roomId: room.id, title: room.title ?? '' },
    onSubmit: (rename) => change((api) => api.rooms.rename.mutate(rename)).then(onClose),
  });

  const save = { label: t('common.save'), busy: form.isSubmitting, onPress: form.submitForm };
  return (
    <Sheet title={t('chat.menu.rename')} onClose={onClose} footer={<ActionPair onCancel={onClose} action={save} />}>
      <View className="gap-3 px-4">
        <TextField autoFocus selectTextOnFocus form={form} name="title" label={t('chat.new.groupTitle')} />
        <FormFailure form={form} />
      </View>
    </Sheet>
  );
}
