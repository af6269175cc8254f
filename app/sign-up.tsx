export { SignUpPage as default } from '@/screens/sitePages';
