import { lazy } from 'react';

export const SearchScreen = lazy(async () => ({ default: (await import('./SearchScreen')).SearchScreen }));
