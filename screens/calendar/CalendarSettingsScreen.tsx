import { useLocalSearchParams } from 'expo-router';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/design-system/EmptyState';
import { Glyph } from '@/components/design-system/Glyph';
import { IconDisc } from '@/components/design-system/IconDisc';
import { Row } from '@/components/design-system/Row';
import { RowGroup } from '@/components/design-system/RowGroup';
import { ScreenBody } from '@/components/design-system/Screen';
import type { ReminderMinutes } from '@/constants/calendar';
import { useServices } from '@/contexts/ServicesContext';
import { mayReadEvents } from '@/domain/calendar/access';
import { useCalendarAction } from '@/hooks/calendar/useCalendarAction';
import { useCalendarLook } from '@/hooks/calendar/useCalendarLook';
import { useCalendarsQuery } from '@/hooks/calendar/useCalendars';
import { useOfferResend } from '@/hooks/calendar/useOfferResend';
import { useGoBack } from '@/hooks/useGoBack';
import { useTranslate } from '@/hooks/useTranslate';
import { askToConfirm } from '@/stores/overlays';
import type { CalendarLook } from '@/types/calendar';
import { CalendarFileRows } from './calendars/CalendarFileRows';
import { LookSheet } from './calendars/LookSheet';
import { SharingRows } from './calendars/SharingRows';
import { InnerScreen, WaitingScreen } from './InnerScreen';
import { ReminderRow } from './ReminderRow';

export function CalendarSettingsScreen() {
  const t = useTranslate();
  const { calendarId } = useLocalSearchParams<{ calendarId: string }>();
  const { calendars: api } = useServices().api;
  const goBack = useGoBack('/calendar');
  const offerResend = useOfferResend();
  const query = useCalendarsQuery();
  const { label, color } = useCalendarLook(calendarId);
  const [isRestyling, setIsRestyling] = useState(false);

  const remind = useCalendarAction((minutes: ReminderMinutes) => api.setReminder.mutate({ calendarId, minutes }));
  const removal = useCalendarAction(async () => {
    const title = t('calendar.calendars.deleteTitle', { name: label });
    const message = t('calendar.calendars.deleteMessage');
    if (!(await askToConfirm({ title, message, confirmLabel: t('common.delete'), destructive: true }))) return;
    const { unmailed } = await api.delete.mutate({ calendarId });
    goBack();
    void offerResend(unmailed);
  });
  // "My calendar" is only what its owner calls it, so it is not saved as a name.
  const restyle = (look: CalendarLook) =>
    api.update.mutate({ ...look, calendarId, name: look.name === label ? undefined : look.name });

  const calendar = query.data?.find(({ id }) => id === calendarId);
  if (!query.data) return <WaitingScreen title={t('common.tabs.calendar')} query={query} />;
  if (!calendar) {
    return (
      <InnerScreen title={t('common.tabs.calendar')}>
        <EmptyState icon={CalendarX} title={t('calendar.calendars.gone')} message={t('errors.not_found')} />
      </InnerScreen>
    );
  }

  const { access, scope, permanent } = calendar;
  const isManager = access === 'manage';
  const ownAccess = isManager ? undefined : t(`calendar.sharing.levels.${access}`);
  const rule = scope === 'company' ? t('calendar.calendars.companyRule') : ownAccess;
  const disc = (
    <View className="h-10 w-10 items-center justify-center rounded-full" style={{ backgroundColor: color }}>
      <Glyph icon={CalendarIcon} tone="on-filled" />
    </View>
  );
  return (
    <InnerScreen title={label}>
      <ScreenBody>
        <RowGroup>
          {isManager && (
            <Row
              label={t('calendar.calendars.look')}
              detail={label}
              leading={disc}
              onPress={() => setIsRestyling(true)}
            />
          )}
          {!!rule && <Row label={t('calendar.sharing.access')} detail={rule} leading={<IconDisc icon={Users} />} />}
          {mayReadEvents(access) && (
            <ReminderRow
              label={t('calendar.reminder.forCalendar')}
              minutes={calendar.reminderMinutes}
              onChange={remind.mutate}
            />
          )}
        </RowGroup>
        {isManager && scope === 'personal' && <SharingRows calendarId={calendarId} />}
        {mayReadEvents(access) && <CalendarFileRows calendar={calendar} />}
        <RowGroup>
          {isManager && !permanent && (
            <Row
              tone="bad"
              label={t('calendar.calendars.delete')}
              leading={<IconDisc icon={Trash} tone="bad" />}
              trailing={null}
              onPress={() => removal.mutate()}
            />
          )}
        </RowGroup>
      </ScreenBody>
      {isRestyling && (
        <LookSheet
          title={t('calendar.calendars.look')}
          look={{ name: label, color }}
          save={restyle}
          onClose={() => setIsRestyling(false)}
        />
      )}
    </InnerScreen>
  );
}
