export { AdminPage as default } from '@/screens/sitePages';
