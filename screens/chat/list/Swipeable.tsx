import { useEffect, useRef, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { SwipeRow } from 'react-native-swipe-list-view';
import { AppText } from '@/components/design-system/AppText';
import { Glyph } from '@/components/design-system/Glyph';
import type { MenuItem } from '@/components/design-system/MenuSheet';
import { Touchable } from '@/components/design-system/Touchable';
import { TEXT_GROWTH } from '@/constants/tokens';
import { classes } from '@/lib/classes';

declare module 'react-native-swipe-list-view' {
  // eslint-disable-next-line @typescript-eslint/no-unused-vars -- it has to match the library's own declaration
  interface IPropsSwipeRow<T> {
    children: ReactNode;
  }
}

const BUTTON_SPAN = 76;
/** Less sideways movement than this is a tap or a scroll. */
const SWIPE_FROM = 12;

type SwipeableProps = { actions: MenuItem[]; isSwiped: boolean; onSwipe(isSwiped: boolean): void; children: ReactNode };

/** A row that slides left to show its actions. */
export function Swipeable({ actions, isSwiped, onSwipe, children }: SwipeableProps) {
  const row = useRef<SwipeRow<unknown>>(null);
  const close = () => row.current?.closeRow();
  const width = actions.length * BUTTON_SPAN;

  useEffect(() => {
    if (!isSwiped) row.current?.closeRowWithoutAnimation();
  }, [isSwiped]);

  const renderAction = ({ icon, label, destructive, onPress }: MenuItem) => (
    <Touchable
      key={label}
      label={label}
      onPress={() => {
        onSwipe(false);
        onPress();
      }}
      className={classes('items-center justify-center gap-1', destructive ? 'bg-filled-bad' : 'bg-filled')}
      style={{ width: BUTTON_SPAN }}
    >
      <Glyph icon={icon} tone="on-filled" />
      <AppText
        variant="caption"
        weight="semibold"
        tone="on-filled"
        maxFontSizeMultiplier={TEXT_GROWTH.slight}
        className="text-center"
      >
        {label}
      </AppText>
    </Touchable>
  );

  return (
    <SwipeRow
      ref={row}
      disableRightSwipe
      disableHiddenLayoutCalculation
      closeOnRowPress={false}
      useNativeDriver={false}
      rightOpenValue={-width}
      stopRightSwipe={-width}
      swipeToOpenPercent={25}
      directionalDistanceChangeThreshold={SWIPE_FROM}
      swipeGestureBegan={() => onSwipe(true)}
      onRowDidClose={() => isSwiped && onSwipe(false)}
    >
      <View className="flex-1 flex-row justify-end">{isSwiped && actions.map(renderAction)}</View>
      <View className="bg-card web:select-none">
        {children}
        {isSwiped && <Pressable aria-hidden tabIndex={-1} onPress={close} className="absolute inset-0" />}
      </View>
    </SwipeRow>
  );
}
