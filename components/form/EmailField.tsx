import { useTranslate } from '@/hooks/useTranslate';
import { TextField, type TextFieldProps } from './TextField';

type EmailFieldProps<Values> = Omit<TextFieldProps<Values>, 'label'> & { label?: string };

export function EmailField<Values>({ label, ...props }: EmailFieldProps<Values>) {
  const t = useTranslate();
  return (
    <TextField
      label={label ?? t('common.email')}
      placeholder={t('common.emailExample')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
