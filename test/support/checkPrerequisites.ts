import { onServer } from '@/dev/postgres';
import { runCommand } from '@/scripts/runCommand';
import { findChromium } from './chromium';

runCommand(async () => {
  await onServer('select 1');
  findChromium();
});
