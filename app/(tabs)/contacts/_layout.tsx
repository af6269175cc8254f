export { ContactsLayout as default } from '@/screens/contacts/pages';

export const unstable_settings = { anchor: 'index' };
