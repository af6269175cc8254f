export { FileImportScreen as default } from '@/screens/contacts/pages';
