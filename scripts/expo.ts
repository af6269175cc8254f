import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { readdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';

// Expo works without the internet or an account, and opens no window of its own.
const QUIET = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' };

export const spawnExpo = (args: string[], settings: Record<string, string> = {}, options: SpawnOptions = {}) =>
  spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...process.env, ...QUIET, EXPO_NO_TYPESCRIPT_SETUP: '1', ...settings },
    ...options,
  });

export async function runExpoExport(args: string[]) {
  const [code] = await once(spawnExpo(['export', ...args]), 'exit');
  if (code !== 0) throw new Error('The export failed');
}

export async function filesIn(folder: string) {
  const entries = await readdir(folder, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map((entry) => join(entry.parentPath, entry.name));
}

/** Throws if a bundle was made from any file under these top-level folders. */
export function refuseSourcesFrom(folders: string[], sources: string[]) {
  const strays = sources.filter((source) =>
    folders.some((folder) => source.replace(/^\//, '').startsWith(`${folder}/`)),
  );
  if (strays.length > 0) throw new Error(`A production bundle holds ${strays.join(', ')}`);
}

/** Exports the production app, and checks by its source maps that only the app's own code got in. */
export async function exportApp(platforms: string[], folder: string, options: string[] = []) {
  const targets = platforms.flatMap((platform) => ['--platform', platform]);
  await runExpoExport([...targets, ...options, '--source-maps', '--output-dir', folder]);

  const maps = (await filesIn(folder)).filter((file) => file.endsWith('.js.map'));
  const sources: string[] = [];
  for (const map of maps) {
    sources.push(...JSON.parse(await readFile(map, 'utf8')).sources);
    await rm(map);
  }
  if (!sources.includes('/Root.tsx')) throw new Error('The source maps do not name files as this check expects');
  refuseSourcesFrom(['dev', 'test', 'bench', 'backend'], sources);
}
