// These pages belong to the web site alone, and none of their code is in the phone app.
export {
  MissingPageScreen as AdminPage,
  MissingPageScreen as CompanySetupPage,
  MissingPageScreen as ResetPasswordPage,
  MissingPageScreen as SignUpPage,
} from './shell/MissingPageScreen';
