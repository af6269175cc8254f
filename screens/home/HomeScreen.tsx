import Search from 'lucide-react-native/icons/search';
import { View } from 'react-native';
import { CompactBar } from '@/components/design-system/CompactBar';
import { ErrorState } from '@/components/design-system/ErrorState';
import { IconButton } from '@/components/design-system/IconButton';
import { Screen, ScreenBody } from '@/components/design-system/Screen';
import { SkeletonRows } from '@/components/design-system/SkeletonRows';
import { OfflineBanner } from '@/components/OfflineBanner';
import { dayOf, shiftDay, type Day } from '@/domain/calendar/days';
import { eventsOn } from '@/domain/home';
import { useAgenda } from '@/hooks/home/useAgenda';
import { useIsWide } from '@/hooks/useIsWide';
import { useNow } from '@/hooks/useNow';
import { useTranslate } from '@/hooks/useTranslate';
import { classes } from '@/lib/classes';
import { formatDate } from '@/lib/dates';
import { useCalendarView } from '@/stores/calendarView';
import { openSearch } from '@/stores/oneSearch';
import { ScanButton } from '../account/qr/ScanButton';
import { DayCard } from './DayCard';
import { Figures } from './Figures';
import { Greeting } from './Greeting';
import { InvitePrompt } from './InvitePrompt';
import { LeadCard } from './LeadCard';

function BarActions() {
  const t = useTranslate();
  const railHasSearch = useIsWide();
  return (
    <>
      {!railHasSearch && <IconButton icon={Search} label={t('search.one.title')} onPress={openSearch} />}
      <ScanButton />
    </>
  );
}

export function HomeScreen() {
  const t = useTranslate();
  const now = useNow();
  const isWide = useIsWide();
  const today = dayOf(now);
  const tomorrow = shiftDay(today, 1);
  const { agenda, error, retry } = useAgenda(today);
  const hiddenIds = useCalendarView((view) => view.hiddenIds);

  const shownOn = (day: Day) =>
    agenda && eventsOn(day, agenda, now)?.filter(({ isOwn, calendarId }) => isOwn || !hiddenIds.includes(calendarId));
  const todays = shownOn(today);
  const tomorrows = isWide ? shownOn(tomorrow) : undefined;
  const waiting = error ? <ErrorState error={error} onRetry={retry} /> : <SkeletonRows count={3} />;
  const column = classes('gap-3', isWide && 'flex-1');

  return (
    <Screen>
      <CompactBar title={formatDate(t, now, 'longDay')} actions={<BarActions />} />
      <OfflineBanner />
      <ScreenBody className={classes(isWide && 'max-w-5xl gap-5 p-8')}>
        <Greeting agenda={agenda} now={now} />
        <View className={classes('gap-3', isWide && 'flex-row items-start')}>
          <View className={column}>
            {agenda?.hasColleagues === false && <InvitePrompt />}
            {agenda && <LeadCard agenda={agenda} now={now} />}
            <Figures serverHasWeather={agenda?.serverHasWeather ?? false} />
          </View>
          <View className={column}>
            {todays ? <DayCard day={today} events={todays} now={now} /> : waiting}
            {!!tomorrows?.length && <DayCard day={tomorrow} events={tomorrows} now={now} />}
          </View>
        </View>
      </ScreenBody>
    </Screen>
  );
}
