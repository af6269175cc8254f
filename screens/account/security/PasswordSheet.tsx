import { PasswordField } from '@/components/form/PasswordField';
import { useServices } from '@/contexts/ServicesContext';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useTranslate } from '@/hooks/useTranslate';
import { showToast } from '@/stores/overlays';
import { passwordChangeSchema } from '@/types/account';
import { FormSheet } from '../FormSheet';
import { CurrentPasswordField } from './CurrentPasswordField';

type PasswordSheetProps = { onClose(): void };

export function PasswordSheet({ onClose }: PasswordSheetProps) {
  const t = useTranslate();
  const { api, trpc, queryClient } = useServices();
  const form = useSchemaForm({
    schema: passwordChangeSchema,
    initialValues: { password: '', newPassword: '' },
    fieldOf: { wrong_password: 'password' },
    async onSubmit(change) {
      await api.account.changePassword.mutate(change);
      void queryClient.invalidateQueries(trpc.account.devices.queryFilter());
      showToast({ tone: 'good', message: t('security.password.done') });
      onClose();
    },
  });

  const label = t('security.password.change');
  return (
    <FormSheet form={form} title={label} message={t('security.password.effect')} action={{ label }} onClose={onClose}>
      <CurrentPasswordField form={form} />
      <PasswordField
        form={form}
        name="newPassword"
        label={t('account.newPassword')}
        hint={t('account.passwordHint')}
        autoComplete="new-password"
      />
    </FormSheet>
  );
}
