export { QrLoginPage as default } from '@/screens/account/pages';
