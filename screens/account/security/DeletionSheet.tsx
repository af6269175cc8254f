import { useSchemaForm } from '@/hooks/useSchemaForm';
import { passwordConfirmationSchema } from '@/types/account';
import { FormSheet } from '../FormSheet';
import { CurrentPasswordField } from './CurrentPasswordField';

type DeletionSheetProps = { label: string; effect: string; onDelete(password: string): Promise<void>; onClose(): void };

/** Says what would be lost and what would stay, and takes the password as the confirmation. */
export function DeletionSheet({ label, effect, onDelete, onClose }: DeletionSheetProps) {
  const form = useSchemaForm({
    schema: passwordConfirmationSchema,
    initialValues: { password: '' },
    fieldOf: { wrong_password: 'password' },
    onSubmit: ({ password }) => onDelete(password),
  });
  return (
    <FormSheet form={form} title={label} message={effect} action={{ label, kind: 'destructive' }} onClose={onClose}>
      <CurrentPasswordField form={form} />
    </FormSheet>
  );
}
