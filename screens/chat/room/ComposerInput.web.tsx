import { useLayoutEffect, useRef } from 'react';
import type { TextInput, TextInputKeyPressEvent } from 'react-native';
import { AppTextInput } from '@/components/design-system/AppTextInput';
import type { ComposerInputProps } from './ComposerInput';

// What a key reports while an input method handles it. Safari sends this after it has already ended the composition.
const HANDLED_BY_IME = 229;

const hasKeyboard = () => !window.matchMedia('(pointer: coarse)').matches;

/** With a keyboard, Enter sends and Shift+Enter breaks the line. */
export function ComposerInput({ onSend, ...props }: ComposerInputProps) {
  const input = useRef<TextInput & HTMLTextAreaElement>(null);

  // A text area does not grow with its content by itself.
  useLayoutEffect(() => {
    const area = input.current;
    if (!area) return;
    area.style.height = '0';
    area.style.height = `${area.scrollHeight}px`;
  }, [props.value]);

  function sendOnEnter(event: TextInputKeyPressEvent) {
    const { key, shiftKey, isComposing, keyCode } = event.nativeEvent as KeyboardEvent;
    if (key !== 'Enter' || shiftKey || isComposing || keyCode === HANDLED_BY_IME || !hasKeyboard()) return;
    event.preventDefault();
    onSend();
  }

  return <AppTextInput multiline ref={input} autoFocus={hasKeyboard()} onKeyPress={sendOnEnter} {...props} />;
}
