export { BlockedPeopleScreen as default } from '@/screens/chat/pages';
