import { useIsWide } from '@/hooks/useIsWide';
import { Board } from './board/Board';
import { CalendarList } from './calendars/CalendarList';

/** On a wide screen the layout shows the calendar, and this is the panel beside it. */
export function CalendarScreen() {
  return useIsWide() ? <CalendarList /> : <Board />;
}
