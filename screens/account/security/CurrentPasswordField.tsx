import type { FormikProps } from 'formik';
import { PasswordField } from '@/components/form/PasswordField';
import { useTranslate } from '@/hooks/useTranslate';

export function CurrentPasswordField<Values extends { password: string }>({ form }: { form: FormikProps<Values> }) {
  const t = useTranslate();
  return (
    <PasswordField form={form} name="password" label={t('security.currentPassword')} autoComplete="current-password" />
  );
}
