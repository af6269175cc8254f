import { lazy } from 'react';
import { onDemand } from './onDemand';

// Either may be a visitor's first screen, so these two are small pieces of their own.
export const SignUpPage = lazy(async () => ({ default: (await import('./account/SignUpScreen')).SignUpScreen }));
export const ResetPasswordPage = lazy(async () => ({
  default: (await import('./account/ResetPasswordScreen')).ResetPasswordScreen,
}));
export const CompanySetupPage = onDemand('CompanySetupScreen');
export const AdminPage = onDemand('AdminScreen');
