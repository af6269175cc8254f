import { cp } from 'node:fs/promises';
import { runExpoExport } from './expo';
import { runCommand } from './runCommand';

// For browser tests that need the stand-ins. The built server serves whichever site lies beside it.
runCommand(async () => {
  await runExpoExport(['--platform', 'web', '--no-minify', '--output-dir', 'dist/site', 'dev']);
  await cp('public/fonts', 'dev/dist/site/fonts', { recursive: true });
  await cp('dist/server', 'dev/dist/server', { recursive: true });
});
