export { AboutPage as default } from '@/screens/account/pages';
