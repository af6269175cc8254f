import type { Unsubscribe } from './Signal';

const OWN_SCHEME = /^madang:\/*/;

let openInApp: ((path: string) => void) | undefined;

/** Opens the links that come while the app is in use. The router would put each in the place of an open screen. */
export function takeOverLinks(open: (path: string) => void): Unsubscribe {
  openInApp = open;
  return () => void (openInApp = undefined);
}

/** The router asks this about each link that a phone hands it, and does nothing on null. */
export function redirectSystemPath({ path: link, initial }: { path: string; initial: boolean }) {
  if (initial || !openInApp || !OWN_SCHEME.test(link)) return link;
  openInApp(link.replace(OWN_SCHEME, '/'));
  return null;
}
