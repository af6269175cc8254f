import { Button } from '@/components/design-system/Button';
import { EmailField } from '@/components/form/EmailField';
import { FormFailure } from '@/components/form/FormFailure';
import { useServices } from '@/contexts/ServicesContext';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useTranslate } from '@/hooks/useTranslate';
import { requestCodeSchema, type CodeRequest } from '@/types/account';

type AddressStepProps = { purpose: CodeRequest['purpose']; email: string; onMailed(email: string): void };

/** Asks for an address and mails a code to it. */
export function AddressStep({ purpose, email, onMailed }: AddressStepProps) {
  const t = useTranslate();
  const { api } = useServices();
  const form = useSchemaForm({
    schema: requestCodeSchema,
    initialValues: { email, purpose, language: t.language },
    onSubmit: (request) => api.account.requestCode.mutate(request).then(() => onMailed(request.email)),
  });

  return (
    <>
      <EmailField autoFocus form={form} name="email" />
      <FormFailure form={form} />
      <Button
        label={t(form.status === 'mail_failed' ? 'common.resend' : 'account.code.send')}
        busy={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
}
