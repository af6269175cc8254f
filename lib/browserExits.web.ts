import type { ExitGuard } from './browserExits';
import type { Unsubscribe } from './Signal';

/** Asks before the page is closed or reloaded, and before Back or Forward, which the router takes without asking. */
export function guardBrowserExits({ applies, confirm }: ExitGuard): Unsubscribe {
  const listening = new AbortController();
  const { signal } = listening;

  async function holdBack(event: NavigateEvent) {
    const { navigationType, cancelable, info, destination } = event;
    if (navigationType !== 'traverse' || !cancelable || info === 'confirmed' || !applies()) return;
    event.preventDefault();
    if (await confirm()) window.navigation.traverseTo(destination.key, { info: 'confirmed' });
  }

  window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
  // Older browsers have no way to stop Back.
  window.navigation?.addEventListener('navigate', holdBack, { signal });
  return () => listening.abort();
}
