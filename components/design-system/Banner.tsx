import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TEXT_GROWTH } from '@/constants/tokens';
import { classes } from '@/lib/classes';
import { AppText } from './AppText';
import { Glyph, type Icon } from './Glyph';
import { washOf, type WashedTone } from './Tag';

type BannerProps = {
  icon: Icon;
  message: string;
  tone?: WashedTone;
  /** Edge to edge under a bar, rather than a rounded note among cards. */
  flush?: boolean;
  action?: ReactNode;
};

export function Banner({ icon, message, tone = 'secondary', flush, action }: BannerProps) {
  return (
    <View
      role={tone === 'bad' ? 'alert' : 'status'}
      className={classes('flex-row items-center gap-2', flush ? 'px-4' : 'rounded-control px-3 py-1', washOf(tone))}
    >
      <Glyph icon={icon} tone={tone} size={16} />
      <AppText variant="detail" tone={tone} maxFontSizeMultiplier={TEXT_GROWTH.limited} className="flex-1 py-2">
        {message}
      </AppText>
      {action}
    </View>
  );
}
