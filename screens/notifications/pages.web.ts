import { lazy } from 'react';

export const NotificationsPage = lazy(async () => ({
  default: (await import('./NotificationsScreen')).NotificationsScreen,
}));
