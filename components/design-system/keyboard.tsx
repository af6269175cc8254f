import type { ScrollViewProps, ViewProps } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export { KeyboardProvider } from 'react-native-keyboard-controller';

// Leaves room for a field's error and a pinned footer between the field and the keyboard.
const CLEARANCE = 112;

/** Fills its parent, less what the on-screen keyboard covers. */
export function AboveKeyboard({ children }: Pick<ViewProps, 'children'>) {
  // The content keeps clear of the home bar by itself, and the keyboard may cover that clearance.
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={{ flex: 1 }}>
      {children}
    </KeyboardAvoidingView>
  );
}

/** Scrolls the field in use into view. */
export function FieldScroller(props: ScrollViewProps) {
  return <KeyboardAwareScrollView bottomOffset={CLEARANCE} {...props} />;
}
