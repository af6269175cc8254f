import { View } from 'react-native';
import { useIsWide } from '@/hooks/useIsWide';
import { AppText } from './AppText';
import { Glyph, type Icon } from './Glyph';
import { IconDisc } from './IconDisc';
import { Row } from './Row';
import { Touchable } from './Touchable';

export type MenuItem = {
  icon: Icon;
  label: string;
  detail?: string;
  destructive?: boolean;
  disabled?: boolean;
  onPress(): void;
};

export function MenuRow({ icon, destructive, label, detail, disabled, onPress }: MenuItem) {
  const isWide = useIsWide();
  const [tone, iconTone] = destructive ? (['bad', 'bad'] as const) : (['main', 'link'] as const);
  const pressing = { disabled, onPress: () => onPress() };

  if (!isWide) {
    const disc = <IconDisc icon={icon} tone={iconTone} />;
    return <Row label={label} detail={detail} tone={tone} leading={disc} trailing={null} {...pressing} />;
  }

  return (
    <Touchable
      label={[label, detail].filter(Boolean).join(', ')}
      className="mx-1.5 min-h-11 flex-row items-center gap-3 rounded-cell px-2.5 py-2 web:hover:bg-card-fade"
      {...pressing}
    >
      <Glyph icon={icon} tone={iconTone} />
      <View className="flex-1">
        <AppText tone={tone} numberOfLines={2}>
          {label}
        </AppText>
        {!!detail && (
          <AppText variant="detail" tone="secondary" numberOfLines={3}>
            {detail}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}
