import { lazy } from 'react';

// Few visits need these, so they load on demand.
export const SignUpPage = lazy(async () => ({ default: (await import('./account/SignUpScreen')).SignUpScreen }));
export const ResetPasswordPage = lazy(async () => ({
  default: (await import('./account/ResetPasswordScreen')).ResetPasswordScreen,
}));
export const CompanySetupPage = lazy(async () => ({
  default: (await import('./company/CompanySetupScreen')).CompanySetupScreen,
}));
export const AdminPage = lazy(async () => ({ default: (await import('./company/AdminScreen')).AdminScreen }));
