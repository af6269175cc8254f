export { PhoneImportScreen as default } from '@/screens/contacts/pages';
