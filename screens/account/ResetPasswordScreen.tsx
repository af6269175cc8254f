import { useRouter } from 'expo-router';
import { Button } from '@/components/design-system/Button';
import { FormFailure } from '@/components/form/FormFailure';
import { PasswordField } from '@/components/form/PasswordField';
import { useServices } from '@/contexts/ServicesContext';
import { useSignInState } from '@/hooks/account/useSignInState';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useTranslate } from '@/hooks/useTranslate';
import { showToast } from '@/stores/overlays';
import { resetPasswordSchema } from '@/types/account';
import { CodeField } from './CodeField';
import { MailedCodeFlow } from './MailedCodeFlow';

function NewPasswordForm({ email }: { email: string }) {
  const t = useTranslate();
  const router = useRouter();
  const { api, account } = useServices();
  const { user } = useSignInState();
  const form = useSchemaForm({
    schema: resetPasswordSchema,
    initialValues: { email, code: '', password: '' },
    fieldOf: { invalid_code: 'code' },
    async onSubmit(reset) {
      await api.account.resetPassword.mutate(reset);
      showToast({ tone: 'good', message: t('security.password.done') });
      // Whatever stands in the way, such as having no company, is for the sign-in screen to explain.
      if (!user) await account.signIn({ email, password: reset.password }).catch(() => {});
      router.dismissTo('/');
    },
  });

  return (
    <>
      <CodeField form={form} name="code" />
      <PasswordField
        form={form}
        name="password"
        label={t('account.newPassword')}
        hint={t('account.passwordHint')}
        autoComplete="new-password"
      />
      <FormFailure form={form} />
      <Button label={t('account.resetPassword.action')} busy={form.isSubmitting} onPress={form.submitForm} />
    </>
  );
}

export function ResetPasswordScreen() {
  return <MailedCodeFlow purpose="resetPassword">{(email) => <NewPasswordForm email={email} />}</MailedCodeFlow>;
}
