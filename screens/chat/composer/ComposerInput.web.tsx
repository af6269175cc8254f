import { useLayoutEffect } from 'react';
import type { TextInputKeyPressEvent } from 'react-native';
import { AppTextInput } from '@/components/design-system/AppTextInput';
import { hasKeyboard } from '@/lib/hasKeyboard';
import type { ComposerInputProps } from './ComposerInput';

// What a key reports while an input method handles it. Safari sends this after it has already ended the composition.
const HANDLED_BY_IME = 229;

/** A text area does not grow by itself. */
function fitToContent(area: HTMLElement) {
  area.style.height = '0';
  area.style.height = `${area.scrollHeight}px`;
}

/** With a keyboard, Enter sends and Shift+Enter breaks the line. */
export function ComposerInput({ ref, onSend, onEscape, ...props }: ComposerInputProps) {
  useLayoutEffect(() => {
    if (ref.current instanceof HTMLElement) fitToContent(ref.current);
  }, [ref, props.value]);

  // A browser would put the caret before a draft, or a message that is being edited.
  useLayoutEffect(() => {
    const area = ref.current;
    if (area instanceof HTMLTextAreaElement) area.setSelectionRange(area.value.length, area.value.length);
  }, [ref]);

  function handleKey(event: TextInputKeyPressEvent) {
    const { key, shiftKey, isComposing, keyCode } = event.nativeEvent as KeyboardEvent;
    if (isComposing || keyCode === HANDLED_BY_IME) return;
    if (key === 'Escape') onEscape();
    if (key !== 'Enter' || shiftKey || !hasKeyboard()) return;
    event.preventDefault();
    onSend();
  }

  return <AppTextInput multiline ref={ref} autoFocus={hasKeyboard()} onKeyPress={handleKey} {...props} />;
}
