import type { FormikProps } from 'formik';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ActionPair } from '@/components/design-system/ActionPair';
import { AppText } from '@/components/design-system/AppText';
import type { ButtonProps } from '@/components/design-system/Button';
import { Sheet } from '@/components/design-system/Sheet';
import { FormFailure } from '@/components/form/FormFailure';
import { confirmDiscard } from '@/hooks/useLeaveGuard';
import { useTranslate } from '@/hooks/useTranslate';

type FormSheetProps<Values> = {
  form: FormikProps<Values>;
  title: string;
  message: string;
  action: Pick<ButtonProps, 'label' | 'kind'>;
  onClose(): void;
  children: ReactNode;
};

export function FormSheet<Values>({ form, title, message, action, onClose, children }: FormSheetProps<Values>) {
  const t = useTranslate();

  async function leave() {
    if (!form.dirty || (await confirmDiscard(t))) onClose();
  }

  const footer = (
    <>
      <FormFailure form={form} />
      <ActionPair onCancel={leave} action={{ ...action, busy: form.isSubmitting, onPress: form.submitForm }} />
    </>
  );
  return (
    <Sheet title={title} onClose={leave} footer={footer}>
      <View className="gap-3 px-4">
        <AppText tone="secondary">{message}</AppText>
        {children}
      </View>
    </Sheet>
  );
}
