import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

export function findChromium() {
  const onPath = (process.env.PATH ?? '').split(delimiter).flatMap((folder) => NAMES.map((name) => join(folder, name)));
  const found = (process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : onPath).find(existsSync);
  if (!found) throw new Error('Cannot find Chromium: put it on PATH, or give its path as CHROMIUM_PATH.');
  return found;
}

export const chromiumOptions = () => ({ executablePath: findChromium(), args: ['--disable-background-networking'] });
