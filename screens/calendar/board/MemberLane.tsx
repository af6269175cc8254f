import type { ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AppText } from '@/components/design-system/AppText';
import { Touchable } from '@/components/design-system/Touchable';
import { PersonAvatar } from '@/components/PersonAvatar';
import { usePalette } from '@/contexts/PaletteContext';
import { useUser } from '@/contexts/WorkspaceContext';
import { dayOf, HOURS, minuteOfDay, MINUTES_IN_DAY, type Day } from '@/domain/calendar/days';
import { placeInDay, type Placed } from '@/domain/calendar/layout';
import { useTranslate } from '@/hooks/useTranslate';
import { formatDate } from '@/lib/dates';
import type { Person } from '@/types/account';
import type { Occurrence } from '@/types/calendar';
import { EventBlock } from './EventBlock';
import { useLaneScale } from './useLaneScale';
import { pressedMinute, type ViewActions } from './viewProps';

const LEAST_MINUTES = 30;
const LONG_MINUTES = 180;
const PADDING = 4;
const TITLE_WIDTH = { least: 44, most: 130 };

// One path rather than a view for each hour, which keeps a lane cheap to draw while scrolling.
const hourLines = (hourWidth: number) => HOURS.map((hour) => `M${hour * hourWidth + 0.5} 0v4000`).join('');

export type Lane = { day: Day; member: Pick<Person, 'id' | 'displayName'>; occurrences: Occurrence[] };

type PinnedProps = { scrolled: Animated.Value; children: ReactNode };

/** Stays at the left edge while the hours scroll past. */
export function Pinned({ scrolled, children }: PinnedProps) {
  return <Animated.View style={{ zIndex: 1, transform: [{ translateX: scrolled }] }}>{children}</Animated.View>;
}

type MemberLaneProps = ViewActions & { lane: Lane; now: number; scrolled: Animated.Value };

/** One person's day. Pressing a free time in a colleague's lane starts an event with them invited. */
export function MemberLane({ lane: { day, member, occurrences }, now, scrolled, onOpen, onCreate }: MemberLaneProps) {
  const t = useTranslate();
  const { colors } = usePalette();
  const isOwn = member.id === useUser().id;
  const { hourWidth, nameWidth } = useLaneScale();
  const widthOf = (minutes: number) => (minutes / 60) * hourWidth;
  const placed = placeInDay(occurrences, day, LEAST_MINUTES);
  const tracks = Math.max(1, ...placed.map((each) => each.tracks));
  const trackHeight = tracks === 1 ? 44 : 34;
  const names = { day: formatDate(t, day, 'longDay'), name: member.displayName };

  function roomBeside({ from, to, track }: Placed<Occurrence>) {
    if (widthOf(to - from) >= TITLE_WIDTH.least) return undefined;
    const next = placed.find((other) => other.track === track && other.from >= to);
    const room = widthOf((next?.from ?? MINUTES_IN_DAY) - to);
    return room >= TITLE_WIDTH.least ? Math.min(room, TITLE_WIDTH.most) : undefined;
  }

  function titleShift({ from, to }: Placed<Occurrence>) {
    if (to - from < LONG_MINUTES) return undefined;
    const [left, reach] = [widthOf(from), widthOf(to - from) - TITLE_WIDTH.least];
    return scrolled.interpolate({ inputRange: [left, left + reach], outputRange: [0, reach], extrapolate: 'clamp' });
  }

  const renderBlock = (block: Placed<Occurrence>, index: number) => (
    <EventBlock
      // By place, so that a recycled lane reuses its blocks.
      key={index}
      // The answer is the user's own, and says nothing about a colleague's time.
      occurrence={isOwn ? block.event : { ...block.event, answer: null }}
      frame={{
        top: PADDING + block.track * trackHeight,
        height: trackHeight,
        left: widthOf(block.from),
        width: widthOf(block.to - block.from),
      }}
      titleShift={titleShift(block)}
      roomBeside={roomBeside(block)}
      onOpen={onOpen}
    />
  );

  return (
    <View className="flex-row border-b border-inset" style={{ height: tracks * trackHeight + 2 * PADDING }}>
      <Pinned scrolled={scrolled}>
        <View
          className="flex-1 flex-row items-center gap-1.5 border-r border-inset bg-card pl-2 pr-1"
          style={{ width: nameWidth }}
        >
          <PersonAvatar person={member} size={28} />
          <AppText variant="caption" weight="semibold" numberOfLines={2} maxFontSizeMultiplier={1.3} className="flex-1">
            {isOwn ? t('calendar.me') : member.displayName}
          </AppText>
        </View>
      </Pinned>
      <View className="flex-1">
        <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
          <Path d={hourLines(hourWidth)} stroke={colors.inset} />
        </Svg>
        <Touchable
          label={t(isOwn ? 'calendar.newEventOn' : 'calendar.newEventWith', names)}
          onPress={(press) =>
            onCreate({ day, minute: pressedMinute(press, 'X', hourWidth), inviteeId: isOwn ? undefined : member.id })
          }
          className="flex-1"
        />
        {placed.map(renderBlock)}
        {day === dayOf(now) && (
          <View
            className="pointer-events-none absolute h-full w-0.5 bg-filled-bad"
            style={{ left: widthOf(minuteOfDay(now)) }}
          />
        )}
      </View>
    </View>
  );
}
