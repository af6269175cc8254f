export { PhoneExportScreen as default } from '@/screens/contacts/pages';
