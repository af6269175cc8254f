export { EventScreen as default } from '@/screens/calendar/pages';
