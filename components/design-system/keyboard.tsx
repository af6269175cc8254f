import { useRef } from 'react';
import {
  ScrollView,
  TextInput,
  View,
  type LayoutChangeEvent,
  type ScrollViewProps,
  type ViewProps,
} from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export { KeyboardProvider } from 'react-native-keyboard-controller';

// Leaves room for a field's error and a pinned footer between the field and the keyboard.
const CLEARANCE = 112;
const ROOM_FOR_ERROR = 32;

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

/** A sheet rises with the keyboard and shrinks if it must, so it scrolls to the field in use as it shrinks. */
export function SheetScroller({ children, ...props }: ScrollViewProps) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);

  function revealField({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const field = TextInput.State.currentlyFocusedInput();
    if (!field || !content.current?.contains(field)) return;
    field.measureLayout(content.current, (_x, y, _width, height) =>
      scroller.current?.scrollTo({ y: Math.max(0, y + height + ROOM_FOR_ERROR - layout.height), animated: false }),
    );
  }

  return (
    <ScrollView ref={scroller} onLayout={revealField} {...props}>
      <View ref={content} collapsable={false}>
        {children}
      </View>
    </ScrollView>
  );
}
