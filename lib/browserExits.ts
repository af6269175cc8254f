import type { Unsubscribe } from './Signal';

export type ExitGuard = { applies(): boolean; confirm(): Promise<boolean> };

/** On a phone, every way out of a screen passes through the router. */
export function guardBrowserExits(_guard: ExitGuard): Unsubscribe {
  return () => {};
}
