import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { classes } from '@/lib/classes';
import { AppTextInput, type AppTextInputProps } from '../design-system/AppTextInput';
import { fieldState, type Binding } from './binding';
import { FieldFrame } from './FieldFrame';

export type TextFieldProps<Values> = Binding<Values> & AppTextInputProps & { hint?: string; accessory?: ReactNode };

export function TextField<Values>({ form, name, hint, accessory, ...input }: TextFieldProps<Values>) {
  const field = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const { value, error } = fieldState({ form, name });

  // A refused form goes to its first fault, which may be scrolled out of view.
  const focusIfFirstFault = useEffectEvent(() => {
    if (error && Object.keys(form.errors)[0] === name.split('.')[0]) field.current?.focus();
  });
  useEffect(() => {
    if (form.submitCount > 0 && !form.isSubmitting) focusIfFirstFault();
  }, [form.submitCount, form.isSubmitting]);

  function leave() {
    setIsFocused(false);
    // Passing through an empty field is no mistake yet, and an error now would move whatever is being pressed.
    if (value) void form.setFieldTouched(name);
  }

  return (
    <FieldFrame label={input.label} error={error} hint={hint} isFocused={isFocused}>
      <AppTextInput
        ref={field}
        value={value}
        aria-invalid={error !== undefined}
        onChangeText={(text) => void form.setFieldValue(name, text)}
        onFocus={() => setIsFocused(true)}
        onBlur={leave}
        onSubmitEditing={input.multiline ? undefined : form.submitForm}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        className={classes('flex-1 p-3 web:scroll-my-10', input.multiline && 'min-h-28')}
        {...input}
      />
      {accessory}
    </FieldFrame>
  );
}
