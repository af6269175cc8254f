export { DisplayPage as default } from '@/screens/account/pages';
