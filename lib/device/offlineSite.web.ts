const OPEN_TAB = 'madang.openTab';

/** Each tab holds a shared lock for as long as it is open. */
async function joinOpenTabs() {
  await new Promise(
    (held) => void navigator.locks.request(OPEN_TAB, { mode: 'shared' }, () => new Promise(() => held(0))),
  );
  const { held = [] } = await navigator.locks.query();
  return { isAlone: held.filter(({ name }) => name === OPEN_TAB).length === 1 };
}

function tryAgainLater() {
  // With no network, or no room for it, the site goes on as it is.
}

/**
 * Keeps the site's files in the browser. A new build arrives in the background and takes over when the only open tab
 * loads: nothing has been typed yet, and no other tab still needs the old build's files.
 */
export async function keepSiteOffline() {
  if (!('serviceWorker' in navigator)) return;
  const { serviceWorker } = navigator;
  const { isAlone } = await joinOpenTabs();
  serviceWorker.register('/sw.js').catch(tryAgainLater);

  const registration = await serviceWorker.ready;
  document.addEventListener('visibilitychange', () => void registration.update().catch(tryAgainLater));
  if (!registration.waiting || !isAlone) return;
  serviceWorker.addEventListener('controllerchange', () => window.location.reload());
  registration.waiting.postMessage({ type: 'SKIP_WAITING' });
}
