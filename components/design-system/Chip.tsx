import { View } from 'react-native';
import { TEXT_GROWTH } from '@/constants/tokens';
import { classes } from '@/lib/classes';
import { AppText } from './AppText';
import { Glyph, type Icon } from './Glyph';
import { Touchable, type TouchableProps } from './Touchable';

type ChipProps = Omit<TouchableProps, 'children'> & {
  /** Shown instead of the label, when a screen reader needs more words than the eye. */
  text?: string;
  chosen?: boolean;
  icon?: Icon;
};

export function Chip({ text, chosen, icon, ...props }: ChipProps) {
  const tone = chosen ? 'link' : 'secondary';
  return (
    <Touchable className="min-h-11 min-w-11 max-w-60 justify-center" {...props}>
      <View
        className={classes(
          'min-h-8 flex-row items-center justify-center gap-1 rounded-chip border px-3',
          chosen ? 'border-link bg-wash' : 'border-inset bg-inset',
        )}
      >
        {icon && <Glyph icon={icon} tone={tone} size={14} />}
        <AppText
          variant="detail"
          weight="semibold"
          tone={tone}
          numberOfLines={1}
          maxFontSizeMultiplier={TEXT_GROWTH.limited}
          className="max-w-60 shrink"
        >
          {text ?? props.label}
        </AppText>
      </View>
    </Touchable>
  );
}
