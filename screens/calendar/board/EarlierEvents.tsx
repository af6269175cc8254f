import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { View } from 'react-native';
import { useStore, type StoreApi } from 'zustand';
import { AppText } from '@/components/design-system/AppText';
import { Glyph } from '@/components/design-system/Glyph';
import { Touchable } from '@/components/design-system/Touchable';
import { useTranslate } from '@/hooks/useTranslate';

type EarlierEventsProps = {
  /** How far down the grid each event begins. */
  tops: number[];
  /** A store, so that scrolling does not draw the grid again. */
  scrolled: StoreApi<number>;
  onShow(top: number): void;
};

/** In the week's corner: how many events begin above the hours in view, and the way to the first of them. */
export function EarlierEvents({ tops, scrolled, onShow }: EarlierEventsProps) {
  const t = useTranslate();
  const count = useStore(scrolled, (offset) => tops.filter((top) => top < offset).length);
  if (count === 0) return null;
  return (
    <Touchable
      label={t('calendar.earlierEvents', { count })}
      onPress={() => onShow(Math.min(...tops))}
      className="absolute bottom-0 left-0 h-11 w-11 items-center justify-end pb-1"
    >
      <View className="flex-row items-center rounded-chip bg-wash py-0.5 pl-1 pr-1.5">
        <Glyph icon={ChevronUp} tone="link" size={14} />
        <AppText variant="caption" weight="semibold" tone="link" maxFontSizeMultiplier={1.1}>
          {count}
        </AppText>
      </View>
    </Touchable>
  );
}
