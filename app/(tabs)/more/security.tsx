export { SecurityPage as default } from '@/screens/account/pages';
