export { ColleaguesScreen as default } from '@/screens/contacts/pages';
