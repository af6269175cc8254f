import { usePreferences } from '@/stores/preferences';

/** The weekday on which weeks begin, with Sunday as 0. */
export const useWeekStart = () => usePreferences(({ weekStart }) => (weekStart === 'monday' ? 1 : 0));
