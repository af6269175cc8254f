import { startTransition, useOptimistic, type Ref } from 'react';
import { Platform, TextInput, type FocusEvent, type TextInputProps } from 'react-native';
import { TEXT_GROWTH } from '@/constants/tokens';
import { usePalette } from '@/contexts/PaletteContext';
import { classes } from '@/lib/classes';
import { textClasses } from './AppText';

// Once bundled, Tailwind's grey for placeholders also colours an empty input itself, and so its caret.
const KEEPS_COLOR_WHEN_EMPTY = 'web:placeholder-shown:text-main';

// Given a line height, iOS draws the text of a one-line input below its middle.
const ONE_LINE = Platform.select({ ios: { lineHeight: undefined } });

export type AppTextInputProps = TextInputProps & { label: string; ref?: Ref<TextInput> };

/** react-native-web selects on a timer, which a busy page runs after the first keys: the next would replace them. */
function selectingAtOnce({ selectTextOnFocus, onFocus }: TextInputProps) {
  if (Platform.OS !== 'web' || !selectTextOnFocus) return undefined;
  return {
    selectTextOnFocus: false,
    onFocus(event: FocusEvent) {
      (event.target as unknown as HTMLInputElement).select();
      onFocus?.(event);
    },
  };
}

/** A bare input in the app's type. The frame around it shows focus. */
export function AppTextInput({ label, className, value, onChangeText, ...props }: AppTextInputProps) {
  const { colors, isDark } = usePalette();
  // In a phone's sheet `value` arrives a render late. Putting the old text back meanwhile would break up Hangul.
  const [shown, show] = useOptimistic(value);

  function type(text: string) {
    if (Platform.OS !== 'web') startTransition(() => show(text));
    onChangeText?.(text);
  }

  return (
    <TextInput
      aria-label={label}
      value={shown}
      onChangeText={type}
      placeholderTextColor={colors.secondary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={TEXT_GROWTH.full}
      style={props.multiline ? undefined : ONE_LINE}
      className={classes(
        textClasses({ variant: 'control' }),
        'min-w-0 web:outline-none',
        KEEPS_COLOR_WHEN_EMPTY,
        className,
      )}
      {...props}
      {...selectingAtOnce(props)}
    />
  );
}
