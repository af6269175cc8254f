import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { usePalette } from '@/contexts/PaletteContext';
import { classes } from '@/lib/classes';
import { textClasses } from './AppText';

export type AppTextInputProps = TextInputProps & { label: string; ref?: Ref<TextInput> };

/** A bare input in the app's type. The frame around it shows focus. */
export function AppTextInput({ label, className, ...props }: AppTextInputProps) {
  const { colors, isDark } = usePalette();
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.secondary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      className={classes(textClasses({ variant: 'control' }), 'min-w-0 web:outline-none', className)}
      {...props}
    />
  );
}
