import { expect, test } from 'vitest';
import { isQuiet } from '@/domain/notifications';

test.each([
  ['22:00', '07:00', '2041-01-10T21:59-05:00', false],
  ['22:00', '07:00', '2041-01-10T22:00-05:00', true],
  ['22:00', '07:00', '2041-01-10T06:59-05:00', true],
  ['22:00', '07:00', '2041-07-10T07:00-04:00', false],
  ['00:00', '06:00', '2041-01-10T00:10-05:00', true],
  ['12:00', '13:00', '2041-01-10T13:00-05:00', false],
])('from %s until %s in New York, %s is quiet: %s', (from, to, when, expected) => {
  expect(isQuiet({ quietHours: { from, to, timeZone: 'America/New_York' } }, new Date(when))).toBe(expected);
});
