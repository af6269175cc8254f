import { lazy } from 'react';

export const OneSearch = lazy(async () => ({ default: (await import('./searchScreens')).OneSearch }));
export const SearchScreen = lazy(async () => ({ default: (await import('./searchScreens')).SearchScreen }));
