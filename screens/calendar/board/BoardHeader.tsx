import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/design-system/AppText';
import { Chip } from '@/components/design-system/Chip';
import { IconButton } from '@/components/design-system/IconButton';
import { LargeHeader } from '@/components/design-system/LargeHeader';
import { Segments } from '@/components/design-system/Segments';
import { Spinner } from '@/components/design-system/Spinner';
import { Touchable } from '@/components/design-system/Touchable';
import { WhenSheet } from '@/components/pickers/WhenSheet';
import { TEXT_GROWTH } from '@/constants/tokens';
import { dayOf, timeOn, type Day } from '@/domain/calendar/days';
import { useIsWide } from '@/hooks/useIsWide';
import { useNow } from '@/hooks/useNow';
import { useTranslate } from '@/hooks/useTranslate';
import { CALENDAR_VIEWS, focusOn, useCalendarView, type ViewName } from '@/stores/calendarView';
import { describePeriod, stepFrom } from './periods';

type BoardHeaderProps = {
  view: ViewName;
  focus: Day;
  days: Day[];
  isLoading: boolean;
  onCreate(): void;
  onShowCalendars(): void;
};

export function BoardHeader({ view, focus, days, isLoading, onCreate, onShowCalendars }: BoardHeaderProps) {
  const t = useTranslate();
  const hasCalendarsBeside = useIsWide();
  const [isPicking, setIsPicking] = useState(false);
  const period = describePeriod(t, view, focus, days, useNow());

  const actions = (
    <>
      {!hasCalendarsBeside && (
        <IconButton kind="inset" icon={Layers} label={t('calendar.calendars.title')} onPress={onShowCalendars} />
      )}
      <IconButton kind="filled" icon={Plus} label={t('calendar.newEvent')} onPress={onCreate} />
    </>
  );
  return (
    <LargeHeader title={t('common.tabs.calendar')} actions={actions}>
      <View className="-mb-1 flex-row flex-wrap gap-x-8 gap-y-1">
        <View className="shrink grow basis-80">
          <Segments
            label={t('calendar.view')}
            options={CALENDAR_VIEWS.map((value) => ({ value, label: t(`calendar.views.${value}`) }))}
            value={view}
            onChange={(chosen) => useCalendarView.setState({ view: chosen })}
          />
        </View>
        <View className="shrink grow basis-80 flex-row items-center">
          <Touchable
            label={`${period}, ${t('calendar.goToDate')}`}
            onPress={() => setIsPicking(true)}
            className="min-h-11 flex-1 flex-row items-center gap-2"
          >
            <AppText variant="control" weight="semibold" maxFontSizeMultiplier={TEXT_GROWTH.slight} className="shrink">
              {period}
            </AppText>
            {isLoading && <Spinner tone="secondary" />}
          </Touchable>
          <Chip label={t('dates.today')} onPress={() => focusOn(undefined)} />
          <IconButton
            icon={ChevronLeft}
            label={t('calendar.earlier')}
            onPress={() => focusOn(stepFrom(view, focus, -1))}
          />
          <IconButton
            icon={ChevronRight}
            label={t('calendar.later')}
            onPress={() => focusOn(stepFrom(view, focus, 1))}
          />
        </View>
      </View>
      {isPicking && (
        <WhenSheet
          title={t('calendar.goToDate')}
          value={timeOn(focus, 0)}
          onChange={(time) => focusOn(dayOf(time))}
          onClose={() => setIsPicking(false)}
        />
      )}
    </LargeHeader>
  );
}
