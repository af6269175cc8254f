export { NewEventScreen as default } from '@/screens/calendar/pages';
