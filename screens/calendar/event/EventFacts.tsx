import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Repeat from 'lucide-react-native/icons/repeat';
import { View } from 'react-native';
import { AppText } from '@/components/design-system/AppText';
import { IconDisc } from '@/components/design-system/IconDisc';
import { Row } from '@/components/design-system/Row';
import { RowGroup } from '@/components/design-system/RowGroup';
import { AttachmentRow } from '@/components/files/AttachmentRow';
import type { ReminderMinutes } from '@/constants/calendar';
import { useServices } from '@/contexts/ServicesContext';
import { useCalendarAction } from '@/hooks/calendar/useCalendarAction';
import { useCalendarLook } from '@/hooks/calendar/useCalendarLook';
import { useTranslate } from '@/hooks/useTranslate';
import { describeHours, describeRecurrence, otherZoneNote, titleOf } from '@/lib/calendar/wording';
import { formatDate } from '@/lib/dates';
import type { CalendarEvent, Occurrence } from '@/types/calendar';
import { ReminderRow } from '../ReminderRow';
import { LinkedText } from './LinkedText';

type EventFactsProps = { outline: Occurrence; event: CalendarEvent | undefined };

/** What, when and where. The outline alone gives the first of these. */
export function EventFacts({ outline, event }: EventFactsProps) {
  const t = useTranslate();
  const { api } = useServices();
  const { color, ink, label, isListed } = useCalendarLook(outline.calendarId);
  const remind = useCalendarAction((minutes: ReminderMinutes) =>
    api.events.setReminder.mutate({ id: outline.id, minutes }),
  );
  const isViewOnly = isListed && event?.canEdit === false;

  return (
    <>
      <View className="gap-1">
        <View className="flex-row items-center gap-1.5">
          <View className="h-2 w-2 rounded-full" style={{ backgroundColor: color }} />
          <AppText variant="detail" weight="semibold" className="flex-1" style={{ color: ink }}>
            {isViewOnly ? `${label} · ${t('calendar.event.viewOnly')}` : label}
          </AppText>
        </View>
        <AppText selectable role="heading" aria-level={2} variant="lead">
          {titleOf(t, outline)}
        </AppText>
      </View>
      <RowGroup>
        <Row
          label={formatDate(t, outline.start, 'longDate')}
          detail={describeHours(t, outline)}
          leading={<IconDisc icon={Clock} />}
        />
        {event?.recurrence && (
          <Row
            label={describeRecurrence(t, event.recurrence, event.patternDay)}
            detail={otherZoneNote(t, event)}
            leading={<IconDisc icon={Repeat} />}
          />
        )}
        {!!outline.location && (
          <View className="flex-row items-center gap-3 px-4 py-3">
            <IconDisc icon={MapPin} tone="good" />
            <LinkedText text={outline.location} variant="label" className="flex-1" />
          </View>
        )}
        {event && <ReminderRow minutes={event.reminderMinutes} allDay={event.allDay} onChange={remind.mutate} />}
        {event?.attachments.map((attachment) => (
          <AttachmentRow key={attachment.id} attachment={attachment} />
        ))}
      </RowGroup>
    </>
  );
}
