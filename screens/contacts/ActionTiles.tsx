import { View } from 'react-native';
import { AppText } from '@/components/design-system/AppText';
import { Glyph } from '@/components/design-system/Glyph';
import type { MenuItem } from '@/components/design-system/MenuSheet';
import { Touchable } from '@/components/design-system/Touchable';
import { TEXT_GROWTH } from '@/constants/tokens';

type ActionTilesProps = { actions: Omit<MenuItem, 'detail'>[] };

/** Actions side by side, each an icon over its name. */
export function ActionTiles({ actions }: ActionTilesProps) {
  return (
    <View className="flex-row gap-2">
      {actions.map(({ icon, label, destructive, disabled, onPress }) => (
        <Touchable
          key={label}
          label={label}
          disabled={disabled}
          onPress={() => onPress()}
          className="min-h-14 flex-1 items-center justify-center gap-1 rounded-card bg-card px-1 py-2 web:hover:bg-wash"
        >
          <Glyph icon={icon} tone={destructive ? 'bad' : 'link'} />
          <AppText
            variant="detail"
            weight="semibold"
            tone={destructive ? 'bad' : 'link'}
            maxFontSizeMultiplier={TEXT_GROWTH.slight}
            className="text-center"
          >
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}
