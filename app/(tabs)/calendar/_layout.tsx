export { CalendarLayout as default } from '@/screens/calendar/CalendarLayout';

export const unstable_settings = { anchor: 'index' };
