export { ScheduleScreen as default } from '@/screens/calendar/pages';
