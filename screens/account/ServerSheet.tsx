import { View } from 'react-native';
import * as z from 'zod';
import { ActionPair } from '@/components/design-system/ActionPair';
import { Sheet } from '@/components/design-system/Sheet';
import { FormFailure } from '@/components/form/FormFailure';
import { TextField } from '@/components/form/TextField';
import { useServices } from '@/contexts/ServicesContext';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useTranslate } from '@/hooks/useTranslate';
import { failsWith } from '@/types/fields';

const ORIGIN = /^https?:\/\/[^\s/?#@]+(?=$|[/?#])/;

// People type a bare host, or paste the address of whichever page they had open.
const serverSchema = z.object({
  address: z
    .string()
    .trim()
    .toLowerCase()
    .overwrite((text) => ORIGIN.exec(text.includes('://') ? text : `https://${text}`)?.[0] ?? '')
    .min(1, failsWith('invalid_server')),
});

type ServerSheetProps = { onClose(): void };

export function ServerSheet({ onClose }: ServerSheetProps) {
  const t = useTranslate();
  const { account } = useServices();
  const form = useSchemaForm({
    schema: serverSchema,
    initialValues: { address: account.serverUrl },
    fieldOf: { not_a_madang_server: 'address' },
    onSubmit: ({ address }) => account.changeServer(address).then(onClose),
  });

  const action = { label: t('account.server.connect'), busy: form.isSubmitting, onPress: form.submitForm };
  return (
    <Sheet
      title={t('account.server.title')}
      onClose={onClose}
      footer={<ActionPair onCancel={onClose} action={action} />}
    >
      <View className="gap-3 px-4">
        <TextField
          form={form}
          name="address"
          label={t('account.server.address')}
          hint={t('account.server.hint')}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <FormFailure form={form} />
      </View>
    </Sheet>
  );
}
