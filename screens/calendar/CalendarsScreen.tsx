import { useGoBack } from '@/hooks/useGoBack';
import { CalendarList } from './calendars/CalendarList';

export function CalendarsScreen() {
  return <CalendarList onBack={useGoBack('/calendar')} />;
}
