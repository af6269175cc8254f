import { expect, test } from 'vitest';
import { heavyWork } from '@/backend/services/heavyWork';
import { MINUTE } from '@/constants/time';

const exportOf = (saved, limits) =>
  heavyWork('contacts', limits)('write', { saved, options: { format: 'vcf', language: 'en' }, title: 'Contacts' });

const people = (count) => JSON.stringify(Array(count).fill({ type: 'person', name: 'Mina Kim', groups: [] }));

test.each([
  ['time', { timeMs: 1, memoryMb: 768 }],
  ['memory', { timeMs: 10 * MINUTE, memoryMb: 64 }],
])('work that runs out of %s is refused, and the next is done', async (_limit, limits) => {
  await expect(exportOf(people(400_000), limits)).rejects.toMatchObject({ reason: 'too_heavy' });
  expect(String(await exportOf(people(1)))).toContain('FN:Mina Kim');
});

test('a fault in the work reaches its caller as it was thrown', async () => {
  await expect(exportOf('not JSON')).rejects.toBeInstanceOf(SyntaxError);
});
