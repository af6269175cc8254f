export { InvitationsScreen as default } from '@/screens/calendar/pages';
