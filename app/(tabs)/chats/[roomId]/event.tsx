export { MessageEventScreen as default } from '@/screens/calendar/pages';
