import moment, { type MomentInput } from 'moment';
import 'moment/locale/ko';
import type { TextKey } from '@/constants/translations';
import type { Translate } from './i18n';

// Loading a locale also makes it the default.
moment.locale('en');

type PatternOf<Key> = Key extends `dates.patterns.${infer Name}` ? Name : never;

export const formatDate = (t: Translate, when: MomentInput, pattern: PatternOf<TextKey>) =>
  moment(when)
    .locale(t.language)
    .format(t(`dates.patterns.${pattern}`));

export const deviceTimeZone = () => new Intl.DateTimeFormat().resolvedOptions().timeZone;

export const isSameDay = (a: MomentInput, b: MomentInput) => moment(a).isSame(b, 'day');

const daysAgo = (when: MomentInput, now: number) =>
  moment(now).startOf('day').diff(moment(when).startOf('day'), 'days');

/** "Today", "Yesterday" or the date in full. */
export function describeDay(t: Translate, when: MomentInput, now: number) {
  const days = daysAgo(when, now);
  if (days === 0) return t('dates.today');
  if (days === 1) return t('dates.yesterday');
  return formatDate(t, when, moment(when).isSame(now, 'year') ? 'longDay' : 'fullDate');
}

/** The shortest stamp that places something in a list: a time, a weekday or a date. */
export function shortStamp(t: Translate, when: MomentInput, now: number) {
  const days = daysAgo(when, now);
  if (days <= 0) return formatDate(t, when, 'time');
  if (days === 1) return t('dates.yesterday');
  if (days < 7) return formatDate(t, when, 'weekday');
  return formatDate(t, when, moment(when).isSame(now, 'year') ? 'shortDay' : 'fullDate');
}
