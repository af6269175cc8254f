import Users from 'lucide-react-native/icons/users';
import { useMemo, useState } from 'react';
import { Animated, Platform, View, type NativeScrollEvent } from 'react-native';
import { createStore } from 'zustand';
import { AppText } from '@/components/design-system/AppText';
import { Banner } from '@/components/design-system/Banner';
import { LongList } from '@/components/design-system/LongList';
import { TEXT_GROWTH } from '@/constants/tokens';
import { useUser } from '@/contexts/WorkspaceContext';
import { occurrencesByPerson } from '@/domain/calendar/availability';
import { groupByDay, HOURS, minuteOfDay, type Day } from '@/domain/calendar/days';
import { useColleagues } from '@/hooks/account/useColleagues';
import { useCalendars } from '@/hooks/calendar/useCalendars';
import { useNow } from '@/hooks/useNow';
import { useTranslate } from '@/hooks/useTranslate';
import { dayHeading } from '@/lib/calendar/wording';
import { useCalendarView } from '@/stores/calendarView';
import { EventsOutOfView } from './EventsOutOfView';
import { MemberLane, Pinned, type Lane } from './MemberLane';
import { useLaneScale } from './useLaneScale';
import { useOpeningHour } from './useOpeningHour';
import type { BoardViewProps } from './viewProps';

type Line = Lane | { day: Day; member?: undefined };

function useLines({ days, occurrences }: Pick<BoardViewProps, 'days' | 'occurrences'>) {
  const user = useUser();
  const calendars = useCalendars();
  const colleagues = useColleagues().data;
  const hiddenIds = useCalendarView((state) => state.hiddenIds);

  return useMemo(() => {
    const shown = calendars.filter(({ id }) => !hiddenIds.includes(id));
    const members = [...occurrencesByPerson(shown, occurrences, user.id)].map(([id, own]) => {
      const displayName = calendars.find(({ ownerId }) => ownerId === id)?.ownerName ?? '';
      return {
        member: colleagues?.find((person) => person.id === id) ?? { id, displayName },
        byDay: groupByDay(own, days),
      };
    });
    const lanesOn = (day: Day) =>
      members.map(({ member, byDay }) => ({ day, member, occurrences: byDay.get(day) ?? [] }));
    const timed = members
      .flatMap(({ byDay }) => [...new Set([...byDay.values()].flat())])
      .filter(({ allDay }) => !allDay);
    return {
      lines: days.flatMap((day): Line[] => [{ day }, ...lanesOn(day)]),
      startHours: timed.map(({ start }) => minuteOfDay(Date.parse(start)) / 60),
      isAlone: members.length === 1,
    };
  }, [calendars, colleagues, days, hiddenIds, occurrences, user.id]);
}

/** A band for each day, with a lane in it for the user and for each colleague who shares a calendar. */
export function TeamTimeline({ days, occurrences, onOpen, onCreate }: BoardViewProps) {
  const t = useTranslate();
  const now = useNow();
  const { lines, startHours, isAlone } = useLines({ days, occurrences });
  const { hourWidth, nameWidth } = useLaneScale();
  const opening = useOpeningHour({ axis: 'x', days, hourSize: hourWidth, headingSize: nameWidth });
  const [scrolled] = useState(() => new Animated.Value(0));
  const [offset] = useState(() => createStore(() => 0));
  const [onScroll] = useState(() =>
    Animated.event<NativeScrollEvent>([{ nativeEvent: { contentOffset: { x: scrolled } } }], {
      useNativeDriver: Platform.OS !== 'web',
      listener: ({ nativeEvent }) => offset.setState(nativeEvent.contentOffset.x),
    }),
  );

  const renderLine = ({ item }: { item: Line }) =>
    item.member ? (
      <MemberLane lane={item} now={now} scrolled={scrolled} onOpen={onOpen} onCreate={onCreate} />
    ) : (
      <View className="flex-row border-b border-inset bg-page">
        <Pinned scrolled={scrolled}>
          <AppText role="heading" aria-level={2} variant="section" tone="secondary" className="px-3 py-2">
            {dayHeading(t, item.day, now)}
          </AppText>
        </Pinned>
      </View>
    );

  return (
    <View testID="timeline" className="flex-1 bg-card">
      <Animated.ScrollView {...opening} horizontal bounces={false} scrollEventThrottle={1} onScroll={onScroll}>
        <View style={{ width: nameWidth + HOURS.length * hourWidth }}>
          <View aria-hidden className="flex-row border-b border-inset">
            <Pinned scrolled={scrolled}>
              <View className="flex-1 bg-card" style={{ width: nameWidth }} />
            </Pinned>
            {HOURS.map((hour) => (
              <AppText
                key={hour}
                variant="caption"
                weight="semibold"
                tone="quiet"
                maxFontSizeMultiplier={TEXT_GROWTH.slight}
                className="py-1.5"
                style={{ width: hourWidth }}
              >
                {String(hour).padStart(2, '0')}
              </AppText>
            ))}
          </View>
          <LongList
            data={lines}
            keyExtractor={({ day, member }) => `${day} ${member?.id}`}
            getItemType={({ member }) => (member ? 'lane' : 'day')}
            renderItem={renderLine}
            nestedScrollEnabled
          />
        </View>
      </Animated.ScrollView>
      <EventsOutOfView
        axis="x"
        starts={startHours.map((hour) => hour * hourWidth)}
        headingSize={nameWidth}
        scrolled={offset}
        onScrollTo={(x) => opening.ref.current?.scrollTo({ x })}
      />
      {isAlone && <Banner flush icon={Users} message={t('calendar.aloneInTimeline')} />}
    </View>
  );
}
