import { View } from 'react-native';
import { TEXT_GROWTH } from '@/constants/tokens';
import { classes } from '@/lib/classes';
import { AppText } from './AppText';

const LARGEST_SHOWN = 99;

type CountBadgeProps = { count: number; urgent?: boolean };

export function CountBadge({ count, urgent }: CountBadgeProps) {
  if (count === 0) return null;
  return (
    <View
      className={classes(
        'min-h-5 min-w-5 items-center justify-center rounded-full px-1.5',
        urgent ? 'bg-filled-bad' : 'bg-filled',
      )}
    >
      <AppText variant="tag" tone="on-filled" maxFontSizeMultiplier={TEXT_GROWTH.slight}>
        {count > LARGEST_SHOWN ? `${LARGEST_SHOWN}+` : count}
      </AppText>
    </View>
  );
}
