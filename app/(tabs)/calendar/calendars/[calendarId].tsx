export { CalendarSettingsScreen as default } from '@/screens/calendar/pages';
