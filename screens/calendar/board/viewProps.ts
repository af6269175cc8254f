import type { GestureResponderEvent } from 'react-native';
import { MINUTES_IN_DAY, type Day } from '@/domain/calendar/days';
import type { Occurrence } from '@/types/calendar';

const SLOT_MINUTES = 30;

/** Where an event is to be made. With no `minute`, at the usual time. */
export type Slot = { day: Day; minute?: number; inviteeId?: string };

export type ViewActions = { onOpen(occurrence: Occurrence): void; onCreate(slot: Slot): void };

/** What each of the four views is handed. */
export type BoardViewProps = ViewActions & {
  focus: Day;
  days: Day[];
  /** Those of the calendars that are switched on. Some may lie outside `days`. */
  occurrences: Occurrence[];
  /** Until then, no day may be called empty. */
  isComplete: boolean;
  /** False also once loading has failed, which the board itself says. */
  isLoading: boolean;
};

/** The half hour that was pressed in a strip of one day's hours. A key press names none. */
export function pressedMinute({ nativeEvent }: GestureResponderEvent, axis: 'X' | 'Y', hourSize: number) {
  const offset = nativeEvent[`location${axis}`] ?? (nativeEvent as unknown as Partial<MouseEvent>)[`offset${axis}`];
  if (!(offset > 0)) return undefined;
  return Math.min(Math.floor(((offset / hourSize) * 60) / SLOT_MINUTES) * SLOT_MINUTES, MINUTES_IN_DAY - SLOT_MINUTES);
}
