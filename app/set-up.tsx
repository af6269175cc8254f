export { CompanySetupPage as default } from '@/screens/sitePages';
