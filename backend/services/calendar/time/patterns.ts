import { isDeepStrictEqual } from 'node:util';
import type { Repetition } from '@/backend/db/schema/calendar';
import { CALENDAR_LIMITS } from '@/constants/calendar';
import { DAY, SECOND } from '@/constants/time';
import { FREQUENCIES, MONTHLY_DAYS, type Recurrence } from '@/types/calendar';
import { isoDate, midnightOf } from './clocks';

const DAY_CODES = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];

function dayParts({ frequency, weekdays, monthlyDay }: Recurrence, anchorWall: number) {
  const anchor = new Date(anchorWall);
  const [date, weekday] = [anchor.getUTCDate(), DAY_CODES[anchor.getUTCDay()]];
  const monthly = {
    date: `BYMONTHDAY=${date}`,
    nthWeekday: `BYDAY=${Math.ceil(date / 7)}${weekday}`,
    lastWeekday: `BYDAY=-1${weekday}`,
    lastDay: 'BYMONTHDAY=-1',
  };
  return {
    daily: [],
    weekly: [`BYDAY=${DAY_CODES.filter((_code, day) => weekdays.includes(day)).join(',') || weekday}`],
    monthly: [monthly[monthlyDay]],
    yearly: [`BYMONTH=${anchor.getUTCMonth() + 1}`, `BYMONTHDAY=${date}`],
  }[frequency];
}

/** The rule for the editor's choices. The day on which it falls is taken from `anchorWall`. */
export function toRule(recurrence: Recurrence, anchorWall: number) {
  const { frequency, interval, until, count } = recurrence;
  const pace = [`FREQ=${frequency.toUpperCase()}`, ...(interval > 1 ? [`INTERVAL=${interval}`] : [])];
  return {
    pattern: [...pace, ...dayParts(recurrence, anchorWall)].join(';'),
    lastWall: until ? Date.parse(until) + DAY - SECOND : null,
    count: until ? null : count,
  };
}

/** Whether two lists of parts such as `BYDAY=MO,WE` differ only in the order of the parts or of their values. */
function saysTheSame(one: string[], other: string[]) {
  const sorted = (parts: string[]) => parts.map((part) => part.split(/[=,]/).sort().join()).sort();
  return isDeepStrictEqual(sorted(one), sorted(other));
}

/** The editor's choices that give this rule, if any do. */
export function toRecurrence({ pattern, firstWall, lastWall, count, added }: Repetition): Recurrence | 'custom' {
  const parts: Record<string, string> = Object.fromEntries(pattern.split(';').map((part) => part.split('=')));
  const { FREQ, INTERVAL = '1', WKST = 'MO', ...days } = parts;
  const frequency = FREQUENCIES.find((name) => name.toUpperCase() === FREQ);
  const interval = Number(INTERVAL);
  const listed = frequency === 'weekly' ? (days.BYDAY?.split(',') ?? []) : [];
  const weekdays = listed.map((code) => DAY_CODES.indexOf(code)).sort();
  const weekStartMatters = interval > 1 && weekdays.length > 1 && WKST !== 'MO';
  const isListOfDates = count === 1 && added.length > 0;
  if (!frequency || interval > CALENDAR_LIMITS.repeatInterval || weekStartMatters || isListOfDates) return 'custom';

  const timeOfDay = firstWall - midnightOf(firstWall);
  const candidates = MONTHLY_DAYS.map((monthlyDay) => ({
    frequency,
    interval,
    weekdays: weekdays.length > 1 ? weekdays : [],
    monthlyDay,
    until: lastWall === null || count ? null : isoDate(lastWall - timeOfDay),
    count,
  }));
  const writtenDays = Object.entries(days).map((part) => part.join('='));
  // A rule that names no days falls on its first day's, as the first candidate does.
  const fits = (choice: Recurrence) =>
    writtenDays.length === 0 || saysTheSame(dayParts(choice, firstWall), writtenDays);
  return candidates.find(fits) ?? 'custom';
}
