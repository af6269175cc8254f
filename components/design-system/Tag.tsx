import { View } from 'react-native';
import { classes } from '@/lib/classes';
import { AppText } from './AppText';

const WASHES = {
  secondary: 'bg-inset',
  link: 'bg-wash',
  good: 'bg-good-wash',
  help: 'bg-help-wash',
  bad: 'bg-bad-wash',
  external: 'bg-external-wash',
};

export type WashedTone = keyof typeof WASHES;
export const washOf = (tone: WashedTone) => WASHES[tone];

type TagProps = { label: string; tone?: WashedTone };

export function Tag({ label, tone = 'secondary' }: TagProps) {
  return (
    <View className={classes('rounded-full px-2 py-0.5', washOf(tone))}>
      <AppText variant="tag" tone={tone}>
        {label}
      </AppText>
    </View>
  );
}
