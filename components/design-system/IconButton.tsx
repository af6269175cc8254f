import { classes } from '@/lib/classes';
import { tooltipRef } from '@/lib/tooltip';
import type { Tone } from './AppText';
import { Glyph, type Icon } from './Glyph';
import { Touchable, type TouchableProps } from './Touchable';

const KINDS = {
  plain: ['web:hover:bg-inset', 'link'],
  inset: ['bg-inset', 'secondary'],
  filled: ['bg-filled', 'on-filled'],
} as const;

type IconButtonProps = Omit<TouchableProps, 'children'> & { icon: Icon; kind?: keyof typeof KINDS; tone?: Tone };

export function IconButton({ icon, kind = 'plain', tone, className, ...props }: IconButtonProps) {
  const [look, usualTone] = KINDS[kind];
  return (
    <Touchable
      ref={tooltipRef(props.label)}
      className={classes('h-11 w-11 items-center justify-center rounded-full', look, className)}
      {...props}
    >
      <Glyph icon={icon} tone={tone ?? usualTone} size={22} />
    </Touchable>
  );
}
