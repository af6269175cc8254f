export { ProfilePage as default } from '@/screens/account/pages';
