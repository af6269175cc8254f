export { GroupsScreen as default } from '@/screens/contacts/pages';
