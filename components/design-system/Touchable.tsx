import type { Ref } from 'react';
import { Pressable, type GestureResponderEvent, type PressableProps, type View } from 'react-native';
import { classes } from '@/lib/classes';

export type TouchableProps = PressableProps & {
  /** What a screen reader says. */
  label: string;
  ref?: Ref<View>;
};

/** Whatever can be pressed. It always has a role and a label, and shows the press. */
export function Touchable({ label, role = 'button', className, ...props }: TouchableProps) {
  // React Native for Web presses only buttons with the space bar, and not what is ticked or chosen.
  function onKeyDown(event: KeyboardEvent & GestureResponderEvent) {
    if (event.key !== ' ' || role === 'button' || role === 'link' || props.disabled) return;
    event.preventDefault();
    props.onPress?.(event);
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      className={classes('active:opacity-70 web:-outline-offset-2', props.disabled && 'opacity-50', className)}
      {...{ onKeyDown }}
      {...props}
    />
  );
}
