import { dayOf, daysTouched, shiftDay } from '@/domain/calendar/days';
import { eventPath } from '@/domain/calendar/paths';
import { useNow } from '@/hooks/useNow';
import { useOpenInTab } from '@/hooks/useOpenInTab';
import { useTranslate } from '@/hooks/useTranslate';
import { dayHeading } from '@/lib/calendar/wording';
import { formatDate } from '@/lib/dates';
import type { Occurrence } from '@/types/calendar';
import { OccurrenceCard } from './OccurrenceCard';

type DatedOccurrenceProps = { occurrence: Occurrence };

/** An event outside the calendar, where no heading gives its day. */
export function DatedOccurrence({ occurrence }: DatedOccurrenceProps) {
  const t = useTranslate();
  const now = useNow();
  const open = useOpenInTab();
  const { first } = daysTouched(occurrence);
  const isNear = first === dayOf(now) || first === shiftDay(dayOf(now), 1);
  const day = isNear ? dayHeading(t, first, now) : formatDate(t, first, 'weekdayDate');
  return <OccurrenceCard occurrence={occurrence} source={day} onOpen={() => open(eventPath(occurrence))} />;
}
