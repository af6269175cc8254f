export { AboutScreen as AboutPage } from './AboutScreen';
export { DisplayScreen as DisplayPage } from './DisplayScreen';
export { ProfileScreen as ProfilePage } from './ProfileScreen';
export { QrLoginScreen as QrLoginPage } from './qr/QrLoginScreen';
export { SecurityScreen as SecurityPage } from './security/SecurityScreen';

/** Only the web site shows a code. */
export const QrOfferPart = () => null;
