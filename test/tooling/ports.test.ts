import { expect, test } from 'vitest';
import { freePort } from '@/dev/ports';

test('a port that nobody listens on yet is not handed out again', async () => {
  const ports = new Set();
  for (let count = 0; count < 500; count++) ports.add(await freePort());
  expect(ports.size).toBe(500);
});
