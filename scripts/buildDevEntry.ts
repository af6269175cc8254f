import { once } from 'node:events';
import { cp } from 'node:fs/promises';
import { spawnExpo } from './expo';
import { runCommand } from './runCommand';

// For browser tests that need the stand-ins. The built server serves whichever site lies beside it.
runCommand(async () => {
  const [code] = await once(
    spawnExpo(['export', '--platform', 'web', '--no-minify', '--output-dir', 'dist/site', 'dev']),
    'exit',
  );
  if (code !== 0) throw new Error('The export failed');
  await cp('public/fonts', 'dev/dist/site/fonts', { recursive: true });
  await cp('dist/server', 'dev/dist/server', { recursive: true });
});
