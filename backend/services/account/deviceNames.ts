import Bowser from 'bowser';
import type { DeviceName } from '@/types/account';

// The phone app calls through its system's HTTP library, which names itself.
const APP_SYSTEMS = [
  { library: 'okhttp', system: 'Android' },
  { library: 'CFNetwork', system: 'iOS' },
];

const KNOWN_BROWSERS = Object.values(Bowser.BROWSER_MAP);

/** Only ever well-known names: the header is the caller's own text, and this is shown to whoever approves them. */
export function nameDevice(userAgent: string): DeviceName {
  const app = APP_SYSTEMS.find(({ library }) => userAgent.includes(library));
  if (app) return { browser: 'Madang', system: app.system };
  if (!userAgent) return { browser: null, system: null };
  const { browser, os } = Bowser.parse(userAgent);
  return { browser: KNOWN_BROWSERS.find((name) => name === browser.name) ?? null, system: os.name ?? null };
}
