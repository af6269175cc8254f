export { DuplicateEventScreen as default } from '@/screens/calendar/pages';
