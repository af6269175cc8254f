import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Button } from '@/components/design-system/Button';
import { EmailField } from '@/components/form/EmailField';
import { useServices } from '@/contexts/ServicesContext';
import { showFailure } from '@/hooks/showFailure';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useTranslate } from '@/hooks/useTranslate';
import { showToast } from '@/stores/overlays';
import { credentialsSchema, emailChangeSchema, type Credentials } from '@/types/account';
import { CodeField } from '../CodeField';
import { FormSheet } from '../FormSheet';
import { CurrentPasswordField } from './CurrentPasswordField';

type EmailSheetProps = { onClose(): void };

function NewAddressStep({ onMailed, onClose }: EmailSheetProps & { onMailed(wanted: Credentials): void }) {
  const t = useTranslate();
  const { api } = useServices();
  const form = useSchemaForm({
    schema: credentialsSchema,
    initialValues: { email: '', password: '' },
    fieldOf: { wrong_password: 'password', same_email: 'email' },
    onSubmit: (wanted) => api.account.requestEmailChange.mutate(wanted).then(() => onMailed(wanted)),
  });

  return (
    <FormSheet
      form={form}
      title={t('security.email.change')}
      message={t('security.email.effect')}
      action={{ label: t(form.status === 'mail_failed' ? 'common.resend' : 'account.code.send') }}
      onClose={onClose}
    >
      <EmailField form={form} name="email" label={t('security.email.new')} />
      <CurrentPasswordField form={form} />
    </FormSheet>
  );
}

function ProofStep({ wanted, onClose }: EmailSheetProps & { wanted: Credentials }) {
  const t = useTranslate();
  const { api, trpc, account } = useServices();
  const resend = useMutation(
    trpc.account.requestEmailChange.mutationOptions({
      onSuccess: () => showToast({ tone: 'good', message: t('account.code.resent') }),
      onError: showFailure,
    }),
  );
  const form = useSchemaForm({
    schema: emailChangeSchema,
    initialValues: { ...wanted, code: '' },
    fieldOf: { invalid_code: 'code' },
    async onSubmit(change) {
      await account.updateUser(await api.account.changeEmail.mutate(change));
      showToast({ tone: 'good', message: t('security.email.done', { email: change.email }) });
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('account.code.title')}
      message={t('account.code.sentTo', { email: wanted.email })}
      action={{ label: t('security.email.change') }}
      onClose={onClose}
    >
      <CodeField form={form} name="code" />
      <Button
        kind="link"
        label={t('account.code.resend')}
        busy={resend.isPending}
        onPress={() => resend.mutate(wanted)}
        className="-ml-2 self-start"
      />
    </FormSheet>
  );
}

export function EmailSheet({ onClose }: EmailSheetProps) {
  const [wanted, setWanted] = useState<Credentials>();
  return wanted ? (
    <ProofStep wanted={wanted} onClose={onClose} />
  ) : (
    <NewAddressStep onMailed={setWanted} onClose={onClose} />
  );
}
