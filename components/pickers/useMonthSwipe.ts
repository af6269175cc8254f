import { useMemo } from 'react';
import { PanResponder } from 'react-native';
import { shiftDay, type Day } from '@/domain/calendar/days';

/** Less sideways movement than this is a tap or a scroll. */
const SWIPE_FROM = 16;
/** How much further a swipe must go. */
const TURN_AFTER = 32;

/** Props for a view in which a swipe to the left turns to the next month, and one to the right turns back. */
export const useMonthSwipe = (month: Day, onTurn: (month: Day) => void) =>
  useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponderCapture: (_, { dx, dy }) => Math.abs(dx) > Math.max(SWIPE_FROM, 2 * Math.abs(dy)),
        onPanResponderRelease(_, { dx }) {
          if (Math.abs(dx) > TURN_AFTER) onTurn(shiftDay(month, dx < 0 ? 1 : -1, 'months'));
        },
      }).panHandlers,
    [month, onTurn],
  );
