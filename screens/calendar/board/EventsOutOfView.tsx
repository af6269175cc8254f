import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { View } from 'react-native';
import { useStore, type StoreApi } from 'zustand';
import { AppText } from '@/components/design-system/AppText';
import { Glyph } from '@/components/design-system/Glyph';
import { Touchable } from '@/components/design-system/Touchable';
import { useTranslate } from '@/hooks/useTranslate';
import { classes } from '@/lib/classes';

const LEAST_IN_VIEW = 12;

const CORNERS = {
  y: { earlier: [ChevronUp, 'left-0 top-3 justify-center'], later: [ChevronDown, 'bottom-0 left-0 justify-end'] },
  x: { earlier: [ChevronLeft, 'left-0 top-0'], later: [ChevronRight, 'right-0 top-0'] },
} as const;

type CornerProps = { axis: 'x' | 'y'; side: 'earlier' | 'later'; count: number; onPress(): void };

function Corner({ axis, side, count, onPress }: CornerProps) {
  const t = useTranslate();
  const [icon, place] = CORNERS[axis][side];
  if (count === 0) return null;
  return (
    <Touchable
      label={t(`calendar.${side}Events`, { count })}
      onPress={onPress}
      className={classes('absolute h-11 min-w-11 items-center p-1', place)}
    >
      <View className="flex-row items-center rounded-chip border border-link bg-wash py-px pl-0.5 pr-1.5">
        <Glyph icon={icon} tone="link" size={14} />
        <AppText variant="caption" weight="semibold" tone="link" maxFontSizeMultiplier={1.1}>
          {count}
        </AppText>
      </View>
    </Touchable>
  );
}

type EventsOutOfViewProps = {
  axis: 'x' | 'y';
  /** How far along the hours each event begins. */
  starts: number[];
  /** How much of the view its pinned headings take. */
  headingSize: number;
  /** A store, so that scrolling does not draw the grid again. */
  scrolled: StoreApi<number>;
  onScrollTo(offset: number): void;
};

/** Lies over a scroll view of hours: how many events begin before and after those in view, and the way to them. */
export function EventsOutOfView({ axis, starts, headingSize, scrolled, onScrollTo }: EventsOutOfViewProps) {
  const [viewSize, setViewSize] = useState(Infinity);
  const reach = viewSize - headingSize - LEAST_IN_VIEW;
  const laterThan = (offset: number) => starts.filter((start) => start > offset + reach);
  const earlier = useStore(scrolled, (offset) => starts.filter((start) => start < offset).length);
  const later = useStore(scrolled, (offset) => laterThan(offset).length);
  const showFirstOf = (hidden: number[]) => onScrollTo(Math.max(0, Math.min(...new Set(hidden)) - LEAST_IN_VIEW));

  return (
    <>
      <View
        className="pointer-events-none absolute inset-0"
        onLayout={({ nativeEvent: { layout } }) => setViewSize(axis === 'x' ? layout.width : layout.height)}
      />
      <Corner axis={axis} side="earlier" count={earlier} onPress={() => showFirstOf(starts)} />
      <Corner axis={axis} side="later" count={later} onPress={() => showFirstOf(laterThan(scrolled.getState()))} />
    </>
  );
}
