// npm run simulate -- [--seed 1] [--messages 100000] [--faults 1000]
import { parseArgs } from 'node:util';
import { runCommand } from '@/scripts/runCommand';
import { simulate } from './simulate';

const { values } = parseArgs({
  options: {
    seed: { type: 'string', default: '1' },
    messages: { type: 'string', default: '100000' },
    faults: { type: 'string', default: '1000' },
  },
});

runCommand(async () => {
  const outcome = await simulate({
    seed: values.seed,
    messages: Number(values.messages),
    faults: Number(values.faults),
  });
  console.log('Nothing lost, doubled or reordered:', { ...outcome, seconds: Math.round(process.uptime()) });
});
