import type { Ref } from 'react';
import { Pressable, type PressableProps, type View } from 'react-native';
import { classes } from '@/lib/classes';

export type TouchableProps = PressableProps & {
  /** What a screen reader says. */
  label: string;
  ref?: Ref<View>;
};

/** Whatever can be pressed. It always has a role and a label, and shows the press. */
export function Touchable({ label, role = 'button', className, ...props }: TouchableProps) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      className={classes('active:opacity-70 web:-outline-offset-2', props.disabled && 'opacity-50', className)}
      {...props}
    />
  );
}
