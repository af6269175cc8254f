import { View } from 'react-native';
import { classes } from '@/lib/classes';
import type { Tone } from './AppText';
import { Glyph, type Icon } from './Glyph';

type IconDiscProps = { icon: Icon; tone?: Tone; size?: number };

export function IconDisc({ icon, tone = 'link', size = 40 }: IconDiscProps) {
  return (
    <View
      className={classes('items-center justify-center rounded-full', tone === 'bad' ? 'bg-bad-wash' : 'bg-inset')}
      style={{ width: size, height: size }}
    >
      <Glyph icon={icon} tone={tone} size={size / 2} />
    </View>
  );
}
