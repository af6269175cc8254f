import * as z from 'zod';
import { Button } from '@/components/design-system/Button';
import { Card } from '@/components/design-system/Card';
import { AppText } from '@/components/design-system/AppText';
import { FormFailure } from '@/components/form/FormFailure';
import { TextField } from '@/components/form/TextField';
import { splitEmailList } from '@/domain/emailList';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useTranslate } from '@/hooks/useTranslate';
import { inviteSchema } from '@/types/company';
import { emailSchema, errorCodeOf } from '@/types/fields';

const pastedListSchema = z.object({
  list: z
    .string()
    .transform(splitEmailList)
    .superRefine((emails, context) => {
      const { error } = inviteSchema.safeParse({ emails });
      if (error) context.addIssue(errorCodeOf(error.issues[0]));
    }),
});

type InviteFormProps = { onInvite(emails: string[]): Promise<unknown> };

export function InviteForm({ onInvite }: InviteFormProps) {
  const t = useTranslate();
  const form = useSchemaForm({
    schema: pastedListSchema,
    initialValues: { list: '' },
    async onSubmit({ list }) {
      await onInvite(list);
      form.resetForm();
    },
  });
  const unreadable = splitEmailList(form.values.list).filter((entry) => !emailSchema.safeParse(entry).success);

  return (
    <Card className="gap-3">
      <TextField
        multiline
        form={form}
        name="list"
        label={t('company.invite.addresses')}
        hint={t('company.invite.hint')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      {form.touched.list && unreadable.length > 0 && (
        <AppText variant="detail" tone="bad">
          {t('company.invite.unreadable', { entries: unreadable.join(', ') })}
        </AppText>
      )}
      <FormFailure form={form} />
      <Button label={t('company.invite.action')} busy={form.isSubmitting} onPress={form.submitForm} />
    </Card>
  );
}
