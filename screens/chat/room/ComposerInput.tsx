import { AppTextInput, type AppTextInputProps } from '@/components/design-system/AppTextInput';

export type ComposerInputProps = AppTextInputProps & { value: string; onSend(): void };

/** On a phone, Return breaks the line and the input grows by itself. */
export function ComposerInput({ onSend: _onSend, ...props }: ComposerInputProps) {
  return <AppTextInput multiline {...props} />;
}
