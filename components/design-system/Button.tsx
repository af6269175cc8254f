import { TEXT_GROWTH } from '@/constants/tokens';
import { classes } from '@/lib/classes';
import { AppText } from './AppText';
import { Glyph, type Icon } from './Glyph';
import { Spinner } from './Spinner';
import { Touchable, type TouchableProps } from './Touchable';

const KINDS = {
  filled: ['min-h-12 px-5 bg-filled', 'on-filled'],
  good: ['min-h-12 px-5 bg-filled-good', 'on-filled'],
  help: ['min-h-12 px-5 bg-filled-help', 'on-filled'],
  destructive: ['min-h-12 px-5 bg-filled-bad', 'on-filled'],
  outlined: ['min-h-12 px-3 border border-outline bg-card', 'main'],
  link: ['min-h-11 min-w-11 px-2', 'link'],
} as const;

export type ButtonProps = Omit<TouchableProps, 'children'> & { kind?: keyof typeof KINDS; icon?: Icon; busy?: boolean };

export function Button({ kind = 'filled', icon, busy, className, onPress, ...props }: ButtonProps) {
  const [look, tone] = KINDS[kind];
  return (
    <Touchable
      aria-busy={busy}
      // A busy button ignores presses but is not disabled, so it keeps the keyboard's focus.
      onPress={busy ? undefined : onPress}
      className={classes('flex-row items-center justify-center gap-2 rounded-control py-2', look, className)}
      {...props}
    >
      {busy ? <Spinner tone={tone} /> : icon && <Glyph icon={icon} tone={tone} />}
      <AppText
        variant={kind === 'link' ? 'label' : 'control'}
        weight="semibold"
        tone={tone}
        maxFontSizeMultiplier={TEXT_GROWTH.limited}
        className="shrink text-center"
      >
        {props.label}
      </AppText>
    </Touchable>
  );
}
