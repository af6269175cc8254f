import { lazy, type ComponentType } from 'react';
import { onDemand } from '../onDemand';

export const AboutPage = onDemand('AboutScreen');
export const DisplayPage = onDemand('DisplayScreen');
export const ProfilePage = onDemand('ProfileScreen');
export const QrLoginPage = onDemand('QrLoginScreen');
export const SecurityPage = onDemand('SecurityScreen');

// If this part cannot be loaded, the password form beside it must still stand.
export const QrOfferPart = lazy<ComponentType>(() =>
  import('./qr/QrOfferPanel').then(
    ({ QrOfferPanel }) => ({ default: QrOfferPanel }),
    () => ({ default: () => null }),
  ),
);
