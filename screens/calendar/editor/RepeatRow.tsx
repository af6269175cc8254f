import Repeat from 'lucide-react-native/icons/repeat';
import moment from 'moment';
import { useState } from 'react';
import { IconDisc } from '@/components/design-system/IconDisc';
import { Row } from '@/components/design-system/Row';
import { dayOf, shiftDay } from '@/domain/calendar/days';
import { useTranslate } from '@/hooks/useTranslate';
import { describeRecurrence, otherZoneNote } from '@/lib/calendar/wording';
import type { CalendarEvent } from '@/types/calendar';
import { RepeatSheet } from './RepeatSheet';
import type { EventForm } from './useEventForm';

type RepeatRowProps = { form: EventForm; base: CalendarEvent | undefined };

export function RepeatRow({ form, base }: RepeatRowProps) {
  const t = useTranslate();
  const [isOpen, setIsOpen] = useState(false);
  const { recurrence, start } = form.values;
  // A pattern goes by the event's own zone, where it can be another day.
  const day = base ? shiftDay(base.patternDay, moment(dayOf(start)).diff(dayOf(base.start), 'days')) : dayOf(start);
  const detail = [describeRecurrence(t, recurrence, day), recurrence && base && otherZoneNote(t, base)];

  return (
    <>
      <Row
        label={t('calendar.editor.fields.recurrence')}
        detail={detail.filter(Boolean).join(' · ')}
        leading={<IconDisc icon={Repeat} />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <RepeatSheet
          value={recurrence}
          day={day}
          onChange={(chosen) => void form.setFieldValue('recurrence', chosen)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
