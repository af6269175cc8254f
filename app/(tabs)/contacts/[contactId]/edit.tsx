export { EditContactScreen as default } from '@/screens/contacts/pages';
