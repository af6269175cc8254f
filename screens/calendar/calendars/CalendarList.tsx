import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings-2';
import { useState } from 'react';
import { View } from 'react-native';
import { CheckRow } from '@/components/design-system/ChoiceRows';
import { CompactBar } from '@/components/design-system/CompactBar';
import { ErrorState } from '@/components/design-system/ErrorState';
import { Glyph } from '@/components/design-system/Glyph';
import { IconButton } from '@/components/design-system/IconButton';
import { Row } from '@/components/design-system/Row';
import { RowGroup } from '@/components/design-system/RowGroup';
import { Screen, ScreenBody } from '@/components/design-system/Screen';
import { SkeletonRows } from '@/components/design-system/SkeletonRows';
import { PaneOfflineBanner } from '@/components/OfflineBanner';
import { ACCENTS } from '@/constants/tokens';
import { useServices } from '@/contexts/ServicesContext';
import { useUser } from '@/contexts/WorkspaceContext';
import { useCalendarsQuery } from '@/hooks/calendar/useCalendars';
import { useTranslate } from '@/hooks/useTranslate';
import { calendarLabel } from '@/lib/calendar/wording';
import { setCalendarShown, useCalendarView } from '@/stores/calendarView';
import type { Calendar } from '@/types/calendar';
import { LookSheet } from './LookSheet';

const GROUPS = ['own', 'company', 'shared'] as const;

type CalendarListProps = { onBack?(): void };

/** Every calendar that the user sees, to switch on and off. */
export function CalendarList({ onBack }: CalendarListProps) {
  const t = useTranslate();
  const user = useUser();
  const router = useRouter();
  const { api } = useServices();
  const { data: calendars, error, refetch } = useCalendarsQuery();
  const hiddenIds = useCalendarView((state) => state.hiddenIds);
  const [isCreating, setIsCreating] = useState(false);

  function groupOf({ scope, ownerId }: Calendar) {
    if (scope === 'company') return 'company';
    return ownerId === user.id ? 'own' : 'shared';
  }

  function renderCalendar(calendar: Calendar) {
    const { id, color, access, scope } = calendar;
    const name = calendarLabel(t, calendar, user.id);
    return (
      <View key={id} className="flex-row items-center pr-1">
        <View className="flex-1">
          <CheckRow
            label={name}
            detail={access === 'manage' || scope === 'company' ? undefined : t(`calendar.sharing.levels.${access}`)}
            leading={<View className="h-3.5 w-3.5 rounded-full" style={{ backgroundColor: color }} />}
            checked={!hiddenIds.includes(id)}
            onChange={(isShown) => setCalendarShown(id, isShown)}
            className="pr-1"
          />
        </View>
        <IconButton
          icon={Settings}
          tone="secondary"
          label={t('calendar.calendars.settingsOf', { name })}
          onPress={() => router.navigate(`/calendar/calendars/${id}`)}
        />
      </View>
    );
  }

  const waiting = error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonRows className="p-4" />;
  const unusedColor = ACCENTS.find((accent) => !calendars?.some(({ color }) => color === accent)) ?? ACCENTS[1];
  return (
    <Screen>
      <CompactBar title={t('calendar.calendars.title')} onBack={onBack} />
      <PaneOfflineBanner />
      {calendars ? (
        <ScreenBody>
          {GROUPS.map((group) => (
            <RowGroup key={group} label={t(`calendar.calendars.groups.${group}`)}>
              {calendars.filter((calendar) => groupOf(calendar) === group).map(renderCalendar)}
              {group === 'own' && (
                <Row
                  tone="link"
                  label={t('calendar.calendars.create')}
                  leading={<Glyph icon={Plus} tone="link" size={14} />}
                  trailing={null}
                  onPress={() => setIsCreating(true)}
                />
              )}
            </RowGroup>
          ))}
        </ScreenBody>
      ) : (
        waiting
      )}
      {isCreating && (
        <LookSheet
          title={t('calendar.calendars.create')}
          look={{ name: '', color: unusedColor }}
          save={(look) => api.calendars.create.mutate(look)}
          onClose={() => setIsCreating(false)}
        />
      )}
    </Screen>
  );
}
