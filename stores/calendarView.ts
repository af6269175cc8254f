import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Day } from '@/domain/calendar/days';

export const CALENDAR_VIEWS = ['month', 'week', 'list', 'timeline'] as const;
export type ViewName = (typeof CALENDAR_VIEWS)[number];

const choicesSchema = z.object({
  view: z.enum(CALENDAR_VIEWS).catch('month'),
  hiddenIds: z.array(z.string()).catch([]),
});

/** With no `focus`, the calendar follows today. */
type CalendarViewState = z.infer<typeof choicesSchema> & { focus?: Day };

/** How this device shows the calendar. */
export const useCalendarView = create<CalendarViewState>()(
  persist((): CalendarViewState => choicesSchema.parse({}), {
    name: 'calendarView',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: (state) => choicesSchema.parse(state),
    merge: (stored, current) => ({ ...current, ...choicesSchema.catch(current).parse(stored) }),
  }),
);

export const focusOn = (focus: Day | undefined) => useCalendarView.setState({ focus });
export const listFrom = (focus: Day) => useCalendarView.setState({ focus, view: 'list' });

export const setCalendarShown = (id: string, isShown: boolean) =>
  useCalendarView.setState(({ hiddenIds }) => ({
    hiddenIds: isShown ? hiddenIds.filter((hidden) => hidden !== id) : [...hiddenIds, id],
  }));
