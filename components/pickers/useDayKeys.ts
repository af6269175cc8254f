import { useState } from 'react';
import { Platform, type View } from 'react-native';
import { shiftDay, type Day } from '@/domain/calendar/days';

const STEPS: Partial<Record<string, number>> = { ArrowLeft: -1, ArrowRight: 1, ArrowUp: -7, ArrowDown: 7 };

/** Makes a month one stop for the Tab key, at `entry`. The arrow keys go from day to day. */
export function useDayKeys(entry: Day) {
  const [cells] = useState(() => new Map<Day, View>());

  function onKeyDown(event: { key: string; target: unknown; preventDefault(): void }) {
    const step = STEPS[event.key];
    const [day] = [...cells].find(([, cell]) => cell === event.target) ?? [];
    if (!step || !day) return;
    event.preventDefault();
    cells.get(shiftDay(day, step))?.focus();
  }

  const forDay = (day: Day) =>
    Platform.OS === 'web' && {
      ref: (cell: View | null) => void (cell ? cells.set(day, cell) : cells.delete(day)),
      tabIndex: day === entry ? (0 as const) : (-1 as const),
    };
  return { forGrid: { onKeyDown }, forDay };
}
