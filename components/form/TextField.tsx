import { useState, type ReactNode } from 'react';
import { classes } from '@/lib/classes';
import { AppTextInput, type AppTextInputProps } from '../design-system/AppTextInput';
import { fieldState, type Binding } from './binding';
import { FieldFrame } from './FieldFrame';

export type TextFieldProps<Values> = Binding<Values> & AppTextInputProps & { hint?: string; accessory?: ReactNode };

export function TextField<Values>({ form, name, hint, accessory, ...input }: TextFieldProps<Values>) {
  const [isFocused, setIsFocused] = useState(false);
  const { value, error } = fieldState({ form, name });

  function leave() {
    setIsFocused(false);
    // Passing through an empty field is no mistake yet, and an error now would move whatever is being pressed.
    if (value) void form.setFieldTouched(name);
  }

  return (
    <FieldFrame label={input.label} error={error} hint={hint} isFocused={isFocused}>
      <AppTextInput
        value={value}
        aria-invalid={error !== undefined}
        onChangeText={(text) => void form.setFieldValue(name, text)}
        onFocus={() => setIsFocused(true)}
        onBlur={leave}
        onSubmitEditing={input.multiline ? undefined : form.submitForm}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        className={classes('flex-1 p-3', input.multiline && 'min-h-28')}
        {...input}
      />
      {accessory}
    </FieldFrame>
  );
}
