import { lazy, type ComponentType } from 'react';

export const AboutPage = lazy(async () => ({ default: (await import('./AboutScreen')).AboutScreen }));
export const DisplayPage = lazy(async () => ({ default: (await import('./DisplayScreen')).DisplayScreen }));
export const ProfilePage = lazy(async () => ({ default: (await import('./ProfileScreen')).ProfileScreen }));
export const QrLoginPage = lazy(async () => ({ default: (await import('./qr/QrLoginScreen')).QrLoginScreen }));
export const SecurityPage = lazy(async () => ({ default: (await import('./security/SecurityScreen')).SecurityScreen }));

// If this part cannot be loaded, the password form beside it must still stand.
export const QrOfferPart = lazy<ComponentType>(() =>
  import('./qr/QrOfferPanel').then(
    ({ QrOfferPanel }) => ({ default: QrOfferPanel }),
    () => ({ default: () => null }),
  ),
);
