export { CalendarsScreen as default } from '@/screens/calendar/pages';
