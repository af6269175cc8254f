export { ResetPasswordPage as default } from '@/screens/sitePages';
