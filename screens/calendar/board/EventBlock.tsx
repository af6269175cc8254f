import Hand from 'lucide-react-native/icons/hand';
import { use } from 'react';
import { Animated, PixelRatio, View, type ViewStyle } from 'react-native';
import { AppText } from '@/components/design-system/AppText';
import { Glyph } from '@/components/design-system/Glyph';
import { Touchable } from '@/components/design-system/Touchable';
import { isAddressed } from '@/domain/calendar/paths';
import { useCalendarLook } from '@/hooks/calendar/useCalendarLook';
import { useIsWide } from '@/hooks/useIsWide';
import { useTranslate } from '@/hooks/useTranslate';
import { describeHours, spokenSummary, titleOf } from '@/lib/calendar/wording';
import { classes } from '@/lib/classes';
import { formatDate } from '@/lib/dates';
import type { Occurrence } from '@/types/calendar';
import { OpenEvent } from './OpenEvent';
import type { ViewActions } from './viewProps';

const LINE_HEIGHT = 14;
const MOST_GROWTH = 1.2;
const SIDEWAYS: ViewStyle = {
  position: 'absolute',
  top: 0,
  left: LINE_HEIGHT + 2,
  transformOrigin: 'top left',
  transform: [{ rotate: '90deg' }],
};

type EventBlockProps = Pick<ViewActions, 'onOpen'> & {
  occurrence: Occurrence;
  frame: Pick<ViewStyle, 'top' | 'left' | 'width'> & { height: number };
  /** For a view in which its place does not tell the time. */
  withTime?: boolean;
  /** Keeps the title of a block that is wider than the screen in view. */
  titleShift?: Animated.AnimatedInterpolation<number>;
  /** Puts the title of a block that is too narrow for it into this much free width beside it. */
  roomBeside?: number;
  /** Runs the title down a block that is too narrow for a word. */
  isSideways?: boolean;
};

export const percent = (share: number) => `${share * 100}%` as const;

/** An event at its place in a grid. One that the user has yet to accept is drawn hollow. */
export function EventBlock({
  occurrence,
  frame,
  withTime,
  titleShift,
  roomBeside,
  isSideways,
  onOpen,
}: EventBlockProps) {
  const t = useTranslate();
  const { color, wash, ink } = useCalendarLook(occurrence.calendarId);
  const { answer, allDay, start, supportRequested, busyOnly } = occurrence;
  const isHollow = answer === 'pending' || answer === 'declined';
  const lineHeight = LINE_HEIGHT * Math.min(PixelRatio.getFontScale(), MOST_GROWTH);
  const lines = isSideways ? 1 : Math.max(Math.floor((frame.height - 6) / lineHeight), 1);
  const isTall = lines > 2;
  const showsHours = useIsWide() && isTall;
  const stacksHand = supportRequested && isTall && !showsHours;
  const isOpen = isAddressed(occurrence, use(OpenEvent));

  // In a narrow block the words are clipped, rather than broken after every letter.
  const words = (
    <View className="min-w-10 py-0.5 pl-1 pr-0.5" style={isSideways && { ...SIDEWAYS, width: frame.height }}>
      <View className={classes('items-start gap-0.5', !stacksHand && 'flex-row')}>
        {supportRequested && <Glyph icon={Hand} tone="help" size={13} />}
        <AppText
          variant="tag"
          weight="semibold"
          numberOfLines={stacksHand || showsHours ? lines - 1 : lines}
          maxFontSizeMultiplier={MOST_GROWTH}
          className={classes('max-w-full shrink', answer === 'declined' && 'line-through')}
          style={{ color: ink }}
        >
          {withTime && !allDay ? `${formatDate(t, start, 'time')} ${titleOf(t, occurrence)}` : titleOf(t, occurrence)}
        </AppText>
      </View>
      {showsHours && (
        <AppText
          variant="tag"
          weight="regular"
          numberOfLines={1}
          maxFontSizeMultiplier={MOST_GROWTH}
          style={{ color: ink }}
        >
          {describeHours(t, occurrence)}
        </AppText>
      )}
    </View>
  );
  const title = titleShift ? (
    <Animated.View style={{ transform: [{ translateX: titleShift }] }}>{words}</Animated.View>
  ) : (
    words
  );
  const face = (
    <>
      <View className="flex-1 overflow-hidden rounded-[6px] bg-card">
        <View
          className={classes(
            'flex-1 border-l-[3px]',
            lines === 1 && 'justify-center',
            isHollow && 'rounded-[6px] border',
          )}
          style={{ borderColor: color, backgroundColor: isHollow ? undefined : wash }}
        >
          {!roomBeside && title}
        </View>
        {isOpen && <View className="absolute inset-0 rounded-[6px] border-2" style={{ borderColor: ink }} />}
      </View>
      {!!roomBeside && (
        <View className="pointer-events-none absolute left-full top-px" style={{ width: roomBeside }}>
          {words}
        </View>
      )}
    </>
  );
  const label = spokenSummary(t, occurrence);
  return busyOnly ? (
    <View accessible role="img" aria-label={label} className="absolute p-px" style={frame}>
      {face}
    </View>
  ) : (
    <Touchable label={label} onPress={() => onOpen(occurrence)} className="absolute p-px" style={frame}>
      {face}
    </Touchable>
  );
}
