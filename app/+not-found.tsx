export { MissingPageScreen as default } from '@/screens/shell/MissingPageScreen';
