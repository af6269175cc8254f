import type { ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AppText } from '@/components/design-system/AppText';
import { Touchable } from '@/components/design-system/Touchable';
import { PersonAvatar } from '@/components/PersonAvatar';
import { usePalette } from '@/contexts/PaletteContext';
import { useUser } from '@/contexts/WorkspaceContext';
import { dayOf, HOURS, minuteOfDay, MINUTES_IN_DAY, type Day } from '@/domain/calendar/days';
import { placeInDay } from '@/domain/calendar/layout';
import { useTranslate } from '@/hooks/useTranslate';
import { formatDate } from '@/lib/dates';
import type { Person } from '@/types/account';
import type { Occurrence } from '@/types/calendar';
import { EventBlock } from './EventBlock';
import { pressedMinute, type ViewActions } from './viewProps';

export const HOUR_WIDTH = 42;
export const NAME_WIDTH = 96;
const LEAST_MINUTES = 30;
const PADDING = 4;

const widthOf = (minutes: number) => (minutes / 60) * HOUR_WIDTH;

// One path rather than a view for each hour, which keeps a lane cheap to draw while scrolling.
const HOUR_LINES = HOURS.map((hour) => `M${hour * HOUR_WIDTH + 0.5} 0v4000`).join('');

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
  const placed = placeInDay(occurrences, day, LEAST_MINUTES);
  const tracks = Math.max(1, ...placed.map((each) => each.tracks));
  const trackHeight = tracks === 1 ? 44 : 34;
  const names = { day: formatDate(t, day, 'longDay'), name: member.displayName };

  return (
    <View className="flex-row border-b border-inset" style={{ height: tracks * trackHeight + 2 * PADDING }}>
      <Pinned scrolled={scrolled}>
        <View
          className="flex-1 flex-row items-center gap-1.5 border-r border-inset bg-card pl-2 pr-1"
          style={{ width: NAME_WIDTH }}
        >
          <PersonAvatar person={member} size={28} />
          <AppText variant="caption" weight="semibold" numberOfLines={2} maxFontSizeMultiplier={1.3} className="flex-1">
            {isOwn ? t('calendar.me') : member.displayName}
          </AppText>
        </View>
      </Pinned>
      <View className="flex-1">
        <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
          <Path d={HOUR_LINES} stroke={colors.inset} />
        </Svg>
        <Touchable
          label={t(isOwn ? 'calendar.newEventOn' : 'calendar.newEventWith', names)}
          onPress={(press) =>
            onCreate({ day, minute: pressedMinute(press, 'X', HOUR_WIDTH), inviteeId: isOwn ? undefined : member.id })
          }
          className="flex-1"
        />
        {placed.map(({ event, from, to, track }, index) => (
          <EventBlock
            // By place, so that a recycled lane reuses its blocks.
            key={index}
            occurrence={event}
            frame={{
              top: PADDING + track * trackHeight,
              height: trackHeight,
              left: widthOf(from),
              width: widthOf(to - from),
            }}
            titleShift={from === 0 && to === MINUTES_IN_DAY ? scrolled : undefined}
            onOpen={onOpen}
          />
        ))}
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
