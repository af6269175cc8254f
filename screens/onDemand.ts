import { lazy } from 'react';

type LaterScreens = typeof import('./laterScreens');

/** For the site: a screen that is left out of the first download. */
export const onDemand = <Name extends keyof LaterScreens>(name: Name) =>
  lazy(async () => ({ default: (await import('./laterScreens'))[name] }));
