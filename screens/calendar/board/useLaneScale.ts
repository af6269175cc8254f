import { useWindowDimensions } from 'react-native';
import { useIsWide } from '@/hooks/useIsWide';

const LEAST_HOUR_WIDTH = 44;
const HOURS_IN_A_WINDOW = 19;

/** The timeline grows with the window, so that about a working day fills it. */
export function useLaneScale() {
  const { width } = useWindowDimensions();
  return {
    hourWidth: Math.max(Math.round(width / HOURS_IN_A_WINDOW), LEAST_HOUR_WIDTH),
    nameWidth: useIsWide() ? 140 : 96,
  };
}
