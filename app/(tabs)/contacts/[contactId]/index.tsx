export { ContactScreen as default } from '@/screens/contacts/pages';
