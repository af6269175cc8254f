import type { Binding } from '@/components/form/binding';
import { TextField } from '@/components/form/TextField';
import { useTranslate } from '@/hooks/useTranslate';

export function CodeField<Values>(binding: Binding<Values>) {
  const t = useTranslate();
  return (
    <TextField
      autoFocus
      label={t('account.code.label')}
      inputMode="numeric"
      autoComplete="one-time-code"
      {...binding}
    />
  );
}
