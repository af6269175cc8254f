import { Redirect, useLocalSearchParams, useRouter } from 'expo-router';
import { Button } from '@/components/design-system/Button';
import { FormFailure } from '@/components/form/FormFailure';
import { PasswordField } from '@/components/form/PasswordField';
import { TextField } from '@/components/form/TextField';
import { useServices } from '@/contexts/ServicesContext';
import { useSignInState } from '@/hooks/account/useSignInState';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useTranslate } from '@/hooks/useTranslate';
import { usePendingSetup } from '@/stores/pendingSetup';
import { newAccountSchema } from '@/types/account';
import { emailSchema } from '@/types/fields';
import { CodeField } from './CodeField';
import { MailedCodeFlow } from './MailedCodeFlow';
import { OtherAccountNotice } from './OtherAccountNotice';

function NewAccountForm({ email }: { email: string }) {
  const t = useTranslate();
  const router = useRouter();
  const { api } = useServices();
  const form = useSchemaForm({
    schema: newAccountSchema,
    initialValues: { email, code: '', displayName: '', password: '', language: t.language },
    fieldOf: { invalid_code: 'code' },
    async onSubmit(account) {
      const { setupToken } = await api.account.create.mutate(account);
      usePendingSetup.setState({ setup: { setupToken, credentials: { email, password: account.password } } });
      router.replace('/set-up');
    },
  });

  return (
    <>
      <CodeField form={form} name="code" />
      <TextField form={form} name="displayName" label={t('account.signUp.name')} autoComplete="name" />
      <PasswordField
        form={form}
        name="password"
        label={t('account.password')}
        hint={t('account.passwordHint')}
        autoComplete="new-password"
      />
      <FormFailure form={form} />
      <Button label={t('account.signUp.action')} busy={form.isSubmitting} onPress={form.submitForm} />
    </>
  );
}

export function SignUpScreen() {
  const { user } = useSignInState();
  const invitedEmail = emailSchema.safeParse(useLocalSearchParams().email).data;
  if (user && invitedEmail && invitedEmail !== user.email) return <OtherAccountNotice invitedEmail={invitedEmail} />;
  if (user) return <Redirect href="/" />;
  return <MailedCodeFlow purpose="signUp">{(email) => <NewAccountForm email={email} />}</MailedCodeFlow>;
}
