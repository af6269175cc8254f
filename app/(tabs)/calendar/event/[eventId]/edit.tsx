export { EditEventScreen as default } from '@/screens/calendar/pages';
