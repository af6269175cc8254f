// These load as one piece, since the bundler moves whatever two pieces share into the site's first download.
export { AboutScreen } from './account/AboutScreen';
export { DisplayScreen } from './account/DisplayScreen';
export { ProfileScreen } from './account/ProfileScreen';
export { QrLoginScreen } from './account/qr/QrLoginScreen';
export { SecurityScreen } from './account/security/SecurityScreen';
export * from './calendar/calendarScreens';
export * from './chat/allPages';
export { AdminScreen } from './company/AdminScreen';
export { CompanySetupScreen } from './company/CompanySetupScreen';
export * from './contacts/allScreens';
export { NotificationsScreen } from './notifications/NotificationsScreen';
export * from './search/searchScreens';
