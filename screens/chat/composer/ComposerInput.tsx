import type { RefObject } from 'react';
import type { TextInput } from 'react-native';
import { AppTextInput, type AppTextInputProps } from '@/components/design-system/AppTextInput';

export type ComposerInputProps = Omit<AppTextInputProps, 'ref'> & {
  ref: RefObject<TextInput | null>;
  value: string;
  onSend(): void;
  onEscape(): void;
};

/** On a phone, Return breaks the line and the input grows by itself. */
export function ComposerInput({ onSend: _onSend, onEscape: _onEscape, ...props }: ComposerInputProps) {
  return <AppTextInput multiline {...props} />;
}
