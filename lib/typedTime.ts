import moment from 'moment';
import { LANGUAGES } from '@/constants/translations/bilingual';
import { minuteOfDay, MINUTES_IN_DAY } from '@/domain/calendar/days';
// For its Korean locale.
import './dates';

const HOUR_FORMS = ['H', 'HH', 'h', 'hh'].flatMap((hour) =>
  ['', ':mm', '.mm', 'mm', '시', '시m분', '시mm분'].map((rest) => hour + rest),
);
const FORMS = HOUR_FORMS.flatMap((form) => (form.startsWith('H') ? form : [`${form}a`, `a${form}`]));

/** The minute of the day that "14:30", "1430", "2.30 pm" or "오후 2시 30분" names. */
export function parseTypedTime(typed: string) {
  const text = typed.normalize('NFKC').replace(/\s/g, '');
  const time = LANGUAGES.map((language) => moment.utc(text, FORMS, language, true)).find((each) => each.isValid());
  if (!time) return undefined;
  const minute = minuteOfDay(time);
  // 24:00 is the end of the day, not its beginning.
  return minute === 0 && text.startsWith('24') ? MINUTES_IN_DAY : minute;
}
